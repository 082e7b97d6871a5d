import { parsePackSize } from '@books/ledger';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useProductForm, USER_EDIT } from './product-form';

/** Keeps the pack size in step with a spec such as 50kg, until the user types another size. */
export function usePackSizeSuggestion(isEnabled: boolean): void {
  const { control, getValues, setValue } = useProductForm();
  const [spec, looseUnit] = useWatch({ control, name: ['spec', 'looseUnit'] });
  const suggestion = String(parsePackSize(spec, looseUnit) ?? 1);
  const previousSuggestion = useRef(suggestion);
  useEffect(() => {
    const perPack = getValues('perPack');
    const isOutdated = perPack === previousSuggestion.current && perPack !== suggestion;
    if (isEnabled && isOutdated) setValue('perPack', suggestion, USER_EDIT);
    previousSuggestion.current = suggestion;
  }, [isEnabled, suggestion, getValues, setValue]);
}
