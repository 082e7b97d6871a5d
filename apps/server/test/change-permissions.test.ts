import { CHANGE_TYPES, DAY_MS, PERMISSIONS } from '@books/ledger';
import { mapValues, uniq } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  buildCustomer,
  buildProduct,
  buildSupplier,
} from '../../../test/support/change-builders.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { buildHeldSale, buildPromotion, DOCUMENT_BUILDERS, seedCatalog } from './sample-shop.ts';

const ROUND_OFF_LIMIT = 100;
const WITHOUT_ID_NUMBER = { idNumber: undefined };
const BACKDATED = { at: Date.now() - DAY_MS };

/** Change type, who may make it, its particular fields, and the refusal code for everyone else. */
const RULES = [
  ['shop.save', 'owner'],
  ['member.save', 'owner'],
  ['member.remove', 'owner'],
  ['heldChange.accept', 'owner'],
  ['heldChange.dismiss', 'owner'],
  ['product.save', 'manageProducts'],
  ['product.remove', 'manageProducts'],
  ['customer.save', 'manageCustomers'],
  ['customer.remove', 'manageCustomers'],
  ['supplier.save', 'purchase'],
  ['supplier.remove', 'purchase'],
  ['promotion.save', 'promotions'],

  ['sale.post', 'anyone'],
  ['sale.post', 'anyone', { discount: ROUND_OFF_LIMIT }],
  ['sale.post', 'editPrice', { discount: ROUND_OFF_LIMIT + 1 }, 'discount_not_allowed'],
  ['sale.post', 'editPrice', { price: 7999 }, 'price_not_allowed'],
  ['sale.post', 'owner', BACKDATED, 'backdating_not_allowed'],
  ['sale.void', 'voidSale'],
  ['saleReturn.post', 'voidSale'],
  ['saleReturn.void', 'voidSale'],
  ['repayment.post', 'anyone'],
  ['repayment.post', 'anyone', { forgiven: ROUND_OFF_LIMIT }],
  ['repayment.post', 'owner', { forgiven: ROUND_OFF_LIMIT + 1 }, 'discount_not_allowed'],
  ['repayment.post', 'owner', BACKDATED, 'backdating_not_allowed'],
  ['repayment.void', 'voidSale'],
  ['buyerRecord.post', 'anyone'],
  ['buyerRecord.void', 'voidSale', WITHOUT_ID_NUMBER],
  ['buyerRecord.void', 'owner'],
  ['customerAdjustment.post', 'voidSale', { kind: 'refund' }],
  ['customerAdjustment.post', 'owner', { kind: 'opening' }],
  ['customerAdjustment.post', 'owner', { kind: 'writeOff' }],
  ['customerAdjustment.post', 'owner', { kind: 'surcharge' }],
  ['customerAdjustment.void', 'voidSale', { kind: 'refund' }],
  ['customerAdjustment.void', 'owner', { kind: 'opening' }],
  ['customerMerge.post', 'owner'],
  ['customerMerge.void', 'owner'],

  ['purchase.post', 'purchase'],
  ['purchase.post', 'purchase', BACKDATED],
  ['purchase.void', 'purchase'],
  ['purchaseReturn.post', 'purchase'],
  ['purchaseReturn.void', 'purchase'],
  ['supplierPayment.post', 'purchase'],
  ['supplierPayment.void', 'purchase'],
  ['supplierAdjustment.post', 'purchase', { kind: 'refund' }],
  ['supplierAdjustment.post', 'owner', { kind: 'opening' }],
  ['supplierAdjustment.post', 'owner', { kind: 'rebate' }],
  ['supplierAdjustment.void', 'purchase', { kind: 'refund' }],
  ['supplierAdjustment.void', 'owner', { kind: 'rebate' }],

  ['adjustment.post', 'manageProducts'],
  ['adjustment.void', 'manageProducts'],
  ['transfer.post', 'manageProducts'],
  ['transfer.void', 'manageProducts'],
  ['expense.post', 'owner'],
  ['expense.void', 'owner'],
].map(([type, requirement, fields = {}, refusalCode = 'permission_denied']) => ({
  type,
  requirement,
  fields,
  refusalCode,
}));

/** Keyed by `owner`, `none`, `all`, or the one permission that the member has. */
const members = {};
let server, shop;

beforeAll(async () => {
  server = await TestServer.start();
  const owner = await server.createOwner();
  const createStaff = (names) =>
    server.createStaff(owner, Object.fromEntries(names.map((name) => [name, true])));
  Object.assign(members, {
    owner,
    none: await createStaff([]),
    all: await createStaff(PERMISSIONS),
  });
  for (const permission of PERMISSIONS) members[permission] = await createStaff([permission]);
  shop = await seedCatalog(owner);
  await owner.saveInputs({ type: 'shop.save', data: { roundOffLimit: ROUND_OFF_LIMIT } });
});
afterAll(() => server.dispose());

const RECORD_BUILDERS = {
  ...DOCUMENT_BUILDERS,
  shop: () => [{ type: 'shop.save', data: { name: '新店名' } }],
  product: () => [buildProduct()],
  customer: () => [buildCustomer()],
  supplier: () => [buildSupplier()],
  promotion: () => [buildPromotion(shop)],
};

/** Returns a valid input of `type`, preceded by the inputs that it refers to. */
async function prepareInputs(type, fields) {
  const [subject] = type.split('.');
  if (subject === 'member') {
    const { userId } = await server.createStaff(members.owner);
    return [{ type, data: { userId, perms: { viewProfit: true } } }];
  }
  if (subject === 'heldChange') {
    const heldSale = buildHeldSale(shop);
    return [heldSale, { type, data: { id: heldSale.id } }];
  }
  const inputs = RECORD_BUILDERS[subject](shop, fields);
  const created = inputs.at(-1);
  return created.type === type ? inputs : [...inputs, { type, data: { id: created.data.id } }];
}

/** Has each member push the last of a fresh list of inputs, after the owner has pushed the rest. */
async function collectOutcomes(createInputs) {
  const outcomes = {};
  for (const [name, member] of Object.entries(members)) {
    const inputs = await createInputs();
    if (inputs.length > 1) await members.owner.pushInputs(...inputs.slice(0, -1));
    const [result] = await member.pushInputs(inputs.at(-1));
    outcomes[name] = result.code ?? result.status;
  }
  return outcomes;
}

function getExpectedOutcomes(requirement, refusalCode) {
  const allowedNames = requirement === 'owner' ? ['owner'] : ['owner', 'all', requirement];
  return mapValues(members, (_member, name) =>
    requirement === 'anyone' || allowedNames.includes(name) ? 'accepted' : refusalCode,
  );
}

test('the rules cover every change type', () => {
  expect(uniq(RULES.map(({ type }) => type)).sort()).toEqual(CHANGE_TYPES.toSorted());
});

test.each(RULES)(
  '$type with $fields needs $requirement',
  async ({ type, requirement, fields, refusalCode }) => {
    const outcomes = await collectOutcomes(() => prepareInputs(type, fields));

    expect(outcomes).toEqual(getExpectedOutcomes(requirement, refusalCode));
  },
);

test.each([
  ['sale', {}, 'voidSale'],
  ['repayment', {}, 'voidSale'],
  ['buyerRecord', WITHOUT_ID_NUMBER, 'voidSale'],
  ['buyerRecord', {}, 'owner'],
])('correcting a %s with %j needs %s', async (name, fields, requirement) => {
  const outcomes = await collectOutcomes(() => {
    const originals = DOCUMENT_BUILDERS[name](shop, fields);
    const corrections = DOCUMENT_BUILDERS[name](shop, fields);
    corrections.at(-1).data.replaces = originals.at(-1).data.id;
    return [...originals, ...corrections];
  });

  expect(outcomes).toEqual(getExpectedOutcomes(requirement, 'permission_denied'));
});

test('a removed member may make no change', async () => {
  const staff = await server.createStaff(
    members.owner,
    Object.fromEntries(PERMISSIONS.map((name) => [name, true])),
  );
  await members.owner.saveInputs({ type: 'member.remove', data: { userId: staff.userId } });
  const inputLists = await Promise.all(CHANGE_TYPES.map((type) => prepareInputs(type)));
  const results = await staff.pushInputs(...inputLists.map((inputs) => inputs.at(-1)));

  expect(uniq(results.map(({ code }) => code))).toEqual(['member_removed']);
});
