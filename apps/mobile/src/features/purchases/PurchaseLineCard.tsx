import { findPackGrams, formatMoney, formatMoneyInput, parseMoney } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { memo, useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { Chip, Notice, Row, SPACE, Text } from '@/ui';
import { ProductLineCard } from '../products/ProductLineCard';
import { describeLot } from '../stock/describe-lot';
import { LotSheet } from './LotSheet';
import { calculateLineAmount } from './purchase-form';
import type { LineInputs, PurchaseControl } from './purchase-form';
import { TonnePriceSheet } from './TonnePriceSheet';

interface PurchaseLineCardProps {
  control: PurchaseControl;
  index: number;
  onRemove: (index: number) => void;
}

/** Memoized, so that typing in one line of a long purchase does not render the others. */
export const PurchaseLineCard = memo(function PurchaseLineCard({
  control,
  index,
  onRemove,
}: PurchaseLineCardProps) {
  const [openSheet, setOpenSheet] = useState<'lot' | 'tonnePrice'>();
  const name = `lines.${index}` as const;
  const line = useWatch({ control, name });
  const errors = useFormState({ control, name }).errors.lines?.[index];
  const packCostField = useController({ control, name: `${name}.packCost` }).field;
  const { product } = line;
  const lotDetails = describeLot(line);
  const isSoldByWeight = product.kind === 'fertiliser' || findPackGrams(product) !== undefined;
  const closeSheet = () => setOpenSheet(undefined);

  function applyPackCost(packCost: number) {
    packCostField.onChange(formatMoneyInput(packCost));
    closeSheet();
  }

  return (
    <ProductLineCard
      name={product.name}
      details={product.spec}
      amount={calculateLineAmount(line)}
      onRemove={() => onRemove(index)}
    >
      <Row align="flex-start">
        <FormTextField
          fill
          control={control}
          name={`${name}.packs`}
          kind="integer"
          label={t`Quantity`}
          suffix={product.packUnit}
        />
        <FormTextField
          fill
          control={control}
          name={`${name}.packCost`}
          kind="money"
          label={t`Cost per pack`}
          suffix={`/${product.packUnit}`}
          hint={getCostHint(line)}
        />
      </Row>
      {lotDetails ? (
        <Text variant="detail" tone="muted">
          {lotDetails}
        </Text>
      ) : null}
      <Notice message={(errors?.lot ?? errors?.expiresOn)?.message} />
      <Row gap="none" wrap style={{ columnGap: SPACE.sm, marginVertical: -SPACE.xs }}>
        <Chip label={t`Lot and expiry`} onPress={() => setOpenSheet('lot')} />
        {isSoldByWeight && (
          <Chip label={t`By the tonne`} onPress={() => setOpenSheet('tonnePrice')} />
        )}
      </Row>
      {openSheet === 'lot' && (
        <LotSheet control={control} index={index} product={product} onClose={closeSheet} />
      )}
      {openSheet === 'tonnePrice' && (
        <TonnePriceSheet product={product} onApply={applyPackCost} onClose={closeSheet} />
      )}
    </ProductLineCard>
  );
});

function getCostHint({ packCost, lastPackCost }: LineInputs): string | undefined {
  const typedCost = parseMoney(packCost);
  if (typedCost === 0) return t`Free goods`;
  if (lastPackCost === undefined) return undefined;
  const amount = formatMoney(lastPackCost);
  return typedCost === lastPackCost ? t`Same as last time` : t`Last cost ${amount}`;
}
