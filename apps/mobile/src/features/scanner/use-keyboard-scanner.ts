import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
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
  const navigation = useNavigation();
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (isPaused) return;
    return subscribeToKeyboardScanner({
      isInSheet,
      isFocused: () => navigation.isFocused(),
      onScan: (code) => handleScan(code),
    });
  }, [isPaused, isInSheet, navigation]);
}
