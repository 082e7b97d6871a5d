import { useLingui } from '@lingui/react/macro';
import { Linking } from 'react-native';
import { IconButton, showToast } from '@/ui';

/** Opens the dialler. Renders nothing when `phone` holds no number. */
export function CallButton({ name, phone = '' }: { name: string; phone?: string }) {
  const { t } = useLingui();
  // The field is free text, and may hold a second number or a remark after the first number.
  const number = /\+?\d[\d -]*/.exec(phone)?.[0].replace(/[ -]/g, '');
  if (!number) return null;
  return (
    <IconButton
      icon="phone-outline"
      tone="accent"
      label={t`Call ${name}`}
      onPress={() =>
        Linking.openURL(`tel:${number}`).catch(() =>
          showToast(t`This device cannot call ${number}`),
        )
      }
    />
  );
}
