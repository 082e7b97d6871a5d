import { Orientation, printAsync } from 'expo-print';
import { getPaperLayout, renderPage } from './page';
import type { Page } from './page';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog. */
export async function printPage(page: Page): Promise<void> {
  const layout = getPaperLayout(page.paper);
  const orientation = layout.width > layout.height ? Orientation.landscape : Orientation.portrait;
  try {
    await printAsync({ html: renderPage(page), orientation, ...layout });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED_ERROR_CODE) throw error;
  }
}
