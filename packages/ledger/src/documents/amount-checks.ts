import { LIMITS } from '../limits.ts';
import { RefusalError } from '../refusal.ts';

export function assertTotalWithinLimit(total: number): void {
  if (total > LIMITS.money) {
    throw new RefusalError(
      'amount_too_large',
      `total=${total} exceeds the limit of ${LIMITS.money}`,
    );
  }
}

export function assertPaidWithinTotal(paid: number, total: number): void {
  if (paid > total) {
    throw new RefusalError('paid_exceeds_total', `paid=${paid} exceeds total=${total}`);
  }
}

export function assertRefundWithinTotal(refund: number, total: number): void {
  if (refund > total) {
    throw new RefusalError('refund_exceeds_total', `refund=${refund} exceeds total=${total}`);
  }
}
