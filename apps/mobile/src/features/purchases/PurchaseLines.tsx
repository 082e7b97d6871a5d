import { LIMITS, parseDecimal } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { findLastPackCost } from '@books/replica/queries/purchases';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useShop, useVisibility } from '@/shop';
import { Button, Notice, Row } from '@/ui';
import { ProductPicker } from '../products/ProductPicker';
import { ScanButton } from '../scanner/ScanButton';
import { useProductScan } from '../scanner/use-product-scan';
import { createLineInputs } from './purchase-form';
import type { PurchaseInputs, PurchaseValues } from './purchase-form';
import { PurchaseLineCard } from './PurchaseLineCard';

export function PurchaseLines({
  form,
}: {
  form: UseFormReturn<PurchaseInputs, unknown, PurchaseValues>;
}) {
  const { t } = useLingui();
  const { database } = useShop().replica;
  const { isCostVisible } = useVisibility();
  const [isPicking, setIsPicking] = useState(false);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const isFull = fields.length >= LIMITS.linesPerDocument;

  /** Always adds a line, because one delivery can hold two lots or free packs of a product. */
  async function addLine(product: Product, packs?: number) {
    setIsPicking(false);
    if (isFull) return;
    const lastPackCost = isCostVisible ? await findLastPackCost(database, product.id) : undefined;
    append(createLineInputs(product, { packs }, lastPackCost), {
      shouldFocus: packs === undefined,
      focusName: `lines.${fields.length}.packs`,
    });
  }

  async function countScannedPack(product: Product) {
    const index = form
      .getValues('lines')
      .map((line) => line.product.id)
      .lastIndexOf(product.id);
    if (index < 0) return addLine(product, 1);
    const name = `lines.${index}.packs` as const;
    const packs = (parseDecimal(form.getValues(name), 0) ?? 0) + 1;
    form.setValue(name, String(packs), { shouldDirty: true, shouldValidate: true });
  }

  const { handleScan, scanSheet } = useProductScan(countScannedPack);
  return (
    <>
      {fields.map(({ id }, index) => (
        <PurchaseLineCard key={id} control={form.control} index={index} onRemove={remove} />
      ))}
      <Notice
        tone="muted"
        message={isFull && t`This purchase is full. Put the rest on another one.`}
      />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon="plus"
          label={t`Choose a product`}
          isDisabled={isFull}
          onPress={() => setIsPicking(true)}
        />
        <ScanButton onScan={handleScan} />
      </Row>
      {scanSheet}
      {isPicking && (
        <ProductPicker
          onPick={(product) => void addLine(product)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
