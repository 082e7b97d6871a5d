import { formatMoneyInput } from '@books/ledger';
import nzh from 'nzh/cn';

/** Writes fen in the numerals that cannot be altered with a pen: `壹仟零伍元整`. */
export function formatMoneyInCapitals(fen: number): string {
  return nzh.toMoney(formatMoneyInput(fen), { outSymbol: false });
}
