// The parts of random documents. `context` is a seeded random generator with `listRecords` and `now`.

export const pickRecord = ({ pickItem, listRecords }, collection) =>
  pickItem(listRecords(collection));

/** Picks the document that a return refers to. Some returns have none. */
export const pickSource = (context, collection) =>
  context.nextBoolean(0.85) ? pickRecord(context, collection) : undefined;

export function pickBatchId({ nextBoolean, pickItem, listRecords }, product) {
  if (!nextBoolean(0.2)) return undefined;
  return pickItem(listRecords('batches').filter((batch) => batch.productId === product.id))?.id;
}

export const generateMoney = ({ nextInteger }) => nextInteger(1, 20_000);

export const generateQty = ({ nextInteger, pickItem }) =>
  nextInteger(1, 40) * pickItem([250, 1000]);

export const generateTender = ({ pickItem }) =>
  pickItem([{ method: 'cash' }, { method: 'mobile', channel: 'wechat' }]);

export function generateLines(context, generateLine) {
  return Array.from({ length: context.nextInteger(1, 3) }, () => {
    const product = pickRecord(context, 'products');
    return { productId: product.id, perPack: product.perPack, ...generateLine(product) };
  });
}

export function generateReturnLine({ nextInteger }, source) {
  const line = nextInteger(0, source.lines.length - 1);
  return { line, qty: Math.ceil(source.lines[line].qty / nextInteger(1, 4)) };
}

export const generateTypedReturnLines = (context) =>
  generateLines(context, () => ({ qty: generateQty(context), amount: generateMoney(context) }));
