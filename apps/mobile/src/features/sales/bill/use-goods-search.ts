import { getPackSize } from '@books/ledger';
import { listTillProducts } from '@books/replica/queries/bills';
import type { Product } from '@books/replica/queries/products';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useShop, useShopSearch } from '@/shop';
import { usePageLimit } from '@/ui';
import { addLine, createLine, listProductIds } from './bill';
import { useBillEditor } from './bill-editor';
import { parseGoodsEntry } from './goods-entry';

const NO_INDEX = -1;

/** The till's search field, the products that it lists, and the ways to add one to the bill. */
export function useGoodsSearch() {
  const { database } = useShop().replica;
  const { bill, updateBill, trackEdit } = useBillEditor();
  const [text, setText] = useState('');
  const [selectedIndex, setSelectedIndex] = useState<number>();
  // The bill's products move to the top only when the list changes anyway, and never on a tap.
  const [pinnedIds, setPinnedIds] = useState(() => listProductIds(bill));
  const { limit, onEndReached } = usePageLimit();
  const { search, packCount } = parseGoodsEntry(text);
  const filter = { search, limit, pinnedIds: search ? [] : pinnedIds };
  const { items: products, isSearching } = useShopSearch(listTillProducts, filter);
  // A search highlights its first match. Without one, nothing is until an arrow key is pressed.
  const highlightedIndex = selectedIndex ?? (search ? 0 : NO_INDEX);

  function changeText(newText: string): void {
    setText(newText);
    setSelectedIndex(undefined);
    setPinnedIds(listProductIds(bill));
  }

  function addListedProduct(product: Product): void {
    const qty = packCount * getPackSize(product.perPack);
    updateBill((current) => addLine(current, { ...createLine(product), qty }));
  }

  /** Adds a product that may not be on screen, and shows it first. */
  function addAndPinProduct(product: Product): void {
    addListedProduct(product);
    setPinnedIds((ids) => [product.id, ...ids]);
  }

  // A fast typist presses Enter before `products` has loaded, so the search is run again.
  async function addHighlightedProduct(): Promise<void> {
    changeText('');
    const product = (await listTillProducts(database, filter))[highlightedIndex];
    if (product) addAndPinProduct(product);
    else setText((current) => current || text);
  }

  return {
    text,
    search,
    products,
    isSearching,
    highlightedIndex,
    onEndReached,
    changeText,
    addListedProduct,
    addUnlistedProduct(product: Product): void {
      changeText('');
      addAndPinProduct(product);
    },
    submitText: () => highlightedIndex !== NO_INDEX && trackEdit(addHighlightedProduct()),
    moveHighlight: (direction: 1 | -1) =>
      setSelectedIndex(
        clamp(highlightedIndex + direction, 0, Math.max((products?.length ?? 0) - 1, 0)),
      ),
  };
}

export type GoodsSearch = ReturnType<typeof useGoodsSearch>;
