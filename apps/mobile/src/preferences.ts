import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SlipPaper } from '@/features/printing/slip';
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
  receiptPaper: SlipPaper;
  /** Also used for IOUs. */
  statementPaper: SlipPaper;
}

const DEFAULT_PREFERENCES: Preferences = {
  language: 'zh',
  isLargeType: false,
  isProfitHidden: false,
  receiptPaper: '58mm',
  statementPaper: 'A5',
};

export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => plainStorage),
  }),
);
