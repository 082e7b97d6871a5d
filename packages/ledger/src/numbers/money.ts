import {
  formatFixedDecimal,
  formatShortDecimal,
  normalizeDigits,
  parseDecimal,
} from './decimal.ts';
import { calculateShare } from './share.ts';

export const FEN_SCALE = 2;

/** Parses yuan as people type it (`80`, `¥1,200.50`, `８０元`) into fen. */
export function parseMoney(text: string): number | undefined {
  const digits = normalizeDigits(text)
    .replace(/^([+-]?)\s*¥\s*/, '$1')
    .replace(/元$/, '');
  return parseDecimal(digits, FEN_SCALE);
}

/** Formats fen for display: `¥1,200.50`, `-¥3.00`. */
export function formatMoney(fen: number): string {
  const digits = formatFixedDecimal(Math.abs(fen), FEN_SCALE).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${fen < 0 ? '-' : ''}¥${digits}`;
}

/** Formats fen for a text input: `1200.5`, `80`. */
export function formatMoneyInput(fen: number): string {
  return formatShortDecimal(fen, FEN_SCALE);
}

/** Formats profit ÷ total as a percentage with one decimal, or a dash when `total` is not positive. */
export function formatMargin(profit: number, total: number): string {
  if (total <= 0) return '—';
  const permille = calculateShare(Math.abs(profit), 1000, total);
  return `${formatFixedDecimal(profit < 0 ? -permille : permille, 1)}%`;
}
