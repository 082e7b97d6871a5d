import { createPermissions } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { createInvite } from '@/account/actions';
import { useRequest } from '@/forms';
import { formatDateTime } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, Card, Notice, Screen, showToast, Stat, Text } from '@/ui';
import { PermissionSwitches } from './PermissionSwitches';

type Invite = Awaited<ReturnType<typeof createInvite>>;

export function InviteScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const [perms, setPerms] = useState(() => createPermissions());
  const [invite, setInvite] = useState<Invite>();
  const { runRequest, isBusy, error } = useRequest();
  if (invite) return <InviteCodeScreen invite={invite} />;

  const footer = (
    <>
      <Notice message={error} />
      <Button
        label={t`Create invite code`}
        isBusy={isBusy}
        onPress={() => runRequest(() => createInvite(shop.id, perms).then(setInvite))}
      />
    </>
  );
  return (
    <Screen title={t`Invite staff`} footer={footer}>
      <PermissionSwitches
        perms={perms}
        onChange={(changed) => setPerms({ ...perms, ...changed })}
      />
    </Screen>
  );
}

function InviteCodeScreen({ invite: { code, expiresAt } }: { invite: Invite }) {
  const { t } = useLingui();
  const expiry = formatDateTime(expiresAt, useShop().shop);

  async function copyCode() {
    if (await setStringAsync(code)) showToast(t`Invite code copied`);
  }

  return (
    <Screen
      title={t`Invite staff`}
      footer={<Button icon="content-copy" label={t`Copy invite code`} onPress={copyCode} />}
    >
      <Card color="hero" padding="xl">
        <Stat label={t`Invite code`} tone="onHeroMuted">
          <Text selectable variant="display" tone="onHero" style={{ letterSpacing: 6 }}>
            {code}
          </Text>
        </Stat>
        <Text tone="onHeroMuted">{t`For one person, until ${expiry}`}</Text>
      </Card>
      <Notice
        tone="muted"
        message={t`They sign in on their own phone, choose “I have an invite”, and enter this code.`}
      />
    </Screen>
  );
}
