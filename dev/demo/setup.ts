import {
  addDays,
  addMonths,
  calculateShare,
  getDayStart,
  DEFAULT_UTC_OFFSET_MINUTES,
  getPackSize,
  HOUR_MS,
} from '@books/ledger';
import type { DateRange } from '@books/ledger';
import { omit, pick } from 'es-toolkit';
import { generatePhone } from './customers.ts';
import type { SampleCustomer } from './customers.ts';
import { DEMO_OWNER } from './members.ts';
import { EXPIRY_OFFSETS } from './products.ts';
import { createLot } from './purchasing.ts';
import type { DemoProduct, Scenario } from './scenario.ts';

/** The first day: the catalog, the promotions and the figures from the paper book. */
export function setUpShop(scenario: Scenario, ownerId: string, lastDate: string): void {
  const phone = generatePhone(scenario.random);
  scenario.addInput({
    type: 'shop.save',
    data: { roundOffLimit: 5_00, phone, address: '示例镇农贸街 18 号' },
  });
  scenario.addInput({ type: 'member.save', data: { userId: ownerId, name: DEMO_OWNER.name } });
  for (const product of scenario.products) addProduct(scenario, product);
  addOpeningStock(scenario, lastDate);
  for (const customer of scenario.customers) addCustomer(scenario, customer, lastDate);
  addSuppliers(scenario);

  const springYear = addMonths(lastDate, -3).slice(0, 4);
  addPromotion(scenario, '春耕备肥', { start: `${springYear}-03-01`, end: `${springYear}-03-20` }, [
    '复合肥 15-15-15',
    '磷酸二铵',
    '白色地膜',
  ]);
  addPromotion(
    scenario,
    '老客户回馈',
    { start: addDays(lastDate, -6), end: addDays(lastDate, 20) },
    ['生物有机肥', '大量元素水溶肥', '电动喷雾器'],
  );
}

function addProduct(scenario: Scenario, product: DemoProduct): void {
  const { random } = scenario;
  const isPesticide = product.category === '农药';
  scenario.addInput({
    type: 'product.save',
    data: {
      ...pick(product, ['id', 'name', 'spec', 'category', 'kind', 'shelfLifeMonths']),
      ...pick(product, ['packUnit', 'looseUnit', 'perPack', 'packPrice', 'loosePrice']),
      looseAllowed: product.loosePrice > 0,
      lowStock: Math.ceil(product.orderPacks / 5) * getPackSize(product.perPack),
      ...(product.kind !== 'other' && {
        manufacturer: `示例${product.category}厂`,
        manufacturerContact: generatePhone(random),
      }),
      ...(isPesticide && { registrationNumber: `PD2099${random.nextInteger(1000, 9999)}` }),
      ...(product.kind === 'seed' && { origin: '甘肃', seedQuality: '纯度≥96% 发芽率≥85%' }),
    },
  });
}

function addOpeningStock(scenario: Scenario, lastDate: string): void {
  const lines = scenario.products.map((product) => {
    const { id, name, packCost, shelfLifeMonths = 0 } = product;
    const expiryOffset = EXPIRY_OFFSETS[name];
    const producedOn =
      expiryOffset === undefined
        ? addMonths(scenario.date, -2)
        : addMonths(addDays(lastDate, expiryOffset), -shelfLifeMonths);
    product.stock = product.orderPacks * getPackSize(product.perPack);
    return { productId: id, qty: product.stock, packCost, ...createLot(product, producedOn) };
  });
  scenario.addRecord('adjustment.post', { kind: 'opening', reason: '', lines });
}

function addCustomer(scenario: Scenario, customer: SampleCustomer, lastDate: string): void {
  const { random } = scenario;
  const creditLimit = random.nextBoolean(0.15) ? 8000_00 : undefined;
  const dueDate = random.nextBoolean(0.2)
    ? addDays(lastDate, random.nextInteger(-30, 60))
    : undefined;
  scenario.addInput({
    type: 'customer.save',
    data: { ...omit(customer, ['balance', 'isLatePayer']), creditLimit, dueDate },
  });
  if (!random.nextBoolean(0.25)) return;

  customer.balance = random.nextInteger(10, 180) * (random.nextBoolean(0.85) ? 10_00 : -10_00);
  const date = addDays(scenario.date, -random.nextInteger(20, 400));
  scenario.addRecord('customerAdjustment.post', {
    kind: 'opening',
    customerId: customer.id,
    amount: customer.balance,
    at: getDayStart(date, DEFAULT_UTC_OFFSET_MINUTES) + 9 * HOUR_MS,
  });
}

function addSuppliers(scenario: Scenario): void {
  for (const supplier of scenario.suppliers) {
    const { id, name } = supplier;
    const phone = generatePhone(scenario.random);
    supplier.balance = scenario.random.nextInteger(10, 90) * 100_00;
    scenario.addInput({
      type: 'supplier.save',
      data: { id, name, phone, note: '送货上门，每月 25 号结账' },
    });
    scenario.addRecord('supplierAdjustment.post', {
      kind: 'opening',
      supplierId: id,
      amount: supplier.balance,
    });
  }
}

/** Takes 5% off the pack price, rounded to whole yuan. */
function addPromotion(
  scenario: Scenario,
  name: string,
  dates: DateRange,
  productNames: string[],
): void {
  const items = productNames.map((productName) => {
    const { id, packPrice } = scenario.getProduct(productName);
    return { productId: id, packPrice: calculateShare(packPrice, 95, 100_00) * 100, loosePrice: 0 };
  });
  const promotion = { ...dates, name, active: true, items };
  scenario.promotions.push({ ...promotion, id: scenario.addRecord('promotion.save', promotion) });
}
