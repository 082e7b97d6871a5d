import type { Account } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchAccount, signOutDevice } from '@/account/actions';
import { useRequest } from '@/forms';
import { formatDateTime } from '@/i18n/formats';
import { describeRequestError } from '@/i18n/request-error-messages';
import { useShop } from '@/shop';
import { Badge, Button, confirmAction, ListRow, Notice, RowCard, Screen, Section } from '@/ui';
import { ContactSheet } from './ContactSheet';

export function AccountScreen() {
  const { t } = useLingui();
  const {
    data: account,
    error,
    refetch,
  } = useQuery({ queryKey: ['account'], queryFn: fetchAccount, throwOnError: false });
  const [isEditingContact, setIsEditingContact] = useState(false);
  const editContact = () => setIsEditingContact(true);
  return (
    <Screen title={t`Sign-in and devices`}>
      <Notice message={error ? describeRequestError(error) : undefined}>
        <Button variant="plain" label={t`Try again`} onPress={() => refetch()} />
      </Notice>
      <Notice tone="muted" message={!account && !error && t`Asking the server…`} />
      {account && (
        <>
          <RowCard>
            <ListRow
              icon="cellphone"
              title={t`Mobile number`}
              subtitle={account.phone ?? t`Not added`}
              onPress={editContact}
            />
            <ListRow
              icon="email-outline"
              title={t`E-mail`}
              subtitle={account.email ?? t`Not added`}
              onPress={editContact}
            />
          </RowCard>
          <DeviceList devices={account.devices} onChanged={refetch} />
        </>
      )}
      {isEditingContact && (
        <ContactSheet onSaved={refetch} onClose={() => setIsEditingContact(false)} />
      )}
    </Screen>
  );
}

function DeviceList({
  devices,
  onChanged,
}: {
  devices: Account['devices'];
  onChanged: () => Promise<unknown>;
}) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { runRequest, error } = useRequest();

  async function confirmDeviceSignOut(deviceId: string) {
    const isConfirmed = await confirmAction({
      title: t`Sign out that device?`,
      message: t`It can no longer sync until someone signs in on it with a new code.`,
      confirmLabel: t`Sign it out`,
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(() => signOutDevice(deviceId).then(() => onChanged()));
  }

  return (
    <Section title={t`Signed-in devices`}>
      <Notice message={error} />
      <RowCard>
        {devices.map(({ id, name, lastSeenAt, isCurrent }) => (
          <ListRow
            key={id}
            title={name || t`Unnamed device`}
            subtitle={formatDateTime(lastSeenAt, shop)}
          >
            {isCurrent ? (
              <Badge label={t`This device`} />
            ) : (
              <Button
                variant="danger"
                label={t`Sign it out`}
                onPress={() => confirmDeviceSignOut(id)}
              />
            )}
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}
