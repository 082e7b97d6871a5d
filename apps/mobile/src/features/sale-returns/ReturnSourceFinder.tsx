import { getCustomer } from '@books/replica/queries/customers';
import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useShopQuery } from '@/shop';
import { Button, Chip, ChipScroller, Screen, Text } from '@/ui';
import { CustomerPicker } from '../customers/CustomerPicker';
import { ProductPicker } from '../products/ProductPicker';
import { ReturnForm } from './ReturnForm';
import { SoldLineList } from './SoldLineList';

/** Finds the sale that goods came from by customer and product, or goes on without one. */
export function ReturnSourceFinder({ initialCustomerId }: { initialCustomerId?: string }) {
  const { t } = useLingui();
  const [customerId, setCustomerId] = useState(initialCustomerId);
  const [product, setProduct] = useState<Product>();
  const [picker, setPicker] = useState<'customer' | 'product'>();
  const [hasNoSource, setHasNoSource] = useState(false);
  const customer = useShopQuery(getCustomer, customerId);
  if (hasNoSource) return <ReturnForm customer={customer} product={product} />;

  const closePicker = () => setPicker(undefined);

  function pickCustomer(id: string): void {
    setCustomerId(id);
    closePicker();
  }

  function pickProduct(picked: Product): void {
    setProduct(picked);
    closePicker();
  }

  const toolbar = (
    <>
      <Text tone="muted">{t`Which sale did the goods come from?`}</Text>
      <ChipScroller>
        <FilterChip
          prompt={t({ message: 'Customer', context: 'choose' })}
          value={customer?.name}
          onOpen={() => setPicker('customer')}
          onClear={() => setCustomerId(undefined)}
        />
        <FilterChip
          prompt={t({ message: 'Product', context: 'choose' })}
          value={product?.name}
          onOpen={() => setPicker('product')}
          onClear={() => setProduct(undefined)}
        />
      </ChipScroller>
    </>
  );
  const footer = (
    <Button
      variant="secondary"
      label={t`Return without a sale`}
      onPress={() => setHasNoSource(true)}
    />
  );
  return (
    <Screen isList title={t`Customer return`} toolbar={toolbar} footer={footer}>
      <SoldLineList customerId={customerId} productId={product?.id} />
      {picker === 'customer' && <CustomerPicker onPick={pickCustomer} onClose={closePicker} />}
      {picker === 'product' && <ProductPicker onPick={pickProduct} onClose={closePicker} />}
    </Screen>
  );
}

interface FilterChipProps {
  prompt: string;
  value: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

function FilterChip({ prompt, value, onOpen, onClear }: FilterChipProps) {
  return value ? (
    <Chip isSelected label={`${value} ×`} onPress={onClear} />
  ) : (
    <Chip label={prompt} onPress={onOpen} />
  );
}
