export interface OutputFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
  mimeType: string;
  /** The type's identifier on iOS. */
  UTI: string;
}
