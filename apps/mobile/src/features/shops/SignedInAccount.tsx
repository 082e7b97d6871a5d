import type { Account } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { fetchAccount, signOut } from '@/account/actions';
import { Button, Column, Text } from '@/ui';

/** Names the account, because an owner who signs in with another number finds no books. */
export function SignedInAccount({ hasShops }: { hasShops: boolean }) {
  const { t } = useLingui();
  const [account, setAccount] = useState<Account>();
  useEffect(() => void fetchAccount().then(setAccount, noop), []);
  const contact = account?.phone?.replace(/^\+86/, '') ?? account?.email;
  return (
    <Column gap="none">
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
      {contact ? (
        <Text variant="detail" tone="muted" align="center">{t`Signed in as ${contact}`}</Text>
      ) : null}
      {!hasShops && (
        <Text variant="detail" tone="muted" align="center">
          {t`Kept books here before? Sign in with the number or address that you used then.`}
        </Text>
      )}
    </Column>
  );
}
