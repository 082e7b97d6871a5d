import { Orientation, printAsync } from 'expo-print';
import { getPaperSizeInPoints, renderPage } from './page';
import type { Page } from './page';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog. */
export async function printPage(page: Page): Promise<void> {
  const size = getPaperSizeInPoints(page.paper);
  const orientation = size.width > size.height ? Orientation.landscape : Orientation.portrait;
  try {
    await printAsync({ html: renderPage(page), orientation, ...size });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED_ERROR_CODE) throw error;
  }
}
