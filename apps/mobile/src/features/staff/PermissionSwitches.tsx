import { hasPermission, PERMISSIONS } from '@books/ledger';
import type { Permission, Permissions } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Card, Section, SwitchRow, Text } from '@/ui';
import { PERMISSION_TEXTS } from './permission-text';

interface PermissionSwitchesProps {
  perms: Permissions;
  onChange: (changed: Partial<Permissions>) => unknown;
}

export function PermissionSwitches({ perms, onChange }: PermissionSwitchesProps) {
  const { t } = useLingui();
  return (
    <Section title={t`Permissions`}>
      <Card>
        <Text tone="muted">{t`Every staff member can sell, take repayments and check stock.`}</Text>
        {PERMISSIONS.map((permission) => (
          <SwitchRow
            key={permission}
            label={t(PERMISSION_TEXTS[permission].name)}
            hint={t(PERMISSION_TEXTS[permission].hint)}
            value={hasPermission({ role: 'staff', perms }, permission)}
            onChange={(isGranted) => onChange(getPermissionChange(permission, isGranted))}
          />
        ))}
      </Card>
    </Section>
  );
}

/** viewCost counts only with viewProfit. Setting both keeps the switches equal to their effect. */
function getPermissionChange(permission: Permission, isGranted: boolean): Partial<Permissions> {
  if (permission === 'viewCost' && isGranted) return { viewCost: true, viewProfit: true };
  if (permission === 'viewProfit') return { viewCost: false, viewProfit: isGranted };
  return { [permission]: isGranted };
}
