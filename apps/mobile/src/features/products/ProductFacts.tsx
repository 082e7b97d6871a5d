import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { formatStock } from '@/i18n/formats';
import { Card, DetailRow, Section } from '@/ui';
import { formatPackSize } from '../stock/stock-formats';
import { getKindName, listKindDetails } from './product-kinds';

export function ProductFacts({ product }: { product: Product }) {
  const { t } = useLingui();
  const facts = [
    { label: t`Spec`, value: product.spec },
    { label: t`Category`, value: product.category },
    { label: t`Units per pack`, value: product.perPack > 1 && formatPackSize(product) },
    { label: t`Barcode`, value: product.barcode },
    {
      label: t`Low-stock level`,
      value: product.lowStock > 0 && formatStock(product.lowStock, product),
    },
    {
      label: t`Legal class`,
      value: product.kind !== 'other' && getKindName(product.kind),
    },
    ...listKindDetails(product.kind).map(({ name, label }) => ({ label, value: product[name] })),
  ].filter((fact) => fact.value);
  if (facts.length === 0) return null;
  return (
    <Section title={t`About this product`}>
      <Card>
        {facts.map(({ label, value }) => (
          <DetailRow key={label} label={label}>
            {String(value)}
          </DetailRow>
        ))}
      </Card>
    </Section>
  );
}
