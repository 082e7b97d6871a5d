import { t } from '@lingui/core/macro';
import { showToast } from '@/ui';

/** The browser's print dialog saves a PDF. */
export { printPage as sharePdf } from './print-page';

/** Copies `message`, because a shop's PC has no share sheet. */
export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  showToast(t`Copied. Paste it into WeChat or a text message.`);
}
