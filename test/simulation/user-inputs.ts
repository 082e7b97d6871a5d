import { addDays, getShopDate, getVoidChangeType, PERMISSIONS } from '@books/ledger';
import { memoize } from 'es-toolkit';
import { decodeRow } from '../../packages/replica/src/storage/rows.ts';
import {
  buildCustomer,
  buildProduct,
  buildSale,
  buildSupplier,
} from '../support/change-builders.ts';
import { generateInput } from '../support/random-changes.ts';

/** Reads a table past the phone's storage faults, as a screen that is already rendered shows it. */
export function listPhoneRecords(phone, table) {
  const rows = phone.storage.prepareStatement(`select * from "${table}" order by id`).all();
  return rows.map((row) => decodeRow(table, row));
}

export function generatePermissions(random) {
  return Object.fromEntries(PERMISSIONS.map((name) => [name, random.nextBoolean(0.65)]));
}

/** Returns a change that the phone's user might make, or undefined if the phone has no catalog. */
export function generateUserInput(random, phone) {
  const listRecords = memoize((table) => listPhoneRecords(phone, table));
  const hasCatalog = ['products', 'customers', 'suppliers'].every(
    (name) => listRecords(name).length > 0,
  );
  if (!hasCatalog) return undefined;
  const generate = random.nextBoolean(0.6)
    ? generateInput
    : random.pickItem([
        generateCatalogInput,
        generateCatalogInput,
        generateVoid,
        generateReducedPriceSale,
      ]);
  return generate(random, listRecords, phone.getTime());
}

function generateVoid({ pickItem }, listRecords) {
  const row = pickItem(listRecords(pickItem(['entries', 'stockLines'])));
  return row && { type: getVoidChangeType(row.collection), data: { id: row.documentId } };
}

/** Whether its price is allowed depends on a promotion or a permission, and both can change. */
function generateReducedPriceSale({ nextUuid, pickItem }, listRecords) {
  const item = pickItem(listRecords('promotions'))?.items[0];
  const products = listRecords('products');
  const product = products.find(({ id }) => id === item?.productId) ?? pickItem(products);
  return buildSale(product, 1, item?.packPrice ?? 100, { id: nextUuid() });
}

function generateCatalogInput({ nextBoolean, nextInteger, nextUuid, pickItem }, listRecords, now) {
  const pickId = (collection) => pickItem(listRecords(collection))?.id;
  const generatePrice = () => nextInteger(100, 9000);
  const buildEdit = (name, edits) => ({
    type: `${name}.save`,
    data: { id: pickId(`${name}s`), ...pickItem([...edits, { archived: false }]) },
  });
  const buildRemoval = (name) => ({ type: `${name}.remove`, data: { id: pickId(`${name}s`) } });
  const today = getShopDate(now, 0);

  return pickItem([
    () => pickItem([buildProduct, buildCustomer, buildSupplier])({ id: nextUuid() }),
    () => buildEdit('product', [{ packPrice: generatePrice() }, { loosePrice: generatePrice() }]),
    () => buildEdit('product', [{ looseAllowed: nextBoolean() }, { perPack: nextInteger(2, 9) }]),
    () => buildEdit('customer', [{ name: `客户${nextInteger(1, 99)}` }, { village: null }]),
    () => buildEdit('supplier', [{ note: `备注${nextInteger(1, 99)}` }]),
    () => buildRemoval(pickItem(['product', 'customer', 'supplier'])),
    () => ({ type: 'shop.save', data: { roundOffLimit: pickItem([0, 100]) } }),
    () => ({
      type: 'promotion.save',
      data: {
        id: pickId('promotions') ?? nextUuid(),
        name: '春耕',
        start: today,
        end: addDays(today, 2),
        active: nextBoolean(0.8),
        items: [{ productId: pickId('products'), packPrice: generatePrice(), loosePrice: 0 }],
      },
    }),
  ])();
}

/** Returns a decision about staff or held trade, or undefined if there is nothing to decide. */
export function generateOwnerInput(random, phone) {
  const held = random.pickItem(
    listPhoneRecords(phone, 'heldChanges').filter(({ status }) => status === 'pending'),
  );
  if (held) {
    return {
      type: random.pickItem(['heldChange.accept', 'heldChange.dismiss']),
      data: { id: held.id },
    };
  }
  const userId = random.pickItem(
    listPhoneRecords(phone, 'members').filter(({ role }) => role === 'staff'),
  )?.id;
  if (!userId) return undefined;
  return random.nextBoolean(0.15)
    ? { type: 'member.remove', data: { userId } }
    : { type: 'member.save', data: { userId, perms: generatePermissions(random) } };
}
