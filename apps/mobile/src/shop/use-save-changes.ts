import type { ChangeInput } from '@books/ledger';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { describeRefusal } from '@/i18n/refusal-messages';
import { useShop } from './shop-context';

/** The one way in which screens write to the books. Show `error` in a Notice. */
export function useSaveChanges() {
  const { replica } = useShop();
  const [error, setError] = useState<string>();

  /** Resolves to true once all of `inputs` are durable on the device. Otherwise sets `error`. */
  async function saveChanges(
    inputs: ChangeInput[],
    settings?: Record<string, unknown>,
  ): Promise<boolean> {
    try {
      const refusal = await replica.saveChanges(inputs, settings);
      setError(refusal && describeRefusal(refusal));
      return !refusal;
    } catch {
      setError(t`Not saved: this device could not store it. Free some space and try again.`);
      return false;
    }
  }

  return { saveChanges, error, setError };
}
