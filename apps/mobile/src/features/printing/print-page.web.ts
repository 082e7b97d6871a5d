import { renderPage } from './page';
import type { Page } from './page';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, because expo-print's web build prints the app's own screen. */
export async function printPage(page: Page): Promise<void> {
  // Mobile browsers read the frame after print() returns, so it stays until the next job.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  // The content security policy allows srcdoc, but not a blob: or data: frame.
  frame.srcdoc = renderPage(page);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
