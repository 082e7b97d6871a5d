import type { Product } from '@books/replica/queries/products';
import { getTransfer } from '@books/replica/queries/stock';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecord, useShopQueryResult } from '@/shop';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { PackSizeForm } from './PackSizeForm';
import { TransferForm } from './TransferForm';

export function NewTransferScreen() {
  const { productId, replaces } = useLocalSearchParams<{ productId?: string; replaces?: string }>();
  const sourceResult = useRecord('products', productId);
  const replacedResult = useShopQueryResult(getTransfer, replaces);
  const [target, setTarget] = useState<Product>();
  if (!sourceResult || !replacedResult) return null;

  if (replacedResult.value) {
    const { transfer, ...products } = replacedResult.value;
    return <TransferForm {...products} replaced={transfer} />;
  }
  const source = sourceResult.value;
  if (!source) return <NotFoundScreen />;
  return target ? (
    <TransferForm source={source} target={target} />
  ) : (
    <PackSizeForm source={source} onPickTarget={setTarget} />
  );
}
