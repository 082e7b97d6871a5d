import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { Button } from '@/ui';
import { createLine } from './bill';
import { useBillEditor } from './bill-editor';

/** Starts a line in loose units. Renders nothing for a product that is not sold loose. */
export function LooseButton({ product }: { product: Product }) {
  const { t } = useLingui();
  const { openSheet } = useBillEditor();
  if (!product.looseAllowed) return null;
  const line = createLine(product, 'loose');
  return (
    <Button
      variant="plain"
      label={t`Loose`}
      onPress={() => openSheet({ name: 'line', product, line })}
    />
  );
}
