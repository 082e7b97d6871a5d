import { DetailRow, Money } from '@/ui';
import type { MoneyProps } from '@/ui';

/** A labelled amount. It renders nothing for an amount that the member may not read. */
export function MoneyRow({ label, fen, ...props }: Partial<MoneyProps> & { label: string }) {
  if (fen === undefined) return null;
  return (
    <DetailRow label={label}>
      <Money fen={fen} {...props} />
    </DetailRow>
  );
}
