import type { ChangeType, ProductKind, Visible } from '@books/ledger';
import type { LedgerSide } from '@books/replica/queries/legal-ledgers';
import { t } from '@lingui/core/macro';
import { hasLedgerDetails, isPesticide } from './ledger-kinds';

/** The products and suppliers that a ledger's rows name. */
export interface LedgerRecords {
  products: Visible<'products'>[];
  suppliers: Visible<'suppliers'>[];
}

export interface IncompleteRecord {
  name: string;
  hint: string;
  /** The form that completes the record, and the change that it saves. */
  href: string;
  changeType: ChangeType;
}

/** Lists the records that lack a field which the law demands in the ledger of `kind` and `side`. */
export function listIncompleteRecords(
  { products, suppliers }: LedgerRecords,
  kind: ProductKind,
  side: LedgerSide,
): IncompleteRecord[] {
  const productHint =
    kind === 'seed'
      ? t`Needs manufacturer, origin and quality`
      : t`Needs spec, registration number, manufacturer and their contact`;
  return [
    ...products
      .filter((product) => !hasLedgerDetails(product, side))
      .map(({ id, name }) => ({
        name,
        hint: productHint,
        href: `/products/edit?id=${id}`,
        changeType: 'product.save' as const,
      })),
    ...suppliers
      .filter(({ phone, note }) => isPesticide(kind) && !phone && !note)
      .map(({ id, name }) => ({
        name,
        hint: t`Needs a phone number`,
        href: `/suppliers/edit?id=${id}`,
        changeType: 'supplier.save' as const,
      })),
  ];
}
