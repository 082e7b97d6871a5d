import { hasPermission, PERMISSIONS } from '@books/ledger';
import type { Permission, Visible } from '@books/ledger';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';

const MAX_NAMED_PERMISSION_COUNT = 2;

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

export function describePermissions(member: Visible<'members'>): string {
  if (member.role === 'owner') return t`All permissions`;
  const granted = PERMISSIONS.filter((permission) => hasPermission(member, permission));
  const grantedCount = granted.length;
  const names =
    grantedCount > MAX_NAMED_PERMISSION_COUNT
      ? [t`${grantedCount} more permissions`]
      : granted.map((permission) => i18n._(PERMISSION_TEXTS[permission].name));
  return joinDetails(t`Sell and take repayments`, ...names);
}
