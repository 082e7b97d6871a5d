import { expect, test } from 'vitest';
import { previewImport } from '../src/imports/preview-import.ts';

const readText = (kind, ...lines) => previewImport({ kind, bytes: Buffer.from(lines.join('\n')) });

test.each([
  '货品,型号,数量（袋）,进货价格,零售价格',
  '品种名称,产品规格,现存数量,购进单价,售价/元',
  '物品名称,净含量,存货,买入价,卖出价',
  'Item,Pack size,Qty on hand,Buying price,Sell price',
])('products are read under %s', async (headings) => {
  expect((await readText('products', headings, '尿素,40kg,10,120,135')).rows).toEqual([
    { name: '尿素', spec: '40kg', stock: 10_000, packCost: 12_000, packPrice: 13_500 },
  ]);
});

test.each([
  '欠款户,所属村,联系手机,累计欠款',
  '户主姓名,家庭住址,联系人电话,未还金额',
  'Client,Village,Cell phone,Outstanding',
])('customers are read under %s', async (headings) => {
  expect((await readText('customers', headings, '客户甲,东村,13800138000,80')).rows).toEqual([
    { name: '客户甲', village: '东村', phone: '13800138000', balance: 8000 },
  ]);
});

test.each([
  ['customers', '期初欠款,本期还款,期末欠款', { balance: 20_000 }],
  ['customers', '期初欠款,已还,欠款', { balance: 20_000 }],
  ['customers', '欠款,已还,尚欠', { balance: 20_000 }],
  ['suppliers', 'Opening balance,Paid,Closing balance', { balance: 20_000 }],
  ['products', '期初库存,出库,结存', { stock: 200_000 }],
])('%s under %s open with the latest figure', async (kind, headings, expected) => {
  expect((await readText(kind, `名称,${headings}`, '甲,300,100,200')).rows).toMatchObject([
    expected,
  ]);
});

test('two columns that could each be the debt are left for the user to choose', async () => {
  expect(
    await readText('customers', '姓名,欠款金额,已还,余额', '客户甲,300,100,200'),
  ).toMatchObject({
    rows: [],
    problems: [{ code: 'duplicate_column', heading: '余额' }],
  });
});

test('a column of prepayments lowers the balance', async () => {
  const { rows } = await readText('customers', '姓名,欠款,预存', '客户甲,,500', '客户乙,80,30');

  expect(rows).toEqual([
    { name: '客户甲', balance: -50_000 },
    { name: '客户乙', balance: 5000 },
  ]);
});
