export interface OutputFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** The type's identifier on iOS. */
  UTI: string;
}
