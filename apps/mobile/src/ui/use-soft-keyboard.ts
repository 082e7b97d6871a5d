import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * Dragging a list closes the keyboard, since iOS's number keypads have no key for that. A browser
 * would apply this to every scroll, and take the focus from a hardware keyboard.
 */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsSoftKeyboardOpen(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
