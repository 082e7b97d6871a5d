import { calculateLineAmount, getBestOffer, getPackSize, getUnitSize } from '@books/ledger';
import type { ChangeData, SaleUnit } from '@books/ledger';
import { range, sumBy, uniq } from 'es-toolkit';
import type { SampleCustomer } from './customers.ts';
import type { DemoRole } from './members.ts';
import { EXPIRY_OFFSETS } from './products.ts';
import { getPartPayment } from './purchasing.ts';
import type { DemoProduct, Scenario } from './scenario.ts';

const WINTER = {
  saleCount: 5,
  creditRate: 0.2,
  returnRate: 0,
  repaymentCount: 1,
  prepaymentRate: 0.2,
};
const SPRING = {
  saleCount: 13,
  creditRate: 0.55,
  returnRate: 0.01,
  repaymentCount: 1,
  prepaymentRate: 0,
};
const SUMMER = {
  saleCount: 8,
  creditRate: 0.35,
  returnRate: 0.06,
  repaymentCount: 2,
  prepaymentRate: 0,
};
const AUTUMN = {
  saleCount: 8,
  creditRate: 0.2,
  returnRate: 0.01,
  repaymentCount: 5,
  prepaymentRate: 0,
};

export type SaleLine = ReturnType<typeof createSaleLine>;

interface SaleOptions {
  lines: SaleLine[];
  customer?: SampleCustomer;
  isOnCredit?: boolean;
  role?: DemoRole;
  fields?: Partial<ChangeData<'sale.post'>>;
}

function getSeason(month: number) {
  return [WINTER, SPRING, SUMMER, AUTUMN][Math.floor(month / 3)] ?? WINTER;
}

/** One day at the counter: sales, returns, repayments and prepayments, in the season's mix. */
export function serveCustomers(scenario: Scenario): void {
  const { random } = scenario;
  const season = getSeason(scenario.month);
  const pickRole = () => random.pickItem<DemoRole>(['owner', 'owner', 'manager', 'cashier']);
  const saleCount = season.saleCount + random.nextInteger(-2, 3);
  const repaymentCount = random.nextInteger(0, season.repaymentCount);
  for (let index = 0; index < saleCount; index++) {
    addRandomSale(scenario, pickRole());
    if (index < repaymentCount) collectDebt(scenario, pickRole());
  }
  if (random.nextBoolean(season.prepaymentRate)) takePrepayment(scenario);
}

export function createSaleLine(
  scenario: Scenario,
  product: DemoProduct,
  unitCount: number,
  unit: SaleUnit = 'pack',
) {
  const { id: productId, perPack } = product;
  const offer = getBestOffer(product, unit, scenario.promotions, scenario.date);
  return {
    product,
    data: { productId, perPack, unit, qty: unitCount * getUnitSize(unit, perPack), ...offer },
  };
}

export function addSale(
  scenario: Scenario,
  { lines, customer, isOnCredit, role, fields }: SaleOptions,
): string {
  const subtotal = sumBy(lines, ({ data }) => calculateLineAmount(data));
  const discount =
    !isOnCredit && subtotal > 200_00 && scenario.random.nextBoolean(0.3) ? subtotal % 5_00 : 0;
  for (const { product, data } of lines) product.stock -= data.qty;
  if (customer && isOnCredit) customer.balance += subtotal;
  const sale = {
    ...scenario.pickTender(),
    customerId: customer?.id,
    lines: lines.map(({ data }) => data),
    discount,
    paid: isOnCredit ? 0 : subtotal - discount,
    receiptNumber: scenario.takeReceiptNumber(),
  };
  return scenario.addRecord('sale.post', { ...sale, ...fields }, role);
}

/** Takes back one unit of the first line of a sale on credit. */
export function addSaleReturn(
  scenario: Scenario,
  saleId: string,
  { product, data }: SaleLine,
  customer: SampleCustomer,
): void {
  const qty = getUnitSize(data.unit, data.perPack);
  product.stock += qty;
  customer.balance -= data.price;
  scenario.addRecord('saleReturn.post', {
    saleId,
    lines: [{ line: 0, qty }],
    refund: 0,
    method: 'cash',
    note: '没用完，未拆封',
    receiptNumber: scenario.takeReceiptNumber(),
  });
}

function addRandomSale(scenario: Scenario, role: DemoRole): void {
  const { random } = scenario;
  const season = getSeason(scenario.month);
  const lines = pickSaleLines(scenario);
  if (!lines[0]) return;
  const buyer = random.pickItem(scenario.customers);
  const customer = random.nextBoolean(0.7) ? buyer : undefined;
  const isOnCredit =
    customer && (customer.balance < 0 ? season !== WINTER : random.nextBoolean(season.creditRate));
  const saleId = addSale(scenario, { lines, customer, isOnCredit, role });

  const kinds = lines.map(({ product }) => product.kind);
  const buyerRecord = { saleId, name: buyer.name, phone: buyer.phone };
  if (kinds.includes('restrictedPesticide')) {
    const details = { idNumber: '999999197001010009', crop: '小麦', purpose: '粮仓灭鼠' };
    scenario.addRecord('buyerRecord.post', { ...buyerRecord, ...details }, role);
  } else if (!customer && (kinds.includes('pesticide') || kinds.includes('seed'))) {
    scenario.addRecord('buyerRecord.post', buyerRecord, role);
  }
  if (isOnCredit && random.nextBoolean(season.returnRate))
    addSaleReturn(scenario, saleId, lines[0], buyer);
}

function pickSaleLines(scenario: Scenario): SaleLine[] {
  const { random } = scenario;
  const weighted = scenario.products.flatMap((product) =>
    range(product.peakMonths.includes(scenario.month) ? 12 : 1).map(() => product),
  );
  return uniq(range(random.pickItem([1, 1, 2, 2, 3])).map(() => random.pickItem(weighted)))
    .map((product) => {
      const isPesticide = product.category === '农药';
      if (isPesticide) return createSaleLine(scenario, product, random.nextInteger(1, 6), 'loose');
      return product.loosePrice > 0 && random.nextBoolean(0.15)
        ? createSaleLine(scenario, product, random.nextInteger(1, 4) * 5, 'loose')
        : createSaleLine(scenario, product, random.nextInteger(1, product.maxSalePacks));
    })
    .filter(({ product, data }) => data.qty <= product.stock - getReservedQty(product));
}

function getReservedQty({ name, perPack, orderPacks }: DemoProduct): number {
  return name in EXPIRY_OFFSETS ? Math.ceil(orderPacks / 4) * getPackSize(perPack) : 0;
}

function collectDebt(scenario: Scenario, role: DemoRole): void {
  const debtors = scenario.customers.filter(({ balance }) => balance >= 10_00);
  if (debtors.length === 0) return;
  const customer = scenario.random.pickItem(debtors);
  if (customer.isLatePayer && customer.balance < 4000_00) return;
  const isPartial =
    customer.isLatePayer || (customer.balance > 1000_00 && scenario.random.nextBoolean(0.4));
  const forgiven = isPartial ? 0 : customer.balance % 5_00;
  const amount = isPartial ? getPartPayment(customer.balance) : customer.balance - forgiven;
  addRepayment(scenario, customer, { amount, forgiven }, role);
}

export function takePrepayment(scenario: Scenario): void {
  const customer = scenario.random.pickItem(scenario.customers);
  const amount = Math.max(0, customer.balance) + scenario.random.nextInteger(1, 4) * 500_00;
  addRepayment(scenario, customer, { amount, prepayment: true, note: '预存肥料款' });
}

function addRepayment(
  scenario: Scenario,
  customer: SampleCustomer,
  fields: Pick<ChangeData<'repayment.post'>, 'amount' | 'forgiven' | 'prepayment' | 'note'>,
  role?: DemoRole,
): void {
  customer.balance -= fields.amount + (fields.forgiven ?? 0);
  const receiptNumber = scenario.takeReceiptNumber();
  scenario.addRecord(
    'repayment.post',
    { ...fields, ...scenario.pickTender(), customerId: customer.id, receiptNumber },
    role,
  );
}
