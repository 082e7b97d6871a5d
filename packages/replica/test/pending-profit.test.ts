import { ALL_TIME } from '@books/replica/queries/bounds';
import { getSalesTotals } from '@books/replica/queries/sales-totals';
import { expect, onTestFinished, test } from 'vitest';
import { buildSale } from '../../../test/support/change-builders.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { toFen } from '../../../test/support/units.ts';

test("without viewCost, the totals leave out a new sale's profit until it syncs", async () => {
  const server = await TestServer.start();
  onTestFinished(() => server.dispose());
  const owner = await server.createOwner();
  const { product } = await owner.seedStock();
  const staff = await (
    await server.signIn()
  ).joinShop(await owner.createInvite({ viewProfit: true }));
  const device = await TestDevice.openSynced(staff);
  const getTotals = () => getSalesTotals(device.database, ALL_TIME);

  await device.saveInputs(buildSale(product, 12));
  expect(await getTotals()).toMatchObject({ total: toFen(960), profit: 0, uncostedCount: 1 });

  await device.syncAll();
  expect(await getTotals()).toMatchObject({ profit: toFen(340), uncostedCount: 0 });
});
