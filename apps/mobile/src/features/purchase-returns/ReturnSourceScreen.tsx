import { listReturnSources } from '@books/replica/queries/purchases';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecord, useShopQuery } from '@/shop';
import { Button, Chip, ChipScroller, EmptyState, RecordList, Screen, usePageLimit } from '@/ui';
import { ProductSearchSheet } from '../products/ProductSearchSheet';
import { SupplierDocumentRow } from '../suppliers/SupplierDocumentRow';
import { SupplierPicker } from '../suppliers/SupplierPicker';

type Filter = { supplierId?: string; productId?: string };

/** The first step of a return that starts from a supplier or a product: which purchase was it? */
export function ReturnSourceScreen() {
  const { t } = useLingui();
  const [filter, setFilter] = useState<Filter>(useLocalSearchParams<Filter>());
  const [pickedField, setPickedField] = useState<keyof Filter>();
  const { limit, onEndReached } = usePageLimit();
  const supplier = useRecord('suppliers', filter.supplierId)?.value;
  const product = useRecord('products', filter.productId)?.value;
  const closePicker = () => setPickedField(undefined);

  function updateFilter(update: Filter) {
    setFilter({ ...filter, ...update });
    closePicker();
  }

  const renderChip = (field: keyof Filter, label: string) => (
    <Chip
      label={label}
      isSelected={Boolean(filter[field])}
      onPress={() => (filter[field] ? updateFilter({ [field]: undefined }) : setPickedField(field))}
    />
  );
  return (
    <Screen
      isList
      title={t`Which purchase?`}
      toolbar={
        <ChipScroller>
          {renderChip('supplierId', supplier?.name ?? t`By supplier`)}
          {renderChip('productId', product?.name ?? t`By product`)}
        </ChipScroller>
      }
      footer={
        <Button
          variant="secondary"
          label={t`Return without a purchase`}
          onPress={() => router.replace({ pathname: '/purchase-returns/new', params: filter })}
        />
      }
    >
      <RecordList
        items={useShopQuery(listReturnSources, filter, limit)}
        getKey={({ document }) => document.id}
        renderItem={(view) => (
          <SupplierDocumentRow
            view={view}
            onPress={() => router.replace(`/purchase-returns/new?purchaseId=${view.document.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="truck-outline"
            title={t`No purchase found`}
            message={t`Goods from before the app can go back too. Tap the button below and type their price.`}
          />
        }
        onEndReached={onEndReached}
      />
      {pickedField === 'supplierId' && (
        <SupplierPicker
          onPick={(supplierId) => updateFilter({ supplierId })}
          onClose={closePicker}
        />
      )}
      {pickedField === 'productId' && (
        <ProductSearchSheet
          onPick={({ id }) => updateFilter({ productId: id })}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
