import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { subscribeToKeyboardScanner } from '@/platform/keyboard-scanner';

export interface KeyboardScannerOptions {
  /** Set when the caller is a Sheet. A screen receives no codes while a sheet covers it. */
  isInSheet?: boolean;
  isPaused?: boolean;
}

/** Calls `onScan` with each code that a keyboard-type scanner reads while the caller is on top. */
export function useKeyboardScanner(
  onScan: (code: string) => unknown,
  { isInSheet = false, isPaused = false }: KeyboardScannerOptions = {},
): void {
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });
  // useIsFocused would render the whole screen again just as another one opens over it.
  useFocusEffect(
    useCallback(() => {
      if (isPaused) return;
      return subscribeToKeyboardScanner({
        isInSheet,
        onScan: (code) => latestOnScan.current(code),
      });
    }, [isPaused, isInSheet]),
  );
}
