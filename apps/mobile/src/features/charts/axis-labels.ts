import { formatMoneyInput, formatShortDecimal } from '@books/ledger';
import { range } from 'es-toolkit';

/** `scale` is the number of decimal digits between fen and the unit. */
const TEN_THOUSAND_YUAN = { scale: 6, suffix: '万' };
const THOUSAND_YUAN = { scale: 5, suffix: 'k' };

/** Formats an axis tick in yuan: `500`, `1.5万`, `15k`. Hermes on iOS has no compact notation. */
export function formatAxisMoney(fen: number, locale: string): string {
  const { scale, suffix } = locale === 'zh' ? TEN_THOUSAND_YUAN : THOUSAND_YUAN;
  if (Math.abs(fen) < 10 ** scale) return formatMoneyInput(fen);
  return `${formatShortDecimal(fen, scale)}${suffix}`;
}

/** Picks at most `maxLabelCount` evenly spaced bars to label, always with the last one. */
export function listLabelledIndexes(barCount: number, maxLabelCount: number): number[] {
  const step = Math.ceil(barCount / Math.max(1, maxLabelCount));
  return range(barCount).filter((index) => (barCount - 1 - index) % step === 0);
}
