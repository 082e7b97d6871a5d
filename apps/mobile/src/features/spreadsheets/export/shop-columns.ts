import type { DocumentHeader, Tender, Visible } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { getTenderName } from '@/features/documents/tenders';
import { formatDateTime } from '@/i18n/formats';
import { getStockUnit } from '../stock-unit';
import { createColumn } from '../worksheet';
import type { SheetColumn } from '../worksheet';

/** The records that documents refer to, by id. */
export interface ShopCatalog {
  shop: Visible<'shops'>;
  members: Record<string, Visible<'members'>>;
  products: Record<string, Visible<'products'>>;
  customers: Record<string, Visible<'customers'>>;
  suppliers: Record<string, Visible<'suppliers'>>;
}

export type SharedColumns = ReturnType<typeof createSharedColumns>;

/** The groups of columns that several sheets of the shop's workbook have. */
export function createSharedColumns({
  shop,
  members,
  products,
  customers,
  suppliers,
}: ShopCatalog) {
  const leading: SheetColumn<Pick<DocumentHeader, 'at' | 'status'>>[] = [
    createColumn(t`Time`, 'dateTime', ({ at }) => formatDateTime(at, shop)),
    createColumn(t`Status`, 'text', ({ status }) => (status === 'void' ? t`Voided` : t`Valid`)),
  ];
  const trailing: SheetColumn<DocumentHeader>[] = [
    createColumn(t`Recorded by`, 'text', ({ createdBy }) => members[createdBy]?.name),
    createColumn(t`Note`, 'text', ({ note }) => note),
    createColumn(t`Document ID`, 'text', ({ id }) => id),
  ];
  const customer: SheetColumn<{ customerId?: string }>[] = [
    createColumn(
      t`Customer`,
      'text',
      ({ customerId = '' }) => customers[customerId]?.name ?? t`Walk-in`,
    ),
    createColumn(t`Village`, 'text', ({ customerId = '' }) => customers[customerId]?.village),
  ];
  const product: SheetColumn<{ productId: string }>[] = [
    createColumn(t`Product`, 'text', ({ productId }) => products[productId]?.name),
    createColumn(t`Spec`, 'text', ({ productId }) => products[productId]?.spec),
  ];
  const supplier: SheetColumn<{ supplierId?: string }> = createColumn(
    t`Supplier`,
    'text',
    ({ supplierId = '' }) => suppliers[supplierId]?.name,
  );
  const receipt: SheetColumn<DocumentHeader> = createColumn(
    t`Receipt no.`,
    'text',
    (document) => document.receiptNumber,
  );
  const tender: SheetColumn<Partial<Tender>> = createColumn(
    t`Payment method`,
    'text',
    (payment) => payment.method && getTenderName(payment),
  );
  const stockUnit: SheetColumn<{ productId: string }> = createColumn(
    t`Unit`,
    'text',
    ({ productId }) => getStockUnit(products[productId]),
  );
  const lot: SheetColumn<Pick<Visible<'batches'>, 'lot' | 'producedOn' | 'expiresOn'>>[] = [
    createColumn(t`Lot`, 'text', (line) => line.lot),
    createColumn(t`Production date`, 'date', (line) => line.producedOn),
    createColumn(t`Expiry date`, 'date', (line) => line.expiresOn),
  ];
  return { leading, trailing, customer, product, supplier, receipt, tender, stockUnit, lot };
}
