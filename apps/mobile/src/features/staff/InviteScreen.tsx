import { createPermissions, PERMISSIONS } from '@books/ledger';
import type { Permission, Permissions } from '@books/ledger';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { createInvite } from '@/account/actions';
import { useRequest } from '@/forms';
import { useShop } from '@/shop';
import { Button, Notice, Screen, Section, SegmentedChoice } from '@/ui';
import { InviteCodeScreen } from './InviteCodeScreen';
import type { Invite } from './InviteCodeScreen';
import { PermissionSwitches } from './PermissionSwitches';

function grantPermissions(granted: readonly Permission[]): Permissions {
  return createPermissions(Object.fromEntries(granted.map((permission) => [permission, true])));
}

const PRESET_NAMES = ['cashier', 'stockKeeper', 'manager'] as const;
/** A preset only sets the switches. The invite carries their values, not its name. */
const PRESETS = {
  cashier: { label: msg`Cashier`, perms: grantPermissions([]) },
  stockKeeper: { label: msg`Stock clerk`, perms: grantPermissions(['purchase', 'manageProducts']) },
  manager: { label: msg`Manager`, perms: grantPermissions(PERMISSIONS) },
};

export function InviteScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const [perms, setPerms] = useState(PRESETS.cashier.perms);
  const [invite, setInvite] = useState<Invite>();
  const { runRequest, isBusy, error } = useRequest();
  if (invite) return <InviteCodeScreen {...invite} />;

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
      <Section title={t`Their job`}>
        <SegmentedChoice
          label={t`Their job`}
          options={PRESET_NAMES.map((value) => ({ value, label: t(PRESETS[value].label) }))}
          value={PRESET_NAMES.find((name) => isEqual(PRESETS[name].perms, perms))}
          onChange={(name) => setPerms(PRESETS[name].perms)}
        />
      </Section>
      <PermissionSwitches
        perms={perms}
        onChange={(changed) => setPerms({ ...perms, ...changed })}
      />
    </Screen>
  );
}
