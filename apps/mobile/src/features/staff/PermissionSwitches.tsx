import { hasPermission, PERMISSIONS } from '@books/ledger';
import type { Permission, Permissions } from '@books/ledger';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Card, Section, SwitchRow, Text } from '@/ui';

export const PERMISSION_TEXTS: Record<
  Permission,
  { name: MessageDescriptor; hint: MessageDescriptor }
> = {
  viewProfit: { name: msg`See profit`, hint: msg`The cost and profit of sales` },
  viewCost: {
    name: msg`See purchase costs`,
    hint: msg`What goods were bought for, and what suppliers are owed`,
  },
  editPrice: { name: msg`Change prices`, hint: msg`Other prices, discounts and gifts on a bill` },
  purchase: { name: msg`Record purchases`, hint: msg`Purchases, suppliers and payments to them` },
  manageProducts: {
    name: msg`Manage products`,
    hint: msg`Add and edit products, count stock, record losses`,
  },
  manageCustomers: { name: msg`Manage customers`, hint: msg`Add, edit and delete customers` },
  voidSale: {
    name: msg`Void and return`,
    hint: msg`Void or correct sales and repayments, take returns`,
  },
  promotions: { name: msg`Manage promotions`, hint: msg`Set up and stop promotions` },
};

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
