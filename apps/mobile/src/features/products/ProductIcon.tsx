import type { ProductKind } from '@books/ledger';
import { Monogram } from '@/ui';
import type { IconName } from '@/ui';

const KIND_ICONS: Record<ProductKind, IconName> = {
  other: 'package-variant-closed',
  fertiliser: 'sack-outline',
  pesticide: 'bottle-tonic-outline',
  restrictedPesticide: 'bottle-tonic-skull-outline',
  seed: 'sprout-outline',
  film: 'layers-outline',
};

export function ProductIcon({ kind }: { kind: ProductKind }) {
  return (
    <Monogram icon={KIND_ICONS[kind]} tone={kind === 'restrictedPesticide' ? 'debt' : 'accent'} />
  );
}
