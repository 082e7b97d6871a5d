import { MINUTE_MS } from '@books/ledger';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { OutputFile } from './file-types';

export async function saveFile({ name, bytes, mimeType }: OutputFile): Promise<void> {
  const blob = await new Response(bytes, { headers: { 'content-type': mimeType } }).blob();
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // The browser reads the URL after click() returns, and reports no completion.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export async function readPickedFile({ name, file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  if (!file) throw new Error(`the document picker returned no File for name=${name}`);
  return file.arrayBuffer();
}
