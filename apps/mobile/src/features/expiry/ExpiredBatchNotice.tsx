import { isBatchExpired, listDrawnBatches } from '@books/ledger';
import { listOpenBatches } from '@books/replica/queries/products';
import type { OpenBatch, Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShopQuery, useToday } from '@/shop';
import { Button, Notice, Row, RowCard, Sheet } from '@/ui';
import { BatchRow, useBatchName } from '../stock/BatchRow';
import { useWriteOff } from './use-write-off';

interface ExpiredBatchNoticeProps {
  product: Product;
  qty: number;
  /** The batch that the bill's line takes from first. */
  batchId: string | undefined;
  /** Receives undefined to go back to the oldest batch. */
  onPickBatch: (batchId: string | undefined) => void;
}

/** Warns when selling `qty` would draw on an expired batch, or names the lot chosen instead. */
export function ExpiredBatchNotice({
  product,
  qty,
  batchId,
  onPickBatch,
}: ExpiredBatchNoticeProps) {
  const { t } = useLingui();
  const getBatchName = useBatchName();
  const today = useToday();
  const { writeOffBatch, canWriteOff, error } = useWriteOff();
  const batches = (useShopQuery(listOpenBatches, product.id) ?? []).filter(
    (batch) => batch.productId === product.id && !batch.placeholder,
  );
  const expiredBatch = listDrawnBatches(batches, qty, batchId).find((batch) =>
    isBatchExpired(batch, today),
  );
  const alternatives = batches.filter(
    (batch) => batch.id !== batchId && !isBatchExpired(batch, today),
  );
  const { name } = product;

  if (!expiredBatch) {
    const pickedBatch = batches.find((batch) => batch.id === batchId);
    if (!pickedBatch) return null;
    const batchName = getBatchName(pickedBatch);
    return (
      <Notice tone="muted" message={t`${name} comes from the batch that you chose (${batchName})`}>
        <Button
          variant="plain"
          label={t`Take the oldest instead`}
          onPress={() => onPickBatch(undefined)}
        />
      </Notice>
    );
  }

  const { expiresOn } = expiredBatch;
  return (
    <Notice tone="debt" message={t`${name} would come from a batch that expired on ${expiresOn}.`}>
      <Notice message={error} />
      <Row gap="sm" wrap>
        {alternatives.length > 0 && (
          <BatchPickerButton batches={alternatives} product={product} onPick={onPickBatch} />
        )}
        {canWriteOff && (
          <Button
            fill
            variant="plain"
            label={t`Write off the batch`}
            onPress={() => writeOffBatch(product, expiredBatch)}
          />
        )}
      </Row>
    </Notice>
  );
}

interface BatchPickerButtonProps {
  batches: OpenBatch[];
  product: Product;
  onPick: (batchId: string) => void;
}

function BatchPickerButton({ batches, product, onPick }: BatchPickerButtonProps) {
  const { t } = useLingui();
  const [isPicking, setIsPicking] = useState(false);

  function pickBatch({ id }: OpenBatch) {
    setIsPicking(false);
    onPick(id);
  }

  return (
    <>
      <Button fill variant="plain" label={t`Take another lot`} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <Sheet title={t`Take another lot`} onClose={() => setIsPicking(false)}>
          <RowCard>
            {batches.map((batch) => (
              <BatchRow
                key={batch.id}
                batch={batch}
                product={product}
                onPress={() => pickBatch(batch)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
