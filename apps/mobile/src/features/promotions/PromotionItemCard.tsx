import {
  calculateCostAtRate,
  formatMoney,
  getUnitPrice,
  getUnitSize,
  parseMoney,
} from '@books/ledger';
import type { SaleUnit } from '@books/ledger';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormTextField } from '@/forms';
import { getUnitName } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { Row } from '@/ui';
import { ProductLineCard } from '../products/ProductLineCard';
import type { PromotionInputs, PromotionValues } from './promotion-form';

interface ItemProps {
  control: Control<PromotionInputs, unknown, PromotionValues>;
  index: number;
  product: Product;
}

export function PromotionItemCard({ onRemove, ...item }: ItemProps & { onRemove: () => void }) {
  const { name, spec, looseAllowed } = item.product;
  return (
    <ProductLineCard name={name} details={spec} onRemove={onRemove}>
      <Row align="flex-start">
        <OfferPriceField {...item} unit="pack" />
        {looseAllowed && <OfferPriceField {...item} unit="loose" />}
      </Row>
    </ProductLineCard>
  );
}

function OfferPriceField({ control, index, product, unit }: ItemProps & { unit: SaleUnit }) {
  const { t } = useLingui();
  const { isCostVisible } = useVisibility();
  const name = `items.${index}.${unit}Price` as const;
  const price = parseMoney(useWatch({ control, name }) ?? '');
  const unitName = getUnitName(unit, product);

  function getHint(): string {
    const usualPrice = formatMoney(getUnitPrice(product, unit));
    const unitCost = calculateCostAtRate(product.lastCost, getUnitSize(unit, product.perPack));
    const cost = formatMoney(unitCost);
    if (price && price >= getUnitPrice(product, unit))
      return t`No effect: the usual price is ${usualPrice}`;
    if (price && isCostVisible && price < unitCost) return t`Below the last cost of ${cost}`;
    return t`Usually ${usualPrice}`;
  }

  return (
    <FormTextField
      fill
      control={control}
      name={name}
      kind="money"
      label={t`Offer per ${unitName}`}
      hint={getHint()}
    />
  );
}
