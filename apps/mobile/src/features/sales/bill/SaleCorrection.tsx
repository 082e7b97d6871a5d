import type { Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useDiscardGuard } from '@/forms';
import { createId } from '@/platform/create-id';
import { convertSaleToBill } from './bill-conversion';
import { BillScreen } from './BillScreen';

/** A correction is held in memory only, and so leaves the till's open bills as they are. */
export function SaleCorrection({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const [initialBill] = useState(() => convertSaleToBill(sale, createId()));
  const [isDirty, setIsDirty] = useState(false);
  const liftGuard = useDiscardGuard(isDirty);
  return (
    <BillScreen
      title={t`Correct the sale`}
      initialBill={initialBill}
      replaced={sale}
      onChange={() => setIsDirty(true)}
      onSaved={liftGuard}
    />
  );
}
