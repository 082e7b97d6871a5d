import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { formatStock } from '@/i18n/formats';
import { Icon, Row, Text } from '@/ui';
import { ExpiredBatchNotice } from '../../expiry/ExpiredBatchNotice';
import { useBillEditor } from './bill-editor';

/** Warns when the bill's lines of `product` sell short or draw on an expired batch. */
export function StockWarnings({ product }: { product: Product }) {
  const { t } = useLingui();
  const { bill, replaced, getShortQty, updateBill } = useBillEditor();
  const lines = bill.lines.filter((line) => line.productId === product.id);
  const shortQty = getShortQty(product);
  const shortfall = formatStock(shortQty, product);

  function pickBatch(batchId: string | undefined): void {
    updateBill((current) => ({
      ...current,
      lines: current.lines.map((line) =>
        line.productId === product.id ? { ...line, batchId } : line,
      ),
    }));
  }

  return (
    <>
      {shortQty > 0 && (
        <Row gap="xs">
          <Icon name="alert-outline" tone="debt" size={18} />
          <Text
            variant="detail"
            tone="debt"
          >{t`Stock is short by ${shortfall}. You can still sell.`}</Text>
        </Row>
      )}
      {/* A correction draws on the batches as they stood at the time of the sale. */}
      {!replaced && (
        <ExpiredBatchNotice
          product={product}
          qty={sumBy(lines, (line) => line.qty)}
          batchId={lines[0]?.batchId}
          onPickBatch={pickBatch}
        />
      )}
    </>
  );
}
