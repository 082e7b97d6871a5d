import type { KeyValueStorage } from './types';

export const plainStorage: KeyValueStorage = localStorage;

/** Browsers have no keychain. The content security policy keeps foreign scripts out instead. */
export const secureStorage: KeyValueStorage = localStorage;
