import { buffer } from 'node:stream/consumers';
import { hasPermission, IMPORT_KINDS } from '@books/ledger';
import { listAllRecords } from '@books/replica/queries/pages';
import { previewImport } from '@books/server/imports/preview-import';
import { omit } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createTemplateSheet } from '@/features/spreadsheets/export/catalog-sheets';
import { listShopSheets } from '@/features/spreadsheets/export/shop-workbook';
import { writeWorkbook } from '@/features/spreadsheets/write-workbook';
import { buildCustomer, buildProduct, buildSale } from '../../../test/support/change-builders.ts';
import '../../../test/support/chinese-messages.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { readSheets } from '../../../test/support/workbooks.ts';
import { importFile } from './import-file.ts';

let server, owner, device;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  device = await TestDevice.openSynced(owner);
});

async function exportShop(user, language = 'zh') {
  const { database } = await TestDevice.openSynced(user);
  const member = await database.findRecord('members', user.userId);
  const source = {
    database,
    shop: await database.findRecord('shops', user.shopId),
    hasPermission: (requirement) => hasPermission(member, requirement),
  };
  return buffer(
    writeWorkbook(
      await listShopSheets(source, { language, canViewCost: hasPermission(member, 'viewCost') }),
    ),
  );
}

test('numbers are numbers, dates are dates and text stays text', async () => {
  const types = ['text', 'text', 'money', 'quantity', 'date', 'dateTime'];
  const columns = types.map((type, index) => ({ type, heading: `列${index}` }));
  const rows = [['=1+1', '012345678905', 120050, 2500, '2026-03-25', '2026-03-25 12:00']];

  const sheets = readSheets(await buffer(writeWorkbook([{ name: '表', columns, rows }])));

  expect(Object.values(sheets['表'][0])).toEqual([
    '=1+1',
    '012345678905',
    1200.5,
    2.5,
    46106,
    46106.5,
  ]);
});

test.each(['zh', 'en'])('every column of the %s templates is understood', async (language) => {
  for (const kind of IMPORT_KINDS) {
    const bytes = await buffer(writeWorkbook([createTemplateSheet(kind, { language })]));
    const { columns, problems } = await previewImport({ kind, bytes });

    expect([...problems, ...columns.filter(({ field }) => !field)]).toEqual([]);
  }
});

test.each(['zh', 'en'])(
  'a shop exported in %s imports into another unchanged',
  async (language) => {
    const { product, customer } = await owner.seedStock({
      barcode: '012345678905',
      lowStock: 30_500,
      kind: 'restrictedPesticide',
      shelfLifeMonths: 24,
      traceKey: '12308841005',
    });
    await owner.saveInputs(
      buildSale(product, 10, 8000, { customerId: customer.id, paid: 0 }),
      buildSale(product, 0, 0, {
        lines: [{ productId: product.id, qty: 2500, unit: 'loose', price: 400 }],
        paid: 1000,
      }),
      buildProduct({ name: '=1+1', spec: '５０ｇ <a> & "b"', looseUnit: '袋', archived: true }),
      buildCustomer({ note: '同名\n第二行' }),
      buildCustomer({
        name: '合计',
        phone: '0371-8123456',
        village: '东村',
        creditLimit: 0,
        dueDate: '2026-10-01',
      }),
    );
    await device.syncAll();
    const bytes = await exportShop(owner, language);
    const target = await TestDevice.openSynced(await server.createOwner());

    for (const kind of IMPORT_KINDS) {
      await importFile(target, kind, bytes);
      const listRecords = async ({ database }) =>
        (await listAllRecords(database, kind)).map((record) => omit(record, ['lastCost']));
      expect(await listRecords(target)).toEqual(await listRecords(device));
    }
  },
);

test('history that spans several pages is exported once, also at equal times', async () => {
  const { product } = await owner.seedStock();
  const at = Date.now() - 1000;
  const buildSales = () => Array.from({ length: 300 }, () => buildSale(product, 1, 8000, { at }));
  await owner.saveInputs(...buildSales());
  await owner.saveInputs(...buildSales());

  const documentIds = readSheets(await exportShop(owner))['销售明细'].map((row) => row['单据标识']);

  expect([documentIds.length, new Set(documentIds).size]).toEqual([600, 600]);
});

test('a member without permissions exports no cost, profit or purchase', async () => {
  const { product } = await owner.seedStock();
  await owner.saveInputs(buildSale(product, 12));
  const listWords = (sheets) => [
    ...Object.keys(sheets),
    ...Object.values(sheets).flat().flatMap(Object.keys),
  ];
  const restrictedWords = ['成本', '毛利', '进价', '库存金额', '进货明细'];

  const ownerWords = listWords(readSheets(await exportShop(owner)));
  const staffWords = listWords(readSheets(await exportShop(await server.createStaff(owner))));

  expect(ownerWords).toEqual(expect.arrayContaining(restrictedWords));
  expect(staffWords.filter((word) => restrictedWords.includes(word))).toEqual([]);
});
