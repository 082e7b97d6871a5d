import { roundShare, splitAmount, sumValues } from './arithmetic.ts';

function settleMoney(model, partyId, balanceChange, moneyReceived) {
  if (partyId) model.balances[partyId] += balanceChange;
  model.money += moneyReceived;
}

const getNamedLot = (model, { batchId }) => batchId && model.getLotKey(...batchId.split(':'));

function adjustStock(model, { id, kind, line, index }) {
  const product = model.products[line.productId];
  const gain = kind === 'loss' ? -line.qty : line.qty - product.getStock();
  if (gain <= 0) return product.removeGoods(Math.abs(gain), getNamedLot(model, line));
  const hasStatedCost = kind === 'opening' && line.packCost !== undefined;
  const cost = hasStatedCost
    ? roundShare(line.packCost, gain, product.packSize)
    : product.getLastCost(gain);
  return product.addGoods(model.getLotKey(id, index), gain, cost, kind === 'opening');
}

/** What each posted document does to the state of `runNaiveModel`. */
export const DOCUMENT_RULES = {
  'sale.post'(model, sale) {
    const amounts = sale.lines.map(({ price, qty, unit, productId }) =>
      roundShare(price, qty, unit === 'pack' ? model.products[productId].packSize : 1000),
    );
    const discounts = splitAmount(sale.discount ?? 0, amounts);
    const lines = sale.lines.map((line, index) =>
      Object.assign(
        model.products[line.productId].removeGoods(line.qty, getNamedLot(model, line)),
        line,
        {
          charged: amounts[index] - discounts[index],
          returnedQty: 0,
        },
      ),
    );
    model.sources[sale.id] = { ...sale, lines };
    model.costedLines[sale.id] = lines;
    settleMoney(
      model,
      sale.customerId,
      sumValues(amounts) - (sale.discount ?? 0) - sale.paid,
      sale.paid,
    );
  },
  'saleReturn.post'(model, document) {
    const sale = model.sources[document.saleId];
    let total = 0;
    model.costedLines[document.id] = document.lines.map((line, index) => {
      if (!sale) {
        const cost = model.products[line.productId].getLastCost(line.qty);
        model.products[line.productId].addGoods(
          model.getLotKey(document.id, index),
          line.qty,
          cost,
          false,
        );
        total += line.amount;
        return { cost };
      }
      const sold = sale.lines[line.line];
      total -= roundShare(sold.charged, sold.returnedQty, sold.qty);
      sold.returnedQty += line.qty;
      total += roundShare(sold.charged, sold.returnedQty, sold.qty);
      return model.products[sold.productId].restoreGoods(sold, line.qty);
    });
    const { customerId } = sale ?? document;
    settleMoney(model, customerId, document.refund - total, customerId ? -document.refund : -total);
  },
  'purchase.post'(model, purchase) {
    const amounts = purchase.lines.map((line) => line.packs * line.packCost);
    const weights = sumValues(amounts) ? amounts : purchase.lines.map((line) => line.packs);
    const freights = splitAmount(purchase.freight ?? 0, weights);
    purchase.lines.forEach((line, index) => {
      const product = model.products[line.productId];
      product.addGoods(
        model.getLotKey(purchase.id, index),
        line.packs * product.packSize,
        amounts[index] + freights[index],
        true,
      );
    });
    model.sources[purchase.id] = purchase;
    settleMoney(
      model,
      purchase.supplierId,
      sumValues([...amounts, ...freights]) - purchase.paid,
      -purchase.paid,
    );
  },
  'purchaseReturn.post'(model, document) {
    const purchase = model.sources[document.purchaseId];
    model.costedLines[document.id] = document.lines.map((line) =>
      model.products[(purchase?.lines[line.line] ?? line).productId].removeGoods(
        line.qty,
        purchase && model.getLotKey(purchase.id, line.line),
      ),
    );
    const total = sumValues(document.lines.map((line) => line.amount));
    settleMoney(model, (purchase ?? document).supplierId, document.refund - total, document.refund);
  },
  'adjustment.post': (model, event) =>
    (model.costedLines[event.id] ??= []).push(adjustStock(model, event)),
  'transfer.post'(model, transfer) {
    const { cost } = model.products[transfer.sourceProductId].removeGoods(transfer.sourceQty);
    model.products[transfer.targetProductId].addGoods(
      model.getLotKey(transfer.id, 1),
      transfer.targetQty,
      cost,
      true,
    );
  },
  'repayment.post': (model, { customerId, amount, forgiven = 0 }) =>
    settleMoney(model, customerId, -amount - forgiven, amount),
  'supplierPayment.post': (model, { supplierId, amount }) =>
    settleMoney(model, supplierId, -amount, -amount),
  'expense.post': (model, { amount }) => settleMoney(model, undefined, 0, -amount),
  'customerAdjustment.post': (model, { customerId, kind, amount }) =>
    settleMoney(
      model,
      customerId,
      kind === 'writeOff' ? -amount : amount,
      kind === 'refund' ? -amount : 0,
    ),
  'supplierAdjustment.post': (model, { supplierId, kind, amount }) =>
    settleMoney(
      model,
      supplierId,
      kind === 'rebate' ? -amount : amount,
      kind === 'refund' ? amount : 0,
    ),
  'customerMerge.post': (model, { sourceId, targetId }) =>
    (model.mergeTargets[sourceId] = targetId),
  'buyerRecord.post': () => undefined,
};
