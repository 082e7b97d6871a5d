import { getPackSize } from '@books/ledger';
import { addPurchase, addSupplierPayment } from './purchasing.ts';
import { CASH, WECHAT } from './scenario.ts';
import type { Scenario } from './scenario.ts';
import { addSale, addSaleReturn, createSaleLine, takePrepayment } from './selling.ts';

/** Each event happens once, at this percentage of the period, so a period of any length has all. */
export const ONE_OFF_EVENTS: [percent: number, addEvent: (scenario: Scenario) => void][] = [
  [10, prepaySupplier],
  [50, countStock],
  [70, mergeDuplicateCustomer],
  [90, writeOffDebt],
  [93, receiveRebate],
  [94, sellWithoutBuyerRecords],
  [95, takePrepayment],
  [96, returnDamagedGoods],
  [97, voidDuplicatePurchase],
  [98, correctPurchaseCost],
  [99, voidMistakenSale],
  [99, returnUnusedGoods],
  [100, sellToLargeFarm],
];

function prepaySupplier(scenario: Scenario): void {
  addSupplierPayment(scenario, scenario.getSupplier('县化肥批发站'), 20_000_00, '预付肥料款');
}

function receiveRebate(scenario: Scenario): void {
  const supplier = scenario.getSupplier('县化肥批发站');
  const amount = 1800_00;
  supplier.balance -= amount;
  scenario.addRecord('supplierAdjustment.post', {
    kind: 'rebate',
    supplierId: supplier.id,
    amount,
    note: '销量返利',
  });
}

function countStock(scenario: Scenario): void {
  const urea = scenario.getProduct('尿素');
  const qty = getPackSize(urea.perPack);
  urea.stock -= qty;
  scenario.addRecord('adjustment.post', {
    kind: 'loss',
    reason: '受潮结块',
    lines: [{ productId: urea.id, qty }],
  });
  const lines = scenario.products.map((product) => {
    const missingQty = scenario.random.nextBoolean(0.15) ? 2000 : 0;
    product.stock = Math.max(0, product.stock - missingQty);
    return { productId: product.id, qty: product.stock };
  });
  scenario.addRecord('adjustment.post', { kind: 'count', reason: '全店盘点', lines });
}

function sellOnCredit(
  scenario: Scenario,
  productName: string,
  customer = scenario.random.pickItem(scenario.customers),
) {
  const line = createSaleLine(scenario, scenario.getProduct(productName), 3);
  return {
    customer,
    line,
    saleId: addSale(scenario, { lines: [line], customer, isOnCredit: true }),
  };
}

function mergeDuplicateCustomer(scenario: Scenario): void {
  const target = scenario.random.pickItem(scenario.customers);
  const fields = { name: `老${target.name.charAt(0)}`, village: target.village };
  const source = {
    ...fields,
    id: scenario.addRecord('customer.save', fields),
    balance: 0,
    isLatePayer: false,
  };
  sellOnCredit(scenario, '尿素', source);
  target.balance += source.balance;
  scenario.addRecord('customerMerge.post', { sourceId: source.id, targetId: target.id });
}

function writeOffDebt(scenario: Scenario): void {
  const customer = scenario.customers.find(({ balance }) => balance > 0);
  if (!customer) return;
  const amount = Math.min(customer.balance, 260_00);
  customer.balance -= amount;
  scenario.addRecord('customerAdjustment.post', {
    kind: 'writeOff',
    customerId: customer.id,
    amount,
    note: '受灾减免',
  });
}

function sellWithoutBuyerRecords(scenario: Scenario): void {
  for (const name of ['草甘膦水剂', '吡虫啉可湿性粉剂', '溴敌隆毒饵']) {
    const lines = [createSaleLine(scenario, scenario.getProduct(name), 2, 'loose')];
    addSale(scenario, { lines, role: 'cashier' });
  }
}

function returnUnusedGoods(scenario: Scenario): void {
  const { saleId, line, customer } = sellOnCredit(scenario, '复合肥 15-15-15');
  addSaleReturn(scenario, saleId, line, customer);
}

function voidMistakenSale(scenario: Scenario): void {
  const line = createSaleLine(scenario, scenario.getProduct('磷酸二铵'), 2);
  const id = addSale(scenario, { lines: [line], role: 'cashier' });
  line.product.stock += line.data.qty;
  scenario.addInput({ type: 'sale.void', data: { id } });
}

function buyProduct(scenario: Scenario, name: string) {
  const product = scenario.getProduct(name);
  const supplier = scenario.getSupplier(product.supplierName);
  return { product, supplier, purchase: addPurchase(scenario, supplier, [product]) };
}

function returnDamagedGoods(scenario: Scenario): void {
  const { product, supplier, purchase } = buyProduct(scenario, '硫酸钾');
  const line = {
    line: 0,
    qty: 2 * getPackSize(product.perPack),
    amount: 2 * (purchase.lines[0]?.packCost ?? 0),
  };
  product.stock -= line.qty;
  supplier.balance -= line.amount;
  scenario.addRecord('purchaseReturn.post', {
    purchaseId: purchase.id,
    lines: [line],
    refund: 0,
    note: '包装破损',
    ...CASH,
  });
}

function voidDuplicatePurchase(scenario: Scenario): void {
  const { purchase } = buyProduct(scenario, '电动喷雾器');
  const id = scenario.addRecord('purchase.post', { ...purchase, note: '重复录入' });
  scenario.addInput({ type: 'purchase.void', data: { id } });
}

function correctPurchaseCost(scenario: Scenario): void {
  const { supplier, purchase } = buyProduct(scenario, '复合肥 15-15-15');
  const costIncrease = 2_00;
  for (const { packs } of purchase.lines) supplier.balance += packs * costIncrease;
  const lines = purchase.lines.map((line) => ({ ...line, packCost: line.packCost + costIncrease }));
  scenario.addRecord('purchase.post', {
    ...purchase,
    lines,
    replaces: purchase.id,
    note: '按送货单改正进价',
  });
}

/** Leaves two products below their low-stock thresholds. */
function sellToLargeFarm(scenario: Scenario): void {
  const lines = ['白色地膜', '生物有机肥'].map((name) => {
    const product = scenario.getProduct(name);
    const stockPacks = Math.floor(product.stock / getPackSize(product.perPack));
    return createSaleLine(scenario, product, Math.max(1, stockPacks - 3));
  });
  const gift = createSaleLine(scenario, scenario.getProduct('铁锹'), 1);
  addSale(scenario, {
    lines: [...lines, { ...gift, data: { ...gift.data, price: 0 } }],
    customer: scenario.customers[0],
    fields: {
      ...WECHAT,
      secondPayment: { ...CASH, amount: 100_00 },
      collectedBy: '儿子',
      note: '大棚备货，送铁锹一把',
    },
  });
}
