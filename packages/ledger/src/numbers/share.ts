import { sum } from 'es-toolkit';

/**
 * Returns total × part ÷ whole, exact, rounded half up. This is the only rounding in the books.
 * All parameters are non-negative integers, and `whole` is positive.
 */
export function calculateShare(total: number, part: number, whole: number): number {
  const product = total * part;
  if (Number.isSafeInteger(product)) {
    const remainder = product % whole;
    return (product - remainder) / whole + (remainder * 2 >= whole ? 1 : 0);
  }
  return Number((BigInt(total) * BigInt(part) * 2n + BigInt(whole)) / (BigInt(whole) * 2n));
}

/** Splits `amount` in proportion to `weights`. Rounding the running total makes the parts add up. */
export function spreadAmount(amount: number, weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  let runningWeight = 0;
  let allocated = 0;
  return weights.map((weight) => {
    if (weight === 0) return 0;
    runningWeight += weight;
    const part = calculateShare(amount, runningWeight, totalWeight) - allocated;
    allocated += part;
    return part;
  });
}

/** Returns −value, with 0 instead of −0. */
export function negateInteger(value: number): number {
  return 0 - value;
}
