const DECIMAL_PATTERN = /^([+-]?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Converts full-width digits and the Chinese full stop, which Chinese keyboards produce, to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/。/g, '.').replace(/−/g, '-').trim();
}

/**
 * Parses `text` as an integer count of 10^−scale units, without an intermediate float.
 * Returns undefined when `text` is not a number or has more than `scale` significant decimals.
 */
export function parseDecimal(text: string, scale: number): number | undefined {
  const [, sign, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(normalizeDigits(text)) ?? [];
  if (whole === '' && fraction === '') return undefined;
  if (/[1-9]/.test(fraction.slice(scale))) return undefined;
  const value = Number(whole.replace(/,/g, '') + fraction.slice(0, scale).padEnd(scale, '0'));
  if (!Number.isSafeInteger(value)) return undefined;
  return sign === '-' ? 0 - value : value;
}

/** Formats an integer count of 10^−scale units with exactly `scale` decimals. */
export function formatFixedDecimal(value: number, scale: number): string {
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

/** Formats an integer count of 10^−scale units without trailing zeros. */
export function formatShortDecimal(value: number, scale: number): string {
  return formatFixedDecimal(value, scale).replace(/\.?0+$/, '');
}
