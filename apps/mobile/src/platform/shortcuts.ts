import { noop } from 'es-toolkit';
import type { UseShortcut } from './types';

/** Where this is false, focusing a field covers half of the screen with a soft keyboard. */
export const HAS_HARDWARE_KEYBOARD: boolean = false;

/** A phone has no function keys. */
export const useShortcut: UseShortcut = noop;
