import { getPackSize, getShopDate } from '@books/ledger';
import type { ProductKind, Visible } from '@books/ledger';
import type { Buyer } from '@books/replica/queries/buyers';
import type { LegalLedgerRow, LedgerSide } from '@books/replica/queries/legal-ledgers';
import { t } from '@lingui/core/macro';
import { createColumn } from '@/features/spreadsheets/worksheet';
import type { SheetColumn } from '@/features/spreadsheets/worksheet';

interface LedgerColumnOptions {
  side: LedgerSide;
  kind: ProductKind;
  isOwner: boolean;
  utcOffsetMinutes: number;
  getMemberName: (userId: string) => string;
}

interface Goods {
  qty: number;
  product: Visible<'products'>;
}

/** Counts packs where the quantity is whole packs, and loose units otherwise. */
export function listQuantityColumns(): SheetColumn<Goods>[] {
  const isInPacks = ({ qty, product }: Goods) =>
    product.perPack === 1 || qty % getPackSize(product.perPack) === 0;
  return [
    createColumn(t`Quantity`, 'quantity', (row) =>
      isInPacks(row) ? row.qty / row.product.perPack : row.qty,
    ),
    createColumn(t`Unit`, 'text', (row) =>
      isInPacks(row) ? row.product.packUnit : row.product.looseUnit,
    ),
  ];
}

export function listBuyerColumns(): SheetColumn<{ buyer?: Buyer }>[] {
  return [
    createColumn(t`Buyer`, 'text', ({ buyer }) => buyer?.name ?? t`Not recorded`),
    createColumn(t`Buyer's phone`, 'text', ({ buyer }) => buyer?.phone),
    createColumn(t`Village`, 'text', ({ buyer }) => buyer?.customer?.village),
  ];
}

/** The columns of 农药管理条例 articles 26 and 27, and of 种子法 article 36. */
export function listLedgerColumns({
  side,
  kind,
  isOwner,
  utcOffsetMinutes,
  getMemberName,
}: LedgerColumnOptions): (SheetColumn<LegalLedgerRow> | false)[] {
  const tradeName = side === 'sales' ? t`Sold to buyer` : t`Bought in`;
  const returnName = t`Goods returned`;
  return [
    createColumn(t`Date`, 'date', ({ line }) => getShopDate(line.at, utcOffsetMinutes)),
    createColumn(t`Type`, 'text', ({ qty }) => (qty < 0 ? returnName : tradeName)),
    createColumn(t`Product name`, 'text', ({ product }) => product.name),
    createColumn(
      t`Licence or registration no.`,
      'text',
      ({ product }) => product.registrationNumber,
    ),
    createColumn(t`Spec`, 'text', ({ product }) => product.spec),
    ...listQuantityColumns(),
    createColumn(t`Lot`, 'text', ({ lots }) => lots.join(' ')),
    kind === 'seed' && createColumn(t`Origin`, 'text', ({ product }) => product.origin),
    createColumn(t`Manufacturer`, 'text', ({ product }) => product.manufacturer),
    ...(side === 'purchases' ? listSupplyColumns() : listBuyerColumns()),
    ...(side === 'sales' && kind === 'restrictedPesticide' ? listIdentityColumns(isOwner) : []),
    kind === 'seed' && createColumn(t`Seed quality`, 'text', ({ product }) => product.seedQuality),
    createColumn(t`Person responsible`, 'text', ({ createdBy }) => getMemberName(createdBy)),
  ];
}

function listSupplyColumns(): SheetColumn<LegalLedgerRow>[] {
  return [
    createColumn(t`Manufacturer’s contact`, 'text', ({ product }) => product.manufacturerContact),
    createColumn(t`Production date`, 'date', ({ line }) => line.producedOn),
    createColumn(t`Expiry date`, 'date', ({ line }) => line.expiresOn),
    createColumn(t`Supplier`, 'text', ({ supplier }) => supplier?.name),
    createColumn(
      t`Supplier's contact`,
      'text',
      ({ supplier }) => supplier?.phone || supplier?.note,
    ),
  ];
}

function listIdentityColumns(isOwner: boolean): SheetColumn<LegalLedgerRow>[] {
  return [
    createColumn(t`ID number`, 'text', ({ buyer }) =>
      isOwner || !buyer?.hasIdNumber ? buyer?.idNumber : t`On record`,
    ),
    createColumn(t`Crop`, 'text', ({ buyer }) => buyer?.crop),
    createColumn(t`Purpose`, 'text', ({ buyer }) => buyer?.purpose),
  ];
}
