import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { plainStorage } from '@/platform/key-value-storage';

/** Each language is named in itself, and so is never translated. */
export const LANGUAGE_NAMES = { zh: '中文', en: 'English' };

export type Language = keyof typeof LANGUAGE_NAMES;

/** Settings of this device, whoever is signed in. */
interface Preferences {
  language: Language;
  isLargeType: boolean;
  /** Set while a farmer can see the screen. */
  isProfitHidden: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'zh',
  isLargeType: false,
  isProfitHidden: false,
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => plainStorage),
  }),
);
