import { usePreferences } from '@/preferences';
import { useShop } from '@/shop';
import type { CatalogSheetOptions } from './catalog-sheets';

/** Hiding profit on the screen does not apply here: a copy of the books must not lack its costs. */
export function useSheetOptions(): CatalogSheetOptions {
  const language = usePreferences((preferences) => preferences.language);
  return { language, canViewCost: useShop().hasPermission('viewCost') };
}
