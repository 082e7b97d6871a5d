import { formatMoney } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { listDebtors } from '@books/replica/queries/debtors';
import type { Debtor } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { ActionButton, Badge, Card, Divider, Money, Row, Stat, Text } from '@/ui';
import { DebtBadges } from '../collections/DebtBadges';
import { ReminderSheet } from '../collections/ReminderSheet';
import { CallButton } from './CallButton';
import { getBalanceLabel } from './CustomerRow';

export function CustomerCard({ customer }: { customer: Customer }) {
  const { id, name, balance, village, phone, note } = customer;
  const [debtor] = useShopQuery(listDebtors, { customerId: id }) ?? [];
  const contact = joinDetails(village, phone, note);
  return (
    <Card gap="sm">
      <Row>
        <Stat label={getBalanceLabel(balance)}>
          <Money fen={Math.abs(balance)} variant="display" tone={balance > 0 ? 'debt' : 'accent'} />
        </Stat>
        <CallButton name={name} phone={phone} />
      </Row>
      <Row gap="sm" wrap>
        {contact ? <Text tone="muted">{contact}</Text> : null}
        {debtor && <DebtBadges debtor={debtor} />}
        <AccountBadges customer={customer} />
      </Row>
      <Divider />
      <AccountActions customer={customer} debtor={debtor} />
    </Card>
  );
}

function AccountBadges({ customer: { archived, balance, creditLimit } }: { customer: Customer }) {
  const { t } = useLingui();
  const limit = formatMoney(creditLimit ?? 0);
  return (
    <>
      {creditLimit !== undefined &&
        (balance > creditLimit ? (
          <Badge tone="debt" label={t`Over the limit of ${limit}`} />
        ) : (
          <Badge tone="muted" label={t`Limit ${limit}`} />
        ))}
      {archived && <Badge tone="muted" label={t`Archived`} />}
    </>
  );
}

function AccountActions({ customer, debtor }: { customer: Customer; debtor: Debtor | undefined }) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const { id, balance } = customer;
  return (
    <Row gap="none" wrap>
      <ActionButton
        icon="file-document-outline"
        label={t`Statement`}
        onPress={() => router.push(`/statements?customerId=${id}`)}
      />
      {balance > 0 && (
        <>
          <ActionButton
            icon="file-sign"
            label={t`IOU`}
            onPress={() => router.push(`/ious?customerId=${id}`)}
          />
          <ActionButton
            icon="message-text-outline"
            label={t`Remind`}
            onPress={() => setIsReminderOpen(true)}
          />
        </>
      )}
      {balance < 0 && canMakeChange('customerAdjustment.post') && (
        <ActionButton
          icon="cash-refund"
          label={t`Pay back`}
          onPress={() => router.push(`/customer-adjustments/new?customerId=${id}&kind=refund`)}
        />
      )}
      {canMakeChange('saleReturn.post') && (
        <ActionButton
          icon="keyboard-return"
          label={t`Return`}
          onPress={() => router.push(`/sale-returns/new?customerId=${id}`)}
        />
      )}
      {isReminderOpen && debtor && (
        <ReminderSheet debtor={debtor} onClose={() => setIsReminderOpen(false)} />
      )}
    </Row>
  );
}
