import { uniq } from 'es-toolkit';

/** A debt is rounded down to a whole ¥1 or ¥10. */
const ROUNDING_STEPS = [100, 1000];
/** A remainder of ¥100 or more, or of over a tenth of the debt, is a part payment. */
const MAX_SUGGESTED_AMOUNT = 9999;

/** Suggests amounts to forgive so that `debt` is settled, when `amount` is in the form. */
export function listForgivenessSuggestions(debt: number, amount: number): number[] {
  const remainder = debt - amount;
  const candidates = remainder === 0 ? ROUNDING_STEPS.map((step) => debt % step) : [remainder];
  return uniq(candidates).filter(
    (candidate) => candidate > 0 && candidate <= MAX_SUGGESTED_AMOUNT && candidate * 10 <= debt,
  );
}
