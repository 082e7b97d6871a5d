import { useLocalSearchParams } from 'expo-router';
import { useRecord, useShop } from '@/shop';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { NoPermissionScreen } from '../navigation/require-permission';
import { SaleCorrection } from './bill/SaleCorrection';
import { Till } from './bill/Till';

export function NewSaleScreen() {
  const { replaces, customerId } = useLocalSearchParams<{
    replaces?: string;
    customerId?: string;
  }>();
  const canCorrect = useShop().canMakeChange('sale.void');
  const replaced = useRecord('sales', replaces);
  if (!replaces) return <Till customerId={customerId} />;
  if (!canCorrect) return <NoPermissionScreen />;
  if (!replaced) return null;
  return replaced.value ? <SaleCorrection sale={replaced.value} /> : <NotFoundScreen />;
}
