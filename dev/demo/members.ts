import { createPermissions } from '@books/ledger';

export const DEMO_SHOP_NAME = '丰收农资（演示）';

export const DEMO_OWNER = { contact: 'owner@example.com', name: '老周' };

export const DEMO_STAFF = {
  manager: {
    contact: 'manager@example.com',
    name: '周丽',
    perms: createPermissions({
      viewProfit: true,
      viewCost: true,
      editPrice: true,
      purchase: true,
      manageProducts: true,
      manageCustomers: true,
      voidSale: true,
    }),
  },
  cashier: {
    contact: 'cashier@example.com',
    name: '小刘',
    perms: createPermissions({ manageCustomers: true }),
  },
};

export type DemoRole = 'owner' | keyof typeof DEMO_STAFF;
