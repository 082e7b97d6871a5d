import type { Account } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { signOutDevice } from '@/account/actions';
import { useRequest } from '@/forms';
import { formatDateTime } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, Button, confirmAction, ListRow, Notice, RowCard, Section } from '@/ui';

interface DeviceListProps {
  devices: Account['devices'];
  onChanged: () => Promise<unknown>;
}

export function DeviceList({ devices, onChanged }: DeviceListProps) {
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
        {devices.map(({ id, name, lastSeenAt, isCurrent }) => {
          const time = formatDateTime(lastSeenAt, shop);
          return (
            <ListRow
              key={id}
              title={name || t`Unnamed device`}
              badges={isCurrent && <Badge label={t`This device`} />}
              description={t`Last used ${time}`}
            >
              {!isCurrent && (
                <Button
                  variant="danger"
                  label={t`Sign it out`}
                  onPress={() => confirmDeviceSignOut(id)}
                />
              )}
            </ListRow>
          );
        })}
      </RowCard>
    </Section>
  );
}
