import { useNavigation } from 'expo-router';
import { useHotkeys } from 'react-hotkeys-hook';
import type { UseShortcut } from './types';

/** Browsers do not report keyboards, so a mouse stands for a PC. */
export const HAS_HARDWARE_KEYBOARD = window.matchMedia('(pointer: fine)').matches;

export const useShortcut: UseShortcut = (key, onPress) => {
  const navigation = useNavigation();
  useHotkeys(key, () => void onPress(), {
    enableOnFormTags: true,
    preventDefault: true,
    // A TextInput stops its key events from bubbling.
    eventListenerOptions: { capture: true },
    // A covering screen or sheet takes the keys, and so does a pinyin input method while it is composing.
    ignoreEventWhen: (event) =>
      !navigation.isFocused() ||
      event.isComposing ||
      document.querySelector('[aria-modal]') !== null,
  });
};
