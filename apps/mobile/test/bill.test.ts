import '../../../test/support/chinese-messages.ts';
import { describe, expect, test } from 'vitest';
import {
  addLine,
  createBill,
  createLine,
  GIFT_OFFER,
  selectTender,
  stepLine,
} from '@/features/sales/bill/bill';
import { convertBillToSale, convertSaleToBill } from '@/features/sales/bill/bill-conversion';
import { getCashAmount, getPriorBalance, parsePayment } from '@/features/sales/bill/bill-payment';
import { listRoundOffs, priceBill } from '@/features/sales/bill/bill-pricing';
import { parseGoodsEntry } from '@/features/sales/bill/goods-entry';
import { switchToBill, switchToCustomer } from '@/features/sales/bill/open-bills';
import { toFen, toQty } from '../../../test/support/units.ts';

const TODAY = '2026-03-10';
const product = { id: 'urea', perPack: 25, packPrice: toFen(80.5), loosePrice: toFen(4) };
const priceList = { products: { urea: product }, promotions: [] };
const packLine = createLine(product);

function buildBill(fields = {}, lines = [packLine]) {
  return { ...lines.reduce(addLine, createBill('bill')), ...fields };
}

describe('lines', () => {
  test('a second pack of a product joins its line', () => {
    expect(buildBill({}, [packLine, packLine]).lines).toMatchObject([{ qty: toQty(50) }]);
  });

  test('packs, loose goods and gifts of one product are separate lines', () => {
    const lines = [packLine, createLine(product, 'loose'), { ...packLine, fixedOffer: GIFT_OFFER }];

    const pricing = priceBill(buildBill({}, lines), priceList, TODAY);

    expect(pricing.lines.map((line) => line.amount)).toEqual([toFen(80.5), toFen(4), 0]);
  });

  test('a gift comes from the lot that was chosen for its product', () => {
    const lines = [
      { ...packLine, batchId: 'unexpired' },
      { ...packLine, fixedOffer: GIFT_OFFER },
    ];

    expect(buildBill({}, lines).lines.map((line) => line.batchId)).toEqual([
      'unexpired',
      'unexpired',
    ]);
  });

  test('stepping down from less than one unit removes the line', () => {
    const bill = buildBill({}, [{ ...createLine(product, 'loose'), qty: toQty(0.5) }]);

    expect(stepLine(bill, bill.lines[0].key, -1).lines).toEqual([]);
  });
});

describe('pricing', () => {
  test('a bill kept past the end of a promotion returns to the usual price', () => {
    const items = [{ productId: 'urea', packPrice: toFen(70), loosePrice: 0 }];
    const promotions = [{ id: 'spring', active: true, start: TODAY, end: TODAY, items }];
    const getTotal = (date) => priceBill(buildBill(), { ...priceList, promotions }, date).total;

    expect([getTotal(TODAY), getTotal('2026-03-11')]).toEqual([toFen(70), toFen(80.5)]);
  });

  test('a line of a deleted product is left out', () => {
    expect(priceBill(buildBill(), { ...priceList, products: {} }, TODAY).lines).toEqual([]);
  });

  test('a round-off follows the subtotal when a line is added', () => {
    const bill = buildBill({ discount: { kind: 'roundOff', step: toFen(1) } });
    const longerBill = addLine(bill, { ...createLine(product, 'loose'), qty: toQty(0.2) });

    expect(priceBill(longerBill, priceList, TODAY)).toMatchObject({
      discount: toFen(0.3),
      total: toFen(81),
    });
  });

  test.each([
    [163.5, [0.5, 3.5]],
    [160.5, [0.5]],
    [163, [3]],
    [160, []],
    [18, []],
    [0.8, []],
  ])('a subtotal of ¥%d can be rounded off by %j', (subtotal, amounts) => {
    expect(listRoundOffs(toFen(subtotal)).map(({ amount }) => amount)).toEqual(amounts.map(toFen));
  });
});

describe('payment of a ¥300 bill', () => {
  const parseFields = (fields, settlement) =>
    parsePayment(buildBill({ customerId: 'farmer', ...fields }), toFen(300), settlement);

  test.each([
    ['payment', undefined, 300],
    ['payment', '', 300],
    ['payment', '１００', 100],
    ['credit', undefined, 0],
    ['credit', '100', 100],
  ])('settlement=%s with paidText=%j pays ¥%d', (settlement, paidText, paid) => {
    expect(parseFields({ paidText }, settlement)).toEqual({ paid: toFen(paid), secondAmount: 0 });
  });

  test.each(['300.01', '-1', '1.234', 'abc'])('paidText=%j is an error', (paidText) => {
    expect(parseFields({ paidText }).paidError).toEqual(expect.any(String));
  });

  test('a walk-in cannot be given credit', () => {
    expect(parseFields({ customerId: undefined }, 'credit').paidError).toContain('散客');
  });

  test('the second payment cannot exceed the amount paid', () => {
    const secondPayment = { tender: 'wechat', amountText: '101' };

    expect(parseFields({ paidText: '100', secondPayment }).secondAmountError).toBe(
      '不能超过实付金额',
    );
  });

  test('change is calculated on the cash part of a split payment', () => {
    const bill = buildBill({ secondPayment: { tender: 'wechat', amountText: '220' } });

    expect(getCashAmount(bill, parsePayment(bill, toFen(300)))).toBe(toFen(80));
  });

  test('choosing the second method as the first swaps them', () => {
    const bill = buildBill({ secondPayment: { tender: 'wechat', amountText: '' } });

    expect(selectTender(bill, 'wechat')).toMatchObject({
      tender: 'wechat',
      secondPayment: { tender: 'cash' },
    });
  });
});

describe('correction', () => {
  const saleData = {
    customerId: 'farmer',
    note: '送到地头',
    collectedBy: '客户乙',
    lines: [
      { ...packLine, price: toFen(70), promotionId: 'spring', batchId: 'lot' },
      { ...packLine, price: 0 },
    ],
    discount: toFen(5),
    paid: toFen(50),
    method: 'mobile',
    channel: 'alipay',
    secondPayment: { method: 'cash', amount: toFen(20) },
  };
  const sale = { ...saleData, total: toFen(65) };

  test('an untouched correction repeats every field of the sale', () => {
    const bill = convertSaleToBill(sale, 'correction');
    const pricing = priceBill(bill, priceList, TODAY);

    expect(convertBillToSale(bill, pricing, parsePayment(bill, pricing.total))).toEqual({
      ...saleData,
      id: 'correction',
    });
  });

  test.each([
    ['its customer', 'farmer'],
    ['the customer that it was merged into', 'mergeTarget'],
  ])('the debt of the corrected sale is not counted twice for %s', (_, id) => {
    const customer = { id, balance: toFen(115) };

    expect(getPriorBalance(customer, { sale, customer })).toBe(toFen(100));
  });
});

describe('open bills', () => {
  const current = buildBill({ id: 'current', customerId: 'farmer' });
  const parkedBill = buildBill({ id: 'parked' });

  test('resuming a parked bill parks the current one', () => {
    expect(switchToBill({ current, parked: [parkedBill] }, parkedBill)).toEqual({
      current: parkedBill,
      parked: [current],
    });
  });

  test('a bill without lines is not parked', () => {
    expect(switchToBill({ current: createBill('empty'), parked: [] }, parkedBill).parked).toEqual(
      [],
    );
  });

  test('a sale for another customer parks the current bill', () => {
    expect(switchToCustomer({ current, parked: [] }, 'other', 'new')).toEqual({
      current: createBill('new', 'other'),
      parked: [current],
    });
  });

  test('a sale for the same customer continues the current bill', () => {
    expect(switchToCustomer({ current, parked: [] }, 'farmer', 'new').current).toBe(current);
  });
});

test.each([
  ['fhf', 'fhf', 1],
  ['12*fhf', 'fhf', 12],
  ['１２＊复合肥', '复合肥', 12],
  ['0*fhf', '0*fhf', 1],
  ['15-15-15', '15-15-15', 1],
  ['20*500ml', '20*500ml', 1],
])('the entry %j searches for %j and adds %d', (text, search, packCount) => {
  expect(parseGoodsEntry(text)).toEqual({ search, packCount });
});
