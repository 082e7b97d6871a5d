import { LIMITS, parseDecimal } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { findLastPackCost } from '@books/replica/queries/purchases';
import { useLingui } from '@lingui/react/macro';
import { useFieldArray } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useShop, useVisibility } from '@/shop';
import { Card, EmptyState, Notice, Row } from '@/ui';
import { ProductPickerButton } from '../products/ProductPickerButton';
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
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const isFull = fields.length >= LIMITS.linesPerDocument;

  /** Always adds a line, because one delivery can hold two lots or free packs of a product. */
  async function addLine(product: Product, packs?: number) {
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
  const buttons = (
    <Row gap="sm">
      <ProductPickerButton fill isDisabled={isFull} onPick={addLine} />
      <ScanButton onScan={handleScan} />
    </Row>
  );
  return (
    <>
      {fields.map(({ id }, index) => (
        <PurchaseLineCard key={id} control={form.control} index={index} onRemove={remove} />
      ))}
      <Notice
        tone="muted"
        message={isFull && t`This purchase is full. Put the rest on another one.`}
      />
      {fields.length > 0 ? (
        buttons
      ) : (
        <Card gap="none" style={{ paddingTop: 0 }}>
          <EmptyState
            icon="truck-outline"
            title={t`What came in?`}
            message={t`Choose or scan each product on the delivery note.`}
          />
          {buttons}
        </Card>
      )}
      {scanSheet}
    </>
  );
}
