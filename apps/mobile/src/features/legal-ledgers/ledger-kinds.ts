import type { ProductKind, Visible } from '@books/ledger';
import type { LedgerSide } from '@books/replica/queries/legal-ledgers';

export const LEDGER_KINDS = [
  'pesticide',
  'restrictedPesticide',
  'seed',
  'fertiliser',
  'film',
  'other',
] as const satisfies ProductKind[];

/** Restricted pesticides are in the pesticide ledger, and also have their own with buyers' ID numbers. */
export function listProductKinds(kind: ProductKind): ProductKind[] {
  return kind === 'pesticide' ? ['pesticide', 'restrictedPesticide'] : [kind];
}

/** Checks the product's fields that the law demands in the ledger of `side`. */
export function hasLedgerDetails(product: Visible<'products'>, side: LedgerSide): boolean {
  const { kind, spec, manufacturer, manufacturerContact, registrationNumber, origin } = product;
  if (kind === 'seed') return Boolean(manufacturer && origin && product.seedQuality);
  if (!isPesticide(kind)) return true;
  return Boolean(
    spec && manufacturer && (side === 'sales' || (registrationNumber && manufacturerContact)),
  );
}

export function isPesticide(kind: ProductKind): boolean {
  return listProductKinds('pesticide').includes(kind);
}
