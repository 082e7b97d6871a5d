import { getReceipt } from '@books/replica/queries/receipts';
import { expect } from 'vitest';
import { renderPage } from '@/features/printing/page';
import { buildSlipPage } from '@/features/printing/slip-page';
import { buildReceiptSlip } from '@/features/receipts/receipt-slip';
import { buildInput, buildProduct, buildSale } from '../../../test/support/change-builders.ts';
import '../../../test/support/chinese-messages.ts';
import { test } from '../../../test/support/credit-shop-fixture.ts';
import { toFen } from '../../../test/support/units.ts';

async function loadSlip(shop, collection, { id }) {
  return buildReceiptSlip(await getReceipt(shop.database, collection, id), shop.record, '店主');
}

async function loadTotals(shop, collection, document) {
  const { totals } = await loadSlip(shop, collection, document);
  return Object.fromEntries(totals.map(({ label, value }) => [label, value]));
}

const renderSlip = (slip, paper = 'A5') => renderPage(buildSlipPage(slip.shopName, [slip], paper));

test('a credit sale shows what was paid, what it leaves owed and what is owed in all', async ({
  shop,
}) => {
  await shop.sellOnCredit('2025-03-01', 50);
  const sale = await shop.sellOnCredit('2025-03-02', 305, { discount: toFen(5), paid: toFen(100) });

  expect(await loadTotals(shop, 'sales', sale)).toEqual({
    优惠: '-¥5.00',
    合计: '¥300.00',
    实付: '¥100.00',
    付款方式: '现金',
    本单欠款: '¥200.00',
    累计欠款: '¥250.00',
  });
});

test('a reprint shows the balance as of its document', async ({ shop }) => {
  const sale = await shop.sellOnCredit('2025-03-01', 300);
  await shop.sellOnCredit('2025-03-01', 70);
  await shop.takeRepayment('2025-10-01', 120);
  await shop.voidDocument('sale', await shop.sellOnCredit('2025-10-02', 9));

  expect(await loadTotals(shop, 'sales', sale)).toMatchObject({ 累计欠款: '¥300.00' });
});

test('a correction shows the balance at the position of its original', async ({ shop }) => {
  const original = await shop.sellOnCredit('2025-03-01', 300);
  await shop.sellOnCredit('2025-03-01', 70);
  const correction = await shop.sellOnCredit('2025-03-01', 30, { replaces: original.id });

  expect(await loadTotals(shop, 'sales', correction)).toMatchObject({ 累计欠款: '¥30.00' });
});

test('only what a prepayment does not cover is called debt', async ({ shop }) => {
  await shop.takeRepayment('2025-01-01', 100, { prepayment: true });
  const sale = await shop.sellOnCredit('2025-03-01', 130);

  expect(await loadTotals(shop, 'sales', sale)).toMatchObject({
    预存抵扣: '¥100.00',
    本单欠款: '¥30.00',
  });
});

test('a split payment shows both methods', async ({ shop }) => {
  const secondPayment = { method: 'mobile', channel: 'wechat', amount: toFen(30) };
  const sale = await shop.sellOnCredit('2025-03-01', 80, { paid: toFen(80), secondPayment });

  expect(await loadTotals(shop, 'sales', sale)).toMatchObject({
    其中现金: '¥50.00',
    其中微信: '¥30.00',
  });
});

test('a line at no charge is named as a gift', async ({ shop }) => {
  const sale = await shop.sellOnCredit('2025-03-01', 0);

  const { items } = await loadSlip(shop, 'sales', sale);

  expect(items[0].name).toContain('赠品');
});

test('a sheet repeats the total in capital numerals, and a roll does not', async ({ shop }) => {
  const slip = await loadSlip(shop, 'sales', await shop.sellOnCredit('2025-03-01', 305));

  expect(renderSlip(slip, 'A5')).toContain('叁佰零伍元整');
  expect(renderSlip(slip, '58mm')).not.toContain('叁佰零伍元整');
});

test.for([
  [79.99, ['客户签字']],
  [80, []],
])('a sale of ¥80 with ¥%s paid has the signature lines %j', async ([paid, expected], { shop }) => {
  const sale = await shop.sellOnCredit('2025-03-01', 80, { paid: toFen(paid) });

  expect((await loadSlip(shop, 'sales', sale)).signatureLabels).toEqual(expected);
});

test('a void sale is stamped and cannot be signed', async ({ shop }) => {
  const sale = await shop.voidDocument('sale', await shop.sellOnCredit('2025-03-01', 80));

  const page = renderSlip(await loadSlip(shop, 'sales', sale));

  expect(page).toContain('已作废');
  expect(page).not.toContain('客户签字');
});

test('a repayment shows what was forgiven and what is left', async ({ shop }) => {
  await shop.sellOnCredit('2025-03-01', 203);
  const repayment = await shop.takeRepayment('2025-10-01', 150, { forgiven: toFen(3) });

  expect(await loadTotals(shop, 'repayments', repayment)).toEqual({
    实收: '¥150.00',
    付款方式: '现金',
    减免: '¥3.00',
    累计欠款: '¥50.00',
  });
});

test('a return shows the refund apart from what went to the account', async ({ shop }) => {
  const sale = await shop.sellOnCredit('2025-03-01', 80, { paid: toFen(80) });
  const saleReturn = await shop.returnSale('2025-06-01', sale, 30);

  expect(await loadTotals(shop, 'saleReturns', saleReturn)).toMatchObject({
    退款: '¥30.00',
    记到账上: '¥50.00',
    预存余额: '¥50.00',
  });
});

test('a receipt has its number, but no cost, profit or ID number', async ({ shop }) => {
  const sale = await shop.saveInput(buildSale(shop.product, 12));
  const idNumber = '11010519491231002X';
  await shop.saveInput(
    buildInput('buyerRecord.post', { saleId: sale.id, name: '客户乙', idNumber }),
  );
  const stored = await shop.database.findRecord('sales', sale.id);
  expect(stored).toMatchObject({ cost: toFen(620), profit: toFen(340) });

  const page = renderSlip(await loadSlip(shop, 'sales', sale));

  expect(page).toContain(stored.receiptNumber);
  expect(page).not.toMatch(new RegExp(`620|340|${idNumber}`));
});

test.for(['58mm', '80mm', 'A5'])('users’ text stays text on %s paper', async (paper, { shop }) => {
  const text = `</title><img src="x">&`;
  const product = await shop.saveInput(buildProduct({ name: text, spec: text, packUnit: '<img>' }));
  const customer = await shop.addCustomer({ name: text, village: text });
  const fields = { customerId: customer.id, note: text, collectedBy: text };
  const sale = await shop.saveInput(buildSale(product, 1, toFen(80), fields));
  const receipt = await getReceipt(shop.database, 'sales', sale.id);

  const page = renderSlip(
    buildReceiptSlip(receipt, { ...shop.record, name: text, address: text }, text),
    paper,
  );

  expect(page).toContain('&lt;/title&gt;&lt;img src=&quot;x&quot;&gt;&amp;');
  expect(page).not.toContain('<img');
});

test('a collection without receipts gives none', async ({ shop }) => {
  const [purchase] = await shop.database.listRecords('purchases');

  expect(await getReceipt(shop.database, 'purchases', purchase.id)).toBeUndefined();
});
