import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Share } from 'react-native';
import { createFileName } from '@/platform/file-name';
import { saveFile } from '@/platform/files';
import { getPaperLayout, renderPage } from './page';
import type { Page } from './page';

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

export async function sharePdf(page: Page): Promise<void> {
  const layout = getPaperLayout(page.paper);
  const { uri } = await printToFileAsync({ html: renderPage(page), ...layout });
  // The recipient sees the file's name, and expo-print picks a random one.
  const bytes = await new File(uri).bytes();
  await saveFile({ name: createFileName(page.title, 'pdf'), bytes, ...PDF_TYPE });
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
