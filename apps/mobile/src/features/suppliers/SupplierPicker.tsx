import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Button, SearchField, Sheet } from '@/ui';
import { QuickAddSupplierSheet } from './QuickAddSupplierSheet';
import { SupplierList } from './SupplierList';

interface SupplierPickerProps {
  onPick: (supplierId: string) => void;
  onClose: () => void;
}

export function SupplierPicker({ onPick, onClose }: SupplierPickerProps) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Sheet
      isList
      title={t`Choose a supplier`}
      onClose={onClose}
      toolbar={
        <SearchField label={t`Name, initials or phone`} value={search} onChangeText={setSearch} />
      }
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t`Add supplier`}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <SupplierList search={search} onPick={({ id }) => onPick(id)} />
      {isAdding && (
        <QuickAddSupplierSheet
          defaultName={search.trim()}
          onAdded={onPick}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
