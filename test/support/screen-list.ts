import { DOCUMENT_COLLECTIONS } from '@books/ledger';
import { kebabCase, maxBy } from 'es-toolkit';
import { buildInput } from './change-builders.ts';
import { createDemoShop } from './demo-shop.ts';

const findProduct = (books, name) => books.products.find((product) => product.name === name);

/** Creates a demo shop that has a document of every type. Adds `books`, as the owner sees them. */
export async function createCompleteShop(server, options) {
  const shop = await createDemoShop(server, options);
  const books = await shop.owner.pullBooks();
  await shop.owner.saveInputs(
    buildInput('transfer.post', {
      sourceProductId: findProduct(books, '尿素').id,
      targetProductId: findProduct(books, '磷酸二铵').id,
      sourceQty: 5000,
      targetQty: 5000,
    }),
  );
  return { ...shop, books: await shop.owner.pullBooks() };
}

/** Returns the record ids that stand for the `:name` placeholders of a screen's path. */
function pickIds(books) {
  const pickDocument = (collection) =>
    maxBy(
      books[collection].filter(
        ({ status, returnIds }) => status === 'posted' && !returnIds?.length,
      ),
      (document) => document.total ?? document.amount ?? document.lines?.length ?? 0,
    );
  const ledgerDocuments = [
    ...books.sales.filter((sale) => sale.paid < sale.total),
    ...books.repayments,
  ];
  const countLedgerDocuments = ({ id }) =>
    ledgerDocuments.filter(({ customerId }) => customerId === id).length;
  const product = findProduct(books, '复合肥 15-15-15');
  return {
    ...Object.fromEntries(
      Object.keys(DOCUMENT_COLLECTIONS).map((name) => [name, pickDocument(name).id]),
    ),
    product: product.id,
    batch: books.batches.find((batch) => batch.lot && batch.qtyLeft < batch.qtyIn).id,
    customer: maxBy(
      books.customers.filter(({ balance }) => balance > 0),
      countLedgerDocuments,
    ).id,
    supplier: maxBy(books.suppliers, (supplier) => supplier.balance).id,
    promotion: books.promotions[0].id,
    member: books.members.find((member) => member.role === 'staff').id,
  };
}

export function resolvePath(path, books) {
  return path.replace(/:(\w+)/g, (_placeholder, name) => pickIds(books)[name]);
}

const DOCUMENT_PATHS = Object.keys(DOCUMENT_COLLECTIONS).flatMap((collection) => [
  `/${kebabCase(collection)}/:${collection}`,
  `/${kebabCase(collection)}/new?replaces=:${collection}`,
]);

const PATHS = [
  '/',
  '/products',
  '/customers',
  '/sales',
  '/more',
  '/sales/new',
  '/receipts/sales/:sales',
  '/receipts/repayments/:repayments',
  '/receipts/saleReturns/:saleReturns',
  '/sale-returns/new',
  '/sale-returns/new?saleId=:sales',
  '/customers/:customer',
  '/customers/edit',
  '/repayments/new?customerId=:customer',
  '/customer-adjustments/new?customerId=:customer&kind=writeOff',
  '/customer-merges/new?customerId=:customer',
  '/collections',
  '/statements?customerId=:customer',
  '/ious?customerId=:customer',
  '/village-slips',
  '/products/:product',
  '/products/edit',
  '/products/movements?id=:product',
  '/products/edit?id=:product',
  '/promotions',
  '/promotions/edit?id=:promotion',
  '/expiry',
  '/stock-take',
  '/adjustments',
  '/adjustments/new?productId=:product',
  '/transfers/new?productId=:product',
  '/purchases',
  '/purchases/new?supplierId=:supplier',
  '/purchase-returns/source',
  '/purchase-returns/new?purchaseId=:purchases',
  '/suppliers',
  '/suppliers/:supplier',
  '/suppliers/edit',
  '/supplier-payments/new?supplierId=:supplier',
  '/supplier-adjustments/new?supplierId=:supplier&kind=rebate',
  '/expenses',
  '/expenses/new',
  '/day-close',
  '/reports',
  '/reports/net-profit',
  '/reports/sales',
  '/reports/sales/product',
  '/reports/comparison',
  '/reports/stock',
  '/reports/documents?report=sales',
  '/activity',
  '/legal-ledgers',
  '/buyer-records',
  '/recall',
  '/recall/:batch',
  '/spreadsheets',
  '/spreadsheets/products',
  '/staff',
  '/staff/:member',
  '/staff/invite',
  '/held-changes',
  '/settings',
  '/settings/account',
  '/settings/shop',
  '/settings/sync',
  ...DOCUMENT_PATHS,
];

const FIRST_PRODUCT = /(库存|Stock) -?\d/;
const VIEW_BILL = /^(本单明细|View bill)/;
const MORE = /^(更多|More)$/;

/** Each sheet, with the buttons that open it in either language. */
const SHEETS = [
  { path: '/sales/new', sheetName: 'customer', buttonNames: [/散客|Walk-in/] },
  {
    path: '/sales/new?customerId=:customer',
    sheetName: 'bill',
    buttonNames: [FIRST_PRODUCT, VIEW_BILL],
    isPhoneOnly: true,
  },
  {
    path: '/sales/new',
    sheetName: 'line',
    buttonNames: [FIRST_PRODUCT, /^(修改|Edit )/],
    needsRecords: true,
  },
  {
    path: '/sales/new',
    sheetName: 'discount',
    buttonNames: [FIRST_PRODUCT, VIEW_BILL, /^(优惠|Discount)$/],
    isPhoneOnly: true,
    needsRecords: true,
  },
  { path: '/customers/:customer', sheetName: 'more', buttonNames: [MORE] },
  {
    path: '/collections',
    sheetName: 'reminder',
    buttonNames: [/^(提醒|Remind )/],
    needsRecords: true,
  },
  {
    path: '/day-close',
    sheetName: 'cash',
    buttonNames: [/^(点现金|Count the cash)$/],
    needsRecords: true,
  },
  { path: '/reports', sheetName: 'period', buttonNames: [/^(时间段|Period)/] },
  { path: '/suppliers/:supplier', sheetName: 'more', buttonNames: [MORE], isOwnerOnly: true },
  {
    path: '/stock-take',
    sheetName: 'count',
    buttonNames: [/账面|In the books/],
    isOwnerOnly: true,
    needsRecords: true,
  },
  {
    path: '/purchases/new',
    sheetName: 'supplier',
    buttonNames: [/选择供应商|Choose a supplier/],
    isOwnerOnly: true,
  },
  {
    path: '/purchases/new?replaces=:purchases',
    sheetName: 'payment',
    buttonNames: [/^(下一步|Next)$/],
    isOwnerOnly: true,
  },
];

/** Every screen of an open shop, and the main sheets. */
export const SHOP_SCREENS = [...PATHS.map((path) => ({ path })), ...SHEETS];
