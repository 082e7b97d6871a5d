import { addDays, addMonths, calculateShare, getPackSize } from '@books/ledger';
import { sumBy } from 'es-toolkit';
import { EXPIRY_OFFSETS } from './products.ts';
import { BANK, CASH, WECHAT } from './scenario.ts';
import type { DemoProduct, DemoSupplier, Scenario } from './scenario.ts';

const SETTLEMENT_DAY = 25;

export function createLot({ shelfLifeMonths }: DemoProduct, producedOn: string) {
  if (shelfLifeMonths === undefined) return {};
  const lot = `${producedOn.replaceAll('-', '')}01`;
  return { lot, producedOn, expiresOn: addMonths(producedOn, shelfLifeMonths) };
}

/** Orders from each supplier who has a product that is running out, and tops up their others. */
export function restockProducts(scenario: Scenario): void {
  for (const supplier of scenario.suppliers) {
    const products = scenario.products.filter(
      ({ name, supplierName }) => supplierName === supplier.name && !(name in EXPIRY_OFFSETS),
    );
    if (products.some((product) => getStockRatio(product) < 0.4)) {
      addPurchase(
        scenario,
        supplier,
        products.filter((product) => getStockRatio(product) < 0.7),
      );
    }
  }
}

function getStockRatio({ stock, orderPacks, perPack }: DemoProduct): number {
  return stock / (orderPacks * getPackSize(perPack));
}

export function addPurchase(scenario: Scenario, supplier: DemoSupplier, products: DemoProduct[]) {
  const { random } = scenario;
  const lines = products.map((product) => receiveProduct(scenario, product));
  const isHeavy = products.some(({ kind }) => kind === 'fertiliser');
  const freight = isHeavy ? sumBy(lines, ({ packs }) => packs) * 1_00 : 0;
  const total = sumBy(lines, ({ packs, packCost }) => packs * packCost) + freight;
  const paid = random.pickItem([0, total, getPartPayment(total)]);
  supplier.balance += total - paid;
  const data = { supplierId: supplier.id, lines, freight, paid, ...BANK };
  return { ...data, id: scenario.addRecord('purchase.post', data) };
}

function receiveProduct({ random, month, date }: Scenario, product: DemoProduct) {
  const packs = product.orderPacks * (product.peakMonths.includes(month) ? 2 : 1);
  product.stock += packs * getPackSize(product.perPack);
  return {
    productId: product.id,
    packs,
    // The cost varies by up to 4%, in steps of 10 fen.
    packCost: calculateShare(product.packCost, random.nextInteger(96, 104), 1000) * 10,
    ...createLot(product, addDays(date, -random.nextInteger(20, 90))),
  };
}

/** Returns about 60% of `amount`, rounded down to ¥100. */
export function getPartPayment(amount: number): number {
  const part = calculateShare(amount, 60, 100);
  return part - (part % 100_00);
}

export function paySuppliers(scenario: Scenario): void {
  if (scenario.dayOfMonth !== SETTLEMENT_DAY) return;
  for (const supplier of scenario.suppliers.filter(({ balance }) => balance >= 1000_00)) {
    addSupplierPayment(scenario, supplier, getPartPayment(supplier.balance), '月结货款');
  }
}

export function addSupplierPayment(
  scenario: Scenario,
  supplier: DemoSupplier,
  amount: number,
  note: string,
): void {
  supplier.balance -= amount;
  scenario.addRecord('supplierPayment.post', { supplierId: supplier.id, amount, note, ...BANK });
}

export function payExpenses(scenario: Scenario): void {
  const { random, dayOfMonth } = scenario;
  const expenses = [
    { isDue: dayOfMonth === 1, category: '房租', amount: 1500_00, ...BANK },
    {
      isDue: dayOfMonth === 5,
      category: '水电',
      amount: random.nextInteger(120_00, 320_00),
      ...WECHAT,
    },
    { isDue: dayOfMonth === 15, category: '工资', amount: 5600_00, ...BANK },
    {
      isDue: dayOfMonth % 7 === 3,
      category: '装卸',
      amount: random.nextInteger(6, 20) * 10_00,
      ...CASH,
    },
    {
      isDue: dayOfMonth % 14 === 7,
      category: '油费',
      amount: 200_00,
      note: '送货三轮车',
      ...WECHAT,
    },
  ];
  for (const { isDue, ...expense } of expenses) {
    if (isDue) scenario.addRecord('expense.post', expense);
  }
}
