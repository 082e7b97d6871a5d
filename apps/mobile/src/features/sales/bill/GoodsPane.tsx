import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import type { ComponentRef } from 'react';
import { Keyboard } from 'react-native';
import type { TextInput } from 'react-native';
import { HAS_HARDWARE_KEYBOARD, useShortcut } from '@/platform/shortcuts';
import { useShop } from '@/shop';
import { Button, Column, RecordList, SearchField, SPACE, useIsWide } from '@/ui';
import { NoProducts } from '../../products/NoProducts';
import { QuickAddProductSheet } from '../../products/QuickAddProductSheet';
import { ScanButton } from '../../scanner/ScanButton';
import { useProductScan } from '../../scanner/use-product-scan';
import { useBillEditor } from './bill-editor';
import { GoodsRow } from './GoodsRow';
import { useGoodsSearch } from './use-goods-search';

/** The search field over the goods, often-sold ones first. */
export function GoodsPane() {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const { sheet, trackEdit } = useBillEditor();
  const goods = useGoodsSearch();
  const { handleScan, scanSheet } = useProductScan(goods.addUnlistedProduct, {
    onLookup: trackEdit,
  });
  const searchRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isAddingProduct, setIsAddingProduct] = useState(false);
  const isWide = useIsWide();
  const isKeyboardTill = isWide && HAS_HARDWARE_KEYBOARD;

  useShortcut('down', () => goods.moveHighlight(1));
  useShortcut('up', () => goods.moveHighlight(-1));
  useEffect(() => {
    if (isKeyboardTill && !sheet) searchRef.current?.focus();
  }, [isKeyboardTill, sheet]);

  function addProduct(product: Product): void {
    goods.addListedProduct(product);
    if (isKeyboardTill) searchRef.current?.focus();
    else Keyboard.dismiss();
  }

  function addNewProduct(product: Product): void {
    setIsAddingProduct(false);
    goods.addUnlistedProduct(product);
  }

  const addButton = (
    <Button
      variant="secondary"
      icon="plus"
      label={t`Add product`}
      onPress={() => setIsAddingProduct(true)}
    />
  );
  return (
    <Column gap="sm" fill>
      <Column style={{ paddingHorizontal: SPACE.lg }}>
        <SearchField
          ref={searchRef}
          label={t`Name, initials or barcode`}
          value={goods.text}
          blurOnSubmit={!isKeyboardTill}
          selectTextOnFocus
          accessory={<ScanButton onScan={handleScan} />}
          onChangeText={goods.changeText}
          // A soft keyboard's search key only closes the keyboard.
          onSubmitEditing={HAS_HARDWARE_KEYBOARD ? goods.submitText : undefined}
        />
      </Column>
      <RecordList
        // A new first product resets the scroll position, so that it is seen.
        key={goods.firstProductId}
        items={goods.products}
        isSearching={goods.isSearching}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <GoodsRow
            product={product}
            isHighlighted={HAS_HARDWARE_KEYBOARD && product.id === goods.highlightedId}
            hasWarnings={!isWide}
            onAddPack={() => addProduct(product)}
          />
        )}
        empty={<NoProducts isFiltered={goods.search !== ''} />}
        footer={canMakeChange('product.save') ? addButton : undefined}
        onEndReached={goods.onEndReached}
      />
      {scanSheet}
      {isAddingProduct && (
        <QuickAddProductSheet
          name={goods.search}
          onAdded={addNewProduct}
          onClose={() => setIsAddingProduct(false)}
        />
      )}
    </Column>
  );
}
