import { captureRef } from 'react-native-view-shot';
import { createFileName } from '@/platform/file-name';
import { saveFile } from '@/platform/files';
import type { SlipElement } from './SlipView';

const PNG_TYPE = { mimeType: 'image/png', UTI: 'public.png' };

export async function shareImage(element: SlipElement, title: string): Promise<void> {
  const base64 = await captureRef(element, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await saveFile({ name: createFileName(title, 'png'), bytes, ...PNG_TYPE });
}
