import { useLingui } from '@lingui/react/macro';
import { useShop } from '@/shop';
import { ActionButton, Card, Row } from '@/ui';
import type { Bill } from './bill';
import { useBillEditor } from './bill-editor';

export function BillOptions() {
  const { t } = useLingui();
  const { shop, hasPermission } = useShop();
  const { bill, setBillFields, openSheet } = useBillEditor();
  const canEditPrice = hasPermission('editPrice');
  const isSplit = bill.secondPayment !== undefined;
  const isChangeShown = bill.cashText !== undefined;
  const emptySecondPayment: Bill['secondPayment'] = {
    tender: bill.tender === 'cash' ? 'wechat' : 'cash',
    amountText: '',
  };
  return (
    <Card padding="xs">
      <Row gap="xs" wrap>
        {(canEditPrice || shop.roundOffLimit > 0) && (
          <ActionButton
            icon="tag-outline"
            label={t`Discount`}
            onPress={() => openSheet({ name: 'discount' })}
          />
        )}
        {canEditPrice && (
          <ActionButton
            icon="gift-outline"
            label={t({ message: 'Gift', context: 'bill option' })}
            onPress={() => openSheet({ name: 'gift' })}
          />
        )}
        <ActionButton
          icon="calculator-variant-outline"
          label={t({ message: 'Change', context: 'bill option' })}
          isSelected={isChangeShown}
          onPress={() => setBillFields({ cashText: isChangeShown ? undefined : '' })}
        />
        <ActionButton
          icon="call-split"
          label={t({ message: 'Split', context: 'bill option' })}
          isSelected={isSplit}
          onPress={() => setBillFields({ secondPayment: isSplit ? undefined : emptySecondPayment })}
        />
        <ActionButton
          icon="note-edit-outline"
          label={t({ message: 'Notes', context: 'bill option' })}
          onPress={() => openSheet({ name: 'notes' })}
        />
      </Row>
    </Card>
  );
}
