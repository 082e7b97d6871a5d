import type { Product } from '@books/replica/queries/products';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';
import type { ComponentRef } from 'react';
import { Keyboard } from 'react-native';
import type { TextInput } from 'react-native';
import { HAS_HARDWARE_KEYBOARD } from '@/platform/shortcuts';
import { useShop } from '@/shop';
import { Button, Column, SearchField, SPACE, useIsWide } from '@/ui';
import { QuickAddProductSheet } from '../../products/QuickAddProductSheet';
import { ScanButton } from '../../scanner/ScanButton';
import { useProductScan } from '../../scanner/use-product-scan';
import { useBillEditor } from './bill-editor';
import { GoodsList } from './GoodsList';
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
  const isKeyboardTill = useIsWide() && HAS_HARDWARE_KEYBOARD;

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
      <GoodsList
        goods={goods}
        footer={canMakeChange('product.save') ? addButton : undefined}
        onAddPack={addProduct}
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
