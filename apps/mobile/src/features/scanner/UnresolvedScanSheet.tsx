import type { ProductLabel } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useSaveChanges, useShop } from '@/shop';
import { Button, confirmAction, EmptyState, Notice, RowCard, Sheet } from '@/ui';
import { ProductRow } from '../products/ProductRow';
import { ProductSearchSheet } from '../products/ProductSearchSheet';
import { QuickAddProductSheet } from '../products/QuickAddProductSheet';

/** A scan that matched no product, several, or only archived ones. */
export interface UnresolvedScan {
  label: ProductLabel;
  matches: Product[];
}

interface UnresolvedScanProps extends UnresolvedScan {
  onResolved: (product: Product) => void;
  onClose: () => void;
}

export function UnresolvedScanSheet(props: UnresolvedScanProps) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  if (props.matches.length > 0) return <MatchesSheet {...props} />;
  if (canMakeChange('product.save')) return <UnknownCodeSheet {...props} />;
  return (
    <Sheet title={t`Scan`} onClose={props.onClose}>
      <EmptyState
        icon="barcode-off"
        title={t`No product has this code yet`}
        message={t`Search by name, or ask the owner to add the code.`}
      />
    </Sheet>
  );
}

function MatchesSheet({ matches, onResolved, onClose }: UnresolvedScanProps) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Products with this code`} onClose={onClose}>
      <RowCard>
        {matches.map((product) => (
          <ProductRow key={product.id} product={product} onPress={() => onResolved(product)} />
        ))}
      </RowCard>
    </Sheet>
  );
}

function UnknownCodeSheet({ label, onResolved, onClose }: UnresolvedScanProps) {
  const { t } = useLingui();
  const { saveChanges, error } = useSaveChanges();
  const [isLinking, setIsLinking] = useState(false);

  async function linkProduct(product: Product) {
    const field = label.traceKey ? 'traceKey' : 'barcode';
    const { id, name } = product;
    const isConfirmed =
      !product[field] ||
      (await confirmAction({
        title: t`Replace its code?`,
        message: t`${name} has another code, which will no longer find it.`,
        confirmLabel: t`Replace`,
      }));
    if (!isConfirmed) return;
    const edits = { [field]: label[field] };
    const isSaved = await saveChanges([{ type: 'product.save', data: { id, ...edits } }]);
    setIsLinking(false);
    if (isSaved) onResolved({ ...product, ...edits });
  }

  return (
    <QuickAddProductSheet label={label} onAdded={onResolved} onClose={onClose}>
      <Notice tone="muted" message={t`No product has this code yet`}>
        <Button
          variant="plain"
          icon="link-variant"
          label={t`Link it to an existing product`}
          onPress={() => setIsLinking(true)}
        />
      </Notice>
      <Notice message={error} />
      {isLinking && <ProductSearchSheet onPick={linkProduct} onClose={() => setIsLinking(false)} />}
    </QuickAddProductSheet>
  );
}
