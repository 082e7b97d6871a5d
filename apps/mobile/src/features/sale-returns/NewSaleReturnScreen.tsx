import { getSaleReturnView } from '@books/replica/queries/sale-returns';
import { getSaleView } from '@books/replica/queries/sales';
import { useLocalSearchParams } from 'expo-router';
import { useShopQueryResult } from '@/shop';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { ReturnForm } from './ReturnForm';
import { ReturnSourceFinder } from './ReturnSourceFinder';

export function NewSaleReturnScreen() {
  const { replaces, saleId, customerId } = useLocalSearchParams<{
    replaces?: string;
    saleId?: string;
    customerId?: string;
  }>();
  if (replaces) return <ReturnCorrection returnId={replaces} />;
  if (saleId) return <ReturnFromSale saleId={saleId} />;
  return <ReturnSourceFinder initialCustomerId={customerId} />;
}

function ReturnFromSale({ saleId }: { saleId: string }) {
  const result = useShopQueryResult(getSaleView, saleId);
  if (!result?.value) return result && <NotFoundScreen />;
  return <ReturnForm customer={result.value.customer} source={result.value} />;
}

function ReturnCorrection({ returnId }: { returnId: string }) {
  const result = useShopQueryResult(getSaleReturnView, returnId);
  if (!result?.value) return result && <NotFoundScreen />;
  const { saleReturn, customer, source } = result.value;
  return (
    <ReturnForm
      customer={customer}
      source={source && { ...source, returns: source.returns.filter(({ id }) => id !== returnId) }}
      replaced={saleReturn}
    />
  );
}
