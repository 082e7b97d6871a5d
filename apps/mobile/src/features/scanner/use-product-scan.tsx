import { parseLabel } from '@books/ledger';
import { listProductsByLabel } from '@books/replica/queries/products';
import type { Product } from '@books/replica/queries/products';
import { useState } from 'react';
import { useShop } from '@/shop';
import { UnresolvedScanSheet } from './UnresolvedScanSheet';
import type { UnresolvedScan } from './UnresolvedScanSheet';
import { useKeyboardScanner } from './use-keyboard-scanner';
import type { KeyboardScannerOptions } from './use-keyboard-scanner';

interface ProductScanOptions extends KeyboardScannerOptions {
  /** Receives each scan's database lookup, so that saving can wait for it. */
  onLookup?: (lookup: Promise<void>) => void;
}

/**
 * Turns scanned codes into products, and listens to a keyboard-type scanner. Give `handleScan` to a
 * ScanButton, and render `scanSheet`: it adds or chooses the product when a code has no single match.
 */
export function useProductScan(
  onFound: (product: Product) => unknown,
  { isInSheet, isPaused, onLookup }: ProductScanOptions = {},
) {
  const { database } = useShop().replica;
  const [unresolvedScan, setUnresolvedScan] = useState<UnresolvedScan>();

  function resolveScan(product: Product) {
    setUnresolvedScan(undefined);
    onFound(product);
  }

  async function lookUpCode(code: string): Promise<void> {
    const label = parseLabel(code);
    const matches = await listProductsByLabel(database, label);
    const [product, ...otherProducts] = matches.filter((match) => !match.archived);
    if (product && otherProducts.length === 0) resolveScan(product);
    else setUnresolvedScan({ label, matches });
  }

  function handleScan(code: string): void {
    const lookup = lookUpCode(code);
    onLookup?.(lookup);
  }

  useKeyboardScanner(handleScan, { isInSheet, isPaused: isPaused || Boolean(unresolvedScan) });

  const scanSheet = unresolvedScan && (
    <UnresolvedScanSheet
      {...unresolvedScan}
      onResolved={resolveScan}
      onClose={() => setUnresolvedScan(undefined)}
    />
  );
  return { handleScan, scanSheet };
}
