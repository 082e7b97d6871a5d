import { noop } from 'es-toolkit';
import type { SubscribeToKeyboardScanner } from './keyboard-scanner-types';

/** A phone sends keys only to the focused field, so a paired scanner types into the search field. */
export const subscribeToKeyboardScanner: SubscribeToKeyboardScanner = () => noop;
