import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchAccount } from '@/account/actions';
import { describeRequestError } from '@/i18n/request-error-messages';
import { Button, EmptyState, ListRow, Notice, RowCard, Screen } from '@/ui';
import type { ContactKind } from '../sign-in/ContactForm';
import { ContactSheet } from './ContactSheet';
import { DeviceList } from './DeviceList';

export function AccountScreen() {
  const { t } = useLingui();
  const {
    data: account,
    error,
    refetch,
  } = useQuery({ queryKey: ['account'], queryFn: fetchAccount, throwOnError: false });
  const [editedKind, setEditedKind] = useState<ContactKind>();
  return (
    <Screen title={t`Sign-in and devices`}>
      {error && (
        <EmptyState
          icon="cloud-off-outline"
          title={t`This page needs the server`}
          message={describeRequestError(error)}
        >
          <Button variant="secondary" label={t`Try again`} onPress={() => refetch()} />
        </EmptyState>
      )}
      <Notice tone="muted" message={!account && !error && t`Asking the server…`} />
      {account && (
        <>
          <RowCard>
            <ListRow
              icon="cellphone"
              title={t`Mobile number`}
              subtitle={account.phone ?? t`Not added`}
              onPress={() => setEditedKind('phone')}
            />
            <ListRow
              icon="email-outline"
              title={t`E-mail`}
              subtitle={account.email ?? t`Not added`}
              onPress={() => setEditedKind('email')}
            />
          </RowCard>
          <Notice
            tone="muted"
            message={
              !(account.phone && account.email) &&
              t`Add both, so that you can still sign in if you lose one.`
            }
          />
          <DeviceList devices={account.devices} onChanged={refetch} />
        </>
      )}
      {editedKind && (
        <ContactSheet
          kind={editedKind}
          onSaved={refetch}
          onClose={() => setEditedKind(undefined)}
        />
      )}
    </Screen>
  );
}
