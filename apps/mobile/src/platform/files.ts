import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutputFile } from './file-types';

/** Opens the share sheet, from which the user sends the file or saves it. */
export async function saveFile({ name, bytes, mimeType, UTI }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await (bytes instanceof Uint8Array ? file.write(bytes) : bytes.pipeTo(file.writableStream()));
  await shareAsync(file.uri, { mimeType, UTI, dialogTitle: name });
}

export function readPickedFile({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
