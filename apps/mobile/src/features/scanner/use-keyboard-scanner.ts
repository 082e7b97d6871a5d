import { useIsFocused } from 'expo-router';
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
  const isListening = useIsFocused() && !isPaused;
  const handleScan = useEffectEvent(onScan);
  useEffect(() => {
    if (!isListening) return;
    return subscribeToKeyboardScanner({ isInSheet, onScan: (code) => handleScan(code) });
  }, [isListening, isInSheet]);
}
