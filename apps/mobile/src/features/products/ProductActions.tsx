import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useArchiving } from '@/forms';
import { formatStock } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Button, goBack, ListRow, Notice, Row, RowCard } from '@/ui';

export function StockButtons({ product }: { product: Product }) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  return (
    <Row>
      {canMakeChange('adjustment.post') && (
        <Button
          fill
          variant="secondary"
          label={t`Loss or count`}
          onPress={() => router.push(`/adjustments/new?productId=${product.id}`)}
        />
      )}
      {canMakeChange('purchase.post') && (
        <Button
          fill
          label={t`Buy more`}
          onPress={() => router.push(`/purchases/new?productId=${product.id}`)}
        />
      )}
    </Row>
  );
}

export function ArchivedNotice({ product }: { product: Product }) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const { restoreRecord, error } = useArchiving('product', product.id);
  return (
    <Notice tone="muted" message={t`This product is archived, so lists and bills do not offer it.`}>
      <Notice message={error} />
      {canMakeChange('product.save') && (
        <Button variant="plain" label={t`Restore product`} onPress={restoreRecord} />
      )}
    </Notice>
  );
}

export function ProductActions({ product }: { product: Product }) {
  const { t } = useLingui();
  const { removeRecord, error } = useArchiving('product', product.id);
  const { id, name, hasDocuments } = product;
  const canReturn = useShop().canMakeChange('purchaseReturn.post');
  const stock = formatStock(product.stock, product);
  const archiving = {
    title: t`Archive ${name}?`,
    message:
      product.stock > 0
        ? t`There is still ${stock} in stock. Its history is kept, and you can restore it.`
        : t`Its history is kept, and you can restore it.`,
    confirmLabel: t`Archive product`,
  };
  const deletion = {
    title: t`Delete ${name}?`,
    message: t`It has never been bought or sold. This cannot be undone.`,
    confirmLabel: t`Delete product`,
  };
  const removal = hasDocuments ? archiving : deletion;

  async function removeProduct() {
    if (await removeRecord(removal)) goBack();
  }

  if (product.archived) return null;
  return (
    <>
      <Notice message={error} />
      <RowCard>
        {canReturn && (
          <ListRow
            icon="undo-variant"
            title={t`Return to supplier`}
            onPress={() => router.push(`/purchase-returns/source?productId=${id}`)}
          />
        )}
        {hasDocuments && (
          <ListRow
            icon="swap-horizontal"
            title={t`Fix a wrong pack size`}
            onPress={() => router.push(`/transfers/new?productId=${id}`)}
          />
        )}
        <ListRow
          icon={hasDocuments ? 'archive-outline' : 'delete-outline'}
          tone="danger"
          title={removal.confirmLabel}
          onPress={removeProduct}
        />
      </RowCard>
    </>
  );
}
