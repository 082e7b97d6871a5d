// An independent statement of the rules of the books. It shares no code with the ledger, and
// replays all accepted documents from the beginning, with no moves, entries or rewinding.

function roundShare(total, part, whole) {
  return Number((2n * BigInt(total) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

function splitAmount(amount, weights) {
  const whole = sumValues(weights);
  const getCumulative = (count) =>
    whole ? roundShare(amount, sumValues(weights.slice(0, count)), whole) : 0;
  return weights.map((_, index) => getCumulative(index + 1) - getCumulative(index));
}

/** Each line of an adjustment is an event of its own, because a count's lines differ in time. */
function splitAdjustment(document) {
  if (document.type !== 'adjustment.post') return document;
  return document.lines.map((line, index) => {
    const isEarlier = document.kind === 'count' && line.countedAt < document.time;
    return { ...document, line, index, time: isEarlier ? line.countedAt : document.time };
  });
}

/** Returns the documents that are not void or replaced, in book order. */
function listPostedDocuments(changes) {
  const posts = new Map(
    changes.filter(({ type }) => type.endsWith('.post')).map((post) => [post.data.id, post]),
  );
  const removedIds = new Set(
    changes.map(({ type, data }) => (type.endsWith('.void') ? data.id : data.replaces)),
  );

  function getTime({ data, createdAt }) {
    let time = createdAt;
    if (data.at !== undefined) time = Math.min(data.at, createdAt);
    else if (data.replaces) time = getTime(posts.get(data.replaces));
    const source = data.lines && posts.get(data.saleId ?? data.purchaseId);
    return source ? Math.max(time, getTime(source) + 1) : time;
  }
  const getOriginal = (post) =>
    post.data.replaces ? getOriginal(posts.get(post.data.replaces)) : post;
  const getLotKey = (documentId, line) =>
    `${posts.has(documentId) ? getOriginal(posts.get(documentId)).data.id : documentId}/${Number(line)}`;

  const documents = [...posts.values()]
    .filter(({ data }) => !removedIds.has(data.id))
    .map((post) => ({
      ...post.data,
      type: post.type,
      time: getTime(post),
      original: getOriginal(post),
    }))
    .flatMap(splitAdjustment)
    .sort(
      (a, b) =>
        a.time - b.time ||
        a.original.createdAt - b.original.createdAt ||
        (a.original.data.id < b.original.data.id ? -1 : 1),
    );
  return { documents, getLotKey };
}

class ProductModel {
  lots = [];
  shortLines = [];
  lastLot;

  getStock = () =>
    sumValues(this.lots.map((lot) => lot.qtyLeft)) -
    sumValues(this.shortLines.map((line) => line.shortQty));

  getValue = () =>
    sumValues(this.lots.map((lot) => lot.costLeft)) -
    sumValues(this.shortLines.map((line) => line.estimate));

  getLastCost = (qty) =>
    this.lastLot ? roundShare(this.lastLot.costIn, qty, this.lastLot.qtyIn) : 0;

  drawFromLots(line, qty, lots) {
    let drawn = 0;
    for (const lot of lots) {
      const part = Math.min(qty - drawn, lot.qtyLeft);
      if (part === 0) continue;
      const cost = Math.max(
        0,
        lot.costLeft - roundShare(lot.costIn, lot.qtyLeft - part, lot.qtyIn),
      );
      lot.qtyLeft -= part;
      lot.costLeft -= cost;
      line.cost += cost;
      line.takings.push({ lot, qty: part, cost });
      drawn += part;
    }
    return drawn;
  }

  removeGoods(qty, lotKey) {
    const line = { cost: 0, takings: [] };
    const lots = [...this.lots.filter((lot) => lot.key === lotKey), ...this.lots];
    line.shortQty = qty - this.drawFromLots(line, qty, lots);
    line.estimate = this.getLastCost(line.shortQty);
    line.cost += line.estimate;
    if (line.shortQty > 0) this.shortLines.push(line);
    return line;
  }

  addGoods(key, qty, cost, isPurchased) {
    const lot = { key, qtyIn: qty, qtyLeft: qty, costIn: cost, costLeft: cost };
    this.lots.push(lot);
    if (isPurchased && cost > 0) this.lastLot = lot;
    this.settleShortLines();
    return { cost: 0 - cost };
  }

  releaseEstimate(line, qty) {
    if (qty === 0) return 0;
    const part = roundShare(line.estimate, qty, line.shortQty);
    line.estimate -= part;
    line.shortQty -= qty;
    return part;
  }

  settleShortLines() {
    for (const line of this.shortLines) {
      const released = this.releaseEstimate(
        line,
        this.drawFromLots(line, line.shortQty, this.lots),
      );
      line.cost -= released;
    }
  }

  restoreGoods(line, qty) {
    let remaining = qty - Math.min(qty, line.shortQty);
    let cost = this.releaseEstimate(line, qty - remaining);
    for (const taking of line.takings.toReversed()) {
      const part = Math.min(remaining, taking.qty);
      if (part === 0) continue;
      const partCost = roundShare(taking.cost, part, taking.qty);
      taking.qty -= part;
      taking.cost -= partCost;
      taking.lot.qtyLeft += part;
      taking.lot.costLeft += partCost;
      cost += partCost;
      remaining -= part;
    }
    this.settleShortLines();
    return { cost };
  }
}

/**
 * Returns the figures that `changes` must produce. They are the accepted changes, in any order,
 * with the `createdAt` that the server stored. `summarizeRecords` returns the same shape.
 */
export function runNaiveModel(changes) {
  const { documents, getLotKey } = listPostedDocuments(changes);
  const products = {};
  const balances = {};
  const costedLines = {};
  const sources = {};
  const mergeTargets = {};
  let money = 0;

  for (const { type, data } of changes.toSorted((a, b) => a.createdAt - b.createdAt)) {
    if (type === 'customer.save' || type === 'supplier.save') balances[data.id] = 0;
    if (type !== 'product.save') continue;
    products[data.id] ??= new ProductModel();
    if (data.perPack) products[data.id].packSize = data.perPack * 1000;
  }

  function settleMoney(partyId, balanceChange, moneyReceived) {
    if (partyId) balances[partyId] += balanceChange;
    money += moneyReceived;
  }
  const getNamedLot = ({ batchId }) => batchId && getLotKey(...batchId.split(':'));

  function adjustStock({ id, kind, line, index }) {
    const product = products[line.productId];
    const gain = kind === 'loss' ? -line.qty : line.qty - product.getStock();
    if (gain <= 0) return product.removeGoods(Math.abs(gain), getNamedLot(line));
    const hasStatedCost = kind === 'opening' && line.packCost !== undefined;
    const cost = hasStatedCost
      ? roundShare(line.packCost, gain, product.packSize)
      : product.getLastCost(gain);
    return product.addGoods(getLotKey(id, index), gain, cost, kind === 'opening');
  }

  const rules = {
    'sale.post'(sale) {
      const amounts = sale.lines.map(({ price, qty, unit, productId }) =>
        roundShare(price, qty, unit === 'pack' ? products[productId].packSize : 1000),
      );
      const discounts = splitAmount(sale.discount ?? 0, amounts);
      const lines = sale.lines.map((line, index) =>
        Object.assign(products[line.productId].removeGoods(line.qty, getNamedLot(line)), line, {
          charged: amounts[index] - discounts[index],
          returnedQty: 0,
        }),
      );
      sources[sale.id] = { ...sale, lines };
      costedLines[sale.id] = lines;
      settleMoney(
        sale.customerId,
        sumValues(amounts) - (sale.discount ?? 0) - sale.paid,
        sale.paid,
      );
    },
    'saleReturn.post'(document) {
      const sale = sources[document.saleId];
      let total = 0;
      costedLines[document.id] = document.lines.map((line, index) => {
        if (!sale) {
          const cost = products[line.productId].getLastCost(line.qty);
          products[line.productId].addGoods(getLotKey(document.id, index), line.qty, cost, false);
          total += line.amount;
          return { cost };
        }
        const sold = sale.lines[line.line];
        total -= roundShare(sold.charged, sold.returnedQty, sold.qty);
        sold.returnedQty += line.qty;
        total += roundShare(sold.charged, sold.returnedQty, sold.qty);
        return products[sold.productId].restoreGoods(sold, line.qty);
      });
      const { customerId } = sale ?? document;
      settleMoney(customerId, document.refund - total, customerId ? -document.refund : -total);
    },
    'purchase.post'(purchase) {
      const amounts = purchase.lines.map((line) => line.packs * line.packCost);
      const weights = sumValues(amounts) ? amounts : purchase.lines.map((line) => line.packs);
      const freights = splitAmount(purchase.freight ?? 0, weights);
      purchase.lines.forEach((line, index) => {
        const product = products[line.productId];
        product.addGoods(
          getLotKey(purchase.id, index),
          line.packs * product.packSize,
          amounts[index] + freights[index],
          true,
        );
      });
      sources[purchase.id] = purchase;
      settleMoney(
        purchase.supplierId,
        sumValues([...amounts, ...freights]) - purchase.paid,
        -purchase.paid,
      );
    },
    'purchaseReturn.post'(document) {
      const purchase = sources[document.purchaseId];
      costedLines[document.id] = document.lines.map((line) =>
        products[(purchase?.lines[line.line] ?? line).productId].removeGoods(
          line.qty,
          purchase && getLotKey(purchase.id, line.line),
        ),
      );
      const total = sumValues(document.lines.map((line) => line.amount));
      settleMoney((purchase ?? document).supplierId, document.refund - total, document.refund);
    },
    'adjustment.post': (event) => (costedLines[event.id] ??= []).push(adjustStock(event)),
    'transfer.post'(transfer) {
      const { cost } = products[transfer.sourceProductId].removeGoods(transfer.sourceQty);
      products[transfer.targetProductId].addGoods(
        getLotKey(transfer.id, 1),
        transfer.targetQty,
        cost,
        true,
      );
    },
    'repayment.post': ({ customerId, amount, forgiven = 0 }) =>
      settleMoney(customerId, -amount - forgiven, amount),
    'supplierPayment.post': ({ supplierId, amount }) => settleMoney(supplierId, -amount, -amount),
    'expense.post': ({ amount }) => settleMoney(undefined, 0, -amount),
    'customerAdjustment.post': ({ customerId, kind, amount }) =>
      settleMoney(
        customerId,
        kind === 'writeOff' ? -amount : amount,
        kind === 'refund' ? -amount : 0,
      ),
    'supplierAdjustment.post': ({ supplierId, kind, amount }) =>
      settleMoney(supplierId, kind === 'rebate' ? -amount : amount, kind === 'refund' ? amount : 0),
    'customerMerge.post': ({ sourceId, targetId }) => (mergeTargets[sourceId] = targetId),
    'buyerRecord.post': () => undefined,
  };
  for (const document of documents) rules[document.type](document);

  const getMergeRoot = (id) => (mergeTargets[id] ? getMergeRoot(mergeTargets[id]) : id);
  for (const id of Object.keys(mergeTargets)) {
    balances[getMergeRoot(id)] += balances[id];
    balances[id] = 0;
  }
  const mapObject = (object, getValue) =>
    Object.fromEntries(Object.entries(object).map(([id, item]) => [id, getValue(item)]));
  return {
    products: mapObject(products, (product) => ({
      stock: product.getStock(),
      stockValue: product.getValue(),
    })),
    costs: mapObject(costedLines, (lines) => sumValues(lines.map((line) => line.cost))),
    balances,
    money,
  };
}

/** Extracts the model's figures from real records. `listRecords(collection)` returns an array. */
export function summarizeRecords(listRecords) {
  const indexRecords = (collections, getValue) =>
    Object.fromEntries(
      collections
        .flatMap((collection) => listRecords(collection))
        .filter((record) => record.status !== 'void')
        .map((record) => [record.id, getValue(record)]),
    );
  return {
    products: indexRecords(['products'], ({ stock, stockValue }) => ({ stock, stockValue })),
    costs: indexRecords(
      ['sales', 'saleReturns', 'purchaseReturns', 'adjustments'],
      ({ cost }) => cost,
    ),
    balances: indexRecords(['customers', 'suppliers'], ({ balance }) => balance),
    money: sumValues(
      Object.values(
        indexRecords(['entries'], (entry) => (entry.account === 'money' ? entry.amount : 0)),
      ),
    ),
  };
}
