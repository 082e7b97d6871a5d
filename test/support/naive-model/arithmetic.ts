export function roundShare(total, part, whole) {
  return Number((2n * BigInt(total) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

export const sumValues = (values) => values.reduce((total, value) => total + value, 0);

export function splitAmount(amount, weights) {
  const whole = sumValues(weights);
  const getCumulative = (count) =>
    whole ? roundShare(amount, sumValues(weights.slice(0, count)), whole) : 0;
  return weights.map((_, index) => getCumulative(index + 1) - getCumulative(index));
}
