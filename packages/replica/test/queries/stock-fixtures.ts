import { TestDevice } from '../../../../test/support/test-device.ts';
import { test as base } from '../fixtures.ts';

export const test = base.extend({
  /** One pack is one loose unit. */
  productFields: { perPack: 1 },
  openStaffDatabase: ({ server, owner, device }, use) =>
    use(async (perms) => {
      await device.syncAll();
      return (await TestDevice.openSynced(await server.createStaff(owner, perms))).database;
    }),
});
