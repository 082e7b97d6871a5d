// The contracts that each platform module's native and `.web.ts` files both implement.

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): unknown;
}

export interface DateInputProps {
  label: string;
  /** Dates are `YYYY-MM-DD`. An empty `value` means that none is picked. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
}

/** The browser cannot open its database, for a reason that the user can fix. */
export class StorageUnavailableError extends Error {
  readonly reason: 'insecure_context' | 'open_in_another_tab';

  constructor(reason: StorageUnavailableError['reason']) {
    super(`device storage is unavailable: reason=${reason}`);
    this.reason = reason;
  }
}

/** Calls `onPress` when `key` (`f2`, `down`) is pressed on the topmost screen, also in a field. */
export type UseShortcut = (key: string, onPress: () => unknown) => void;
