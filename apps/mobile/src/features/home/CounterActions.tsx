import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Row } from '@/ui';
import { CustomerPicker } from '../customers/CustomerPicker';

/** The two things that a farmer comes to the counter for: to buy, and to repay. */
export function CounterActions() {
  const { t } = useLingui();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openRepayment(customerId: string): void {
    setIsPickerOpen(false);
    router.push(`/repayments/new?customerId=${customerId}`);
  }

  return (
    <>
      <Row>
        <Button
          fill
          variant="secondary"
          label={t({ message: 'Repayment', context: 'action' })}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button fill icon="plus" label={t`New sale`} onPress={() => router.push('/sales/new')} />
      </Row>
      {isPickerOpen && (
        <CustomerPicker onPick={openRepayment} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
