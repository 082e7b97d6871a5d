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

/** The till's search field, the products that it lists, and the ways to add one to the bill. */
export function useGoodsSearch() {
  const { database } = useShop().replica;
  const { bill, updateBill, trackEdit } = useBillEditor();
  const [text, setText] = useState('');
  const [highlightedIndex, setHighlightedIndex] = useState(0);
  // The bill's products move to the top only when the list changes anyway, and never on a tap.
  const [pinnedIds, setPinnedIds] = useState(() => listProductIds(bill));
  const { limit, onEndReached } = usePageLimit();
  const { search, packCount } = parseGoodsEntry(text);
  const filter = { search, limit, pinnedIds: search ? [] : pinnedIds };
  const { items: products, isSearching } = useShopSearch(listTillProducts, filter);

  function changeText(newText: string): void {
    setText(newText);
    setHighlightedIndex(0);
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
    firstProductId: products?.[0]?.id,
    highlightedId: search ? products?.[highlightedIndex]?.id : undefined,
    onEndReached,
    changeText,
    addListedProduct,
    addUnlistedProduct(product: Product): void {
      changeText('');
      addAndPinProduct(product);
    },
    submitText: () => search && trackEdit(addHighlightedProduct()),
    moveHighlight: (direction: 1 | -1) =>
      setHighlightedIndex((index) =>
        clamp(index + direction, 0, Math.max((products?.length ?? 0) - 1, 0)),
      ),
  };
}
