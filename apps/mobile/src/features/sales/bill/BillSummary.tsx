import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/i18n/formats';
import { Column, Icon, Money, Row, SPACE, Text, TOUCH_SIZE, Touchable } from '@/ui';
import { getBalanceLabel } from '../../customers/CustomerRow';
import { useBillEditor } from './bill-editor';

/** The customer and the total. Pressing the total calls `onOpenBill`, if given. */
export function BillSummary({ onOpenBill }: { onOpenBill?: () => void }) {
  const { t } = useLingui();
  const { pricing } = useBillEditor();
  const lineCount = pricing.lines.length;
  const total = <Money fen={pricing.total} variant="figure" />;
  return (
    <Row gap="none">
      <CustomerButton />
      {onOpenBill ? (
        <Touchable style={styles.total} onPress={onOpenBill}>
          <Row gap="none">
            <Text variant="strong" tone="accent">{t`View bill (${lineCount})`}</Text>
            <Icon name="chevron-up" tone="accent" size={20} />
          </Row>
          {total}
        </Touchable>
      ) : (
        <Column role="group" aria-label={t`Total`} gap="none" style={styles.total}>
          <Text tone="muted">{t`Total`}</Text>
          {total}
        </Column>
      )}
    </Row>
  );
}

function CustomerButton() {
  const { t } = useLingui();
  const { customer, openSheet } = useBillEditor();
  const balance = customer?.balance ?? 0;
  const details = customer
    ? joinDetails(
        customer.village,
        balance !== 0 && `${getBalanceLabel(balance)} ${formatMoney(Math.abs(balance))}`,
      )
    : t`Walk-in`;
  return (
    <Touchable style={styles.customer} onPress={() => openSheet({ name: 'customer' })}>
      <Row gap="none">
        <Text variant="heading" tone={customer ? 'text' : 'accent'}>
          {customer?.name ?? t({ message: 'Customer', context: 'choose' })}
        </Text>
        <Icon name="chevron-right" tone="accent" />
      </Row>
      {details ? (
        <Text variant="detail" tone={balance > 0 ? 'debt' : 'muted'}>
          {details}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  customer: { flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  total: { marginLeft: 'auto', paddingLeft: SPACE.sm, alignItems: 'flex-end' },
});
