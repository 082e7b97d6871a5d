import { buffer } from 'node:stream/consumers';
import { getShopDate, hasPermission, IMPORT_KINDS } from '@books/ledger';
import { countOutbox } from '@books/replica';
import { listAllRecords } from '@books/replica/queries/pages';
import { previewImport } from '@books/server/imports/preview-import';
import { omit } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTemplateSheet } from '@/features/spreadsheets/export/catalog-sheets';
import { listShopSheets } from '@/features/spreadsheets/export/shop-workbook';
import { buildRowChanges } from '@/features/spreadsheets/import/import-changes';
import { isRowPending, planImport } from '@/features/spreadsheets/import/plan-import';
import { writeWorkbook } from '@/features/spreadsheets/write-workbook';
import {
  buildCustomer,
  buildInput,
  buildProduct,
  buildRepayment,
  buildSale,
} from '../../../test/support/change-builders.ts';
import '../../../test/support/chinese-messages.ts';
import { TestDevice } from '../../../test/support/test-device.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { readSheets } from '../../../test/support/workbooks.ts';

const CUSTOMERS = '姓名,村,欠款\n客户甲,东村,100\n客户甲,西村,200';
const PRODUCTS = '名称,单位,售价,库存,进价\n尿素,袋,80,10,50';

let server, owner, device;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.dispose());
beforeEach(async () => {
  owner = await server.createOwner();
  device = await TestDevice.openSynced(owner);
});

/** Imports at most `rowLimit` rows of a file as the app does, and returns each row's status. */
async function importFile(target, kind, content, { isOwner = true, rowLimit } = {}) {
  const { rows, problems } = await previewImport({ kind, bytes: Buffer.from(content) });
  expect(problems).toEqual([]);
  const context = {
    kind,
    isOwner,
    now: Date.now(),
    utcOffsetMinutes: 480,
    defaultUnit: '个',
    note: '',
  };
  const plan = planImport(rows, await listAllRecords(target.database, kind), context);
  await target.saveInputs(
    ...plan
      .filter(isRowPending)
      .slice(0, rowLimit)
      .flatMap((row) => buildRowChanges(row, context)),
  );
  return plan.map(({ status }) => status);
}

async function syncBalances(...devices) {
  for (const target of devices) await target.syncAll();
  return (await owner.pullBooks()).customers
    .map(({ balance }) => balance)
    .sort((first, second) => first - second);
}

async function exportShop(user, language = 'zh') {
  const { database } = await TestDevice.openSynced(user);
  const member = await database.find('members', user.userId);
  const source = {
    database,
    shop: await database.find('shops', user.shopId),
    hasPermission: (requirement) => hasPermission(member, requirement),
  };
  return buffer(
    writeWorkbook(
      await listShopSheets(source, { language, canViewCost: hasPermission(member, 'viewCost') }),
    ),
  );
}

describe('a second device that imports before it has synced', () => {
  async function countFailures(kind, firstContent, secondContent) {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, kind, firstContent);
    await importFile(otherDevice, kind, secondContent);
    await device.syncAll();
    await otherDevice.syncAll();
    return (await countOutbox(otherDevice.database)).failedCount;
  }

  test.each([
    ['products', PRODUCTS],
    ['customers', CUSTOMERS],
    ['suppliers', '名称,欠款\n供应商甲,100'],
  ])('has no failed change for the same file of %s', async (kind, content) => {
    expect(await countFailures(kind, content, content)).toBe(0);
  });

  test.each([
    ['products', PRODUCTS, PRODUCTS.replace('50', '55')],
    ['customers', CUSTOMERS, CUSTOMERS.replace('200', '250')],
  ])('has a failed change for a figure of %s that differs', async (kind, first, second) => {
    expect(await countFailures(kind, first, second)).toBe(1);
  });
});

describe('importing again doubles nothing', () => {
  test('on the same device', async () => {
    await importFile(device, 'customers', CUSTOMERS);

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['existing', 'existing']);
    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('after an interruption', async () => {
    await importFile(device, 'customers', CUSTOMERS, { rowLimit: 1 });

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['existing', 'new']);
    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('on two devices that have not synced', async () => {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, 'customers', CUSTOMERS);
    await importFile(otherDevice, 'customers', CUSTOMERS);

    expect(await syncBalances(device, otherDevice)).toEqual([10000, 20000]);
  });

  test('when a second device imports stock that the first has sold from', async () => {
    const otherDevice = await TestDevice.openSynced(owner);
    await importFile(device, 'products', PRODUCTS);
    await device.saveInputs(buildSale((await device.database.list('products'))[0], 3));
    await importFile(otherDevice, 'products', PRODUCTS);
    await device.syncAll();
    await otherDevice.syncAll();

    expect((await owner.pullBooks()).products).toMatchObject([{ stock: 7000, stockValue: 35000 }]);
  });

  test('after a customer is renamed and has repaid', async () => {
    await importFile(device, 'customers', CUSTOMERS, { rowLimit: 1 });
    const [{ id }] = await device.database.list('customers');
    await device.saveInputs(buildCustomer({ id, name: '客户乙' }), buildRepayment(id, 10000));

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['different', 'new']);
    expect(await syncBalances(device)).toEqual([0, 20000]);
  });
});

describe('matching a row to a record', () => {
  test('the owner adds the debts that an import by staff left out', async () => {
    const staffDevice = await TestDevice.openSynced(
      await server.createStaff(owner, { manageCustomers: true }),
    );
    await importFile(staffDevice, 'customers', CUSTOMERS, { isOwner: false });
    expect(await syncBalances(staffDevice, device)).toEqual([0, 0]);

    await importFile(device, 'customers', CUSTOMERS);

    expect(await syncBalances(device)).toEqual([10000, 20000]);
  });

  test('a customer entered by hand gets the debt of their row', async () => {
    await device.saveInputs(buildCustomer({ village: '东村', phone: '138' }));

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['opening', 'new']);
  });

  test('a record that fits two rows goes to neither', async () => {
    await device.saveInputs(buildCustomer());

    expect(await importFile(device, 'customers', CUSTOMERS)).toEqual(['ambiguous', 'ambiguous']);
  });

  test('a corrected phone number does not make a second debtor', async () => {
    await importFile(device, 'customers', '姓名,电话,欠款\n客户甲,138,100');

    expect(await importFile(device, 'customers', '姓名,电话,欠款\n客户甲,139,100')).toEqual([
      'ambiguous',
    ]);
  });

  test('a deleted record comes back', async () => {
    await importFile(device, 'customers', '姓名\n客户甲');
    await device.saveInputs(
      buildInput('customer.remove', (await device.database.list('customers'))[0]),
    );
    await device.syncAll();

    await importFile(device, 'customers', '姓名\n客户甲');

    expect(await syncBalances(device)).toEqual([0]);
  });
});

test("a supplier's opening debt keeps the date of its row", async () => {
  await importFile(device, 'suppliers', '供应商,期初应付,日期\n供应商甲,100,2024年3月5日');
  await device.syncAll();

  const [{ amount, at }] = (await owner.pullBooks()).supplierAdjustments;
  expect([amount, getShopDate(at, 480)]).toEqual([10000, '2024-03-05']);
});

describe('exports', () => {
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

    const documentIds = readSheets(await exportShop(owner))['销售明细'].map(
      (row) => row['单据标识'],
    );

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
});
