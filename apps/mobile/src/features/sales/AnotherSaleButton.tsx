import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { HAS_HARDWARE_KEYBOARD, useShortcut } from '@/platform/shortcuts';
import { Button, useIsWide } from '@/ui';

const SHORTCUT_KEY = 'F9';

function openTill(): void {
  router.replace('/sales/new');
}

/** Leads from a receipt to the next bill. */
export function AnotherSaleButton() {
  const { t } = useLingui();
  const keyHint = useIsWide() && HAS_HARDWARE_KEYBOARD ? ` (${SHORTCUT_KEY})` : '';
  useShortcut(SHORTCUT_KEY, openTill);
  return <Button fill label={t`Another sale` + keyHint} onPress={openTill} />;
}
