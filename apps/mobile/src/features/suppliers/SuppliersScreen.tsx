import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Button, Screen } from '@/ui';
import { SupplierList } from './SupplierList';

export function SuppliersScreen() {
  const { t } = useLingui();
  return (
    <Screen
      isList
      title={t`Suppliers`}
      footer={
        <Button
          icon="plus"
          label={t`Add supplier`}
          onPress={() => router.push('/suppliers/edit')}
        />
      }
    >
      <SupplierList onPick={({ id }) => router.push(`/suppliers/edit?id=${id}`)} />
    </Screen>
  );
}
