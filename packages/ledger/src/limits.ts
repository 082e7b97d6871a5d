/** Upper bounds on input. They keep every sum within Number.MAX_SAFE_INTEGER. */
export const LIMITS = {
  changesPerPush: 500,
  pushBytes: 5 * 1024 * 1024,
  eventsPerRequest: 500,
  linesPerDocument: 200,
  itemsPerPromotion: 500,
  /** ¥100,000,000, for one price, payment or document total. */
  money: 10_000_000_000,
  /** 1,000,000,000 loose units, in thousandths. */
  quantity: 1_000_000_000_000,
  packs: 1_000_000,
  perPack: 1_000_000,
  shelfLifeMonths: 600,
  /** The first millisecond of the year 3000. */
  timestamp: 32_503_680_000_000,
  shopNameLength: 40,
  nameLength: 80,
  unitLength: 10,
  phoneLength: 40,
  codeLength: 200,
  noteLength: 500,
} as const;

/** Counts code points, because a rare Chinese character takes two UTF-16 units. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}
