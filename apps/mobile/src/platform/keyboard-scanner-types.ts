interface KeyboardScannerListener {
  /** While a sheet is open, only a listener inside it receives codes. */
  isInSheet: boolean;
  /** Keys are ignored while this returns false. */
  isFocused: () => boolean;
  onScan: (code: string) => void;
}

/** Returns a function that unsubscribes. */
export type SubscribeToKeyboardScanner = (listener: KeyboardScannerListener) => () => void;
