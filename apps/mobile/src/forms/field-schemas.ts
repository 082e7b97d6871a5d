// yup schemas that turn what a user typed into ledger values, with messages in their language.

import {
  formatMoney,
  isWithinLength,
  LIMITS,
  normalizeDigits,
  parseDecimal,
  parseMoney,
  parseQuantity,
} from '@books/ledger';
import { t } from '@lingui/core/macro';
import { number, string } from 'yup';

const getRequiredMessage = () => t`Fill this in`;
const getPositiveMessage = () => t`Must be more than 0`;
const getTooLargeMessage = () => t`This number is too large`;

export function createTextInput(maxLength: number = LIMITS.nameLength) {
  return string()
    .trim()
    .test(
      'length',
      () => t`At most ${maxLength} characters`,
      (text = '') => isWithinLength(text, maxLength),
    )
    .default('');
}

export function createRequiredTextInput(maxLength?: number) {
  return createTextInput(maxLength).required(getRequiredMessage);
}

/** Empty text becomes undefined. */
function createNumberInput(
  parseText: (text: string) => number | undefined,
  getFormatMessage: () => string,
) {
  return number()
    .transform((value: number, text: unknown) => {
      if (typeof text !== 'string') return value;
      return text.trim() === '' ? undefined : (parseText(text) ?? NaN);
    })
    .typeError(getFormatMessage)
    .min(0, () => t`Cannot be negative`);
}

const maxAmount = formatMoney(LIMITS.money);

export const noteInput = createTextInput(LIMITS.noteLength);
export const phoneInput = createTextInput(LIMITS.phoneLength).transform(normalizeDigits);

export const optionalMoneyInput = createNumberInput(
  parseMoney,
  () => t`Enter an amount with at most 2 decimals`,
).max(LIMITS.money, () => t`At most ${maxAmount}`);
export const moneyInput = optionalMoneyInput.required(getRequiredMessage);
export const positiveMoneyInput = moneyInput.min(1, getPositiveMessage);

export const optionalQuantityInput = createNumberInput(
  parseQuantity,
  () => t`Enter a number with at most 3 decimals`,
).max(LIMITS.quantity, getTooLargeMessage);
export const positiveQuantityInput = optionalQuantityInput
  .required(getRequiredMessage)
  .min(1, getPositiveMessage);

export const optionalCountInput = createNumberInput(
  (text) => parseDecimal(text, 0),
  () => t`Enter a whole number`,
).max(LIMITS.packs, getTooLargeMessage);
export const positiveCountInput = optionalCountInput
  .required(getRequiredMessage)
  .min(1, getPositiveMessage);
