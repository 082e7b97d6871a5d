import { formatMoney, LIMITS } from '@books/ledger';
import type { Visible } from '@books/ledger';
import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { positiveMoneyInput } from '@/forms';
import { openingSideInput } from '../documents/opening-balance';

type AdjustmentKind = Visible<'customerAdjustments'>['kind'];

const EXPLANATIONS = {
  opening: msg`A balance from the old book. It counts in no day’s sales or cash.`,
  writeOff: msg`Debt that you no longer ask for. It lowers net profit.`,
  surcharge: msg`Interest, delivery or another charge. It adds to the debt.`,
  refund: msg`Money handed back out of the customer’s prepayment.`,
};

export function explainAdjustment(kind: AdjustmentKind): string {
  return i18n._(EXPLANATIONS[kind]);
}

export function getBalanceChange({
  kind,
  amount,
}: {
  kind: AdjustmentKind;
  amount: number;
}): number {
  return kind === 'writeOff' ? -amount : amount;
}

/** Returns the amount that brings `balance` to zero, for the kinds that may not go past it. */
export function getSettlingAmount(kind: AdjustmentKind, balance: number): number | undefined {
  if (kind === 'writeOff') return Math.max(balance, 0);
  return kind === 'refund' ? Math.max(-balance, 0) : undefined;
}

export function createAdjustmentShape(limit: number = LIMITS.money) {
  const maxAmount = formatMoney(limit);
  return {
    amount: positiveMoneyInput.max(limit, () => t`At most ${maxAmount}`),
    side: openingSideInput,
  };
}
