import type { Receipt } from '@books/replica/queries/receipts';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button } from '@/ui';

export function ReceiptButton({ collection, id }: Pick<Receipt['document'], 'collection' | 'id'>) {
  const { t } = useLingui();
  return (
    <Button
      fill
      icon="printer-outline"
      label={t`Receipt`}
      onPress={() => router.push(`/receipts/${collection}/${id}`)}
    />
  );
}
