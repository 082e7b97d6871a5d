import { formatMoney } from '@books/ledger';
import type { Customer } from '@books/replica/queries/customers';
import { listDebtors } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  Money,
  Row,
  Stat,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '@/ui';
import type { IconName } from '@/ui';
import { DebtBadges } from '../collections/DebtBadges';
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
      </Row>
      <Row>
        <Column gap="xs" fill>
          <Row gap="xs" wrap>
            {debtor && <DebtBadges debtor={debtor} />}
            <AccountBadges customer={customer} />
          </Row>
          {contact ? <Text tone="muted">{contact}</Text> : null}
        </Column>
        <CallButton name={name} phone={phone} />
      </Row>
      <Divider />
      <Shortcuts customer={customer} />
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

function Shortcuts({ customer: { id, balance } }: { customer: Customer }) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  return (
    <Row gap="none" align="flex-start">
      <Shortcut
        icon="file-document-outline"
        label={t`Statement`}
        href={`/statements?customerId=${id}`}
      />
      {balance > 0 && <Shortcut icon="file-sign" label={t`IOU`} href={`/ious?customerId=${id}`} />}
      {balance < 0 && canMakeChange('customerAdjustment.post') && (
        <Shortcut
          icon="cash-refund"
          label={t`Pay back`}
          href={`/customer-adjustments/new?customerId=${id}&kind=refund`}
        />
      )}
      {canMakeChange('saleReturn.post') && (
        <Shortcut
          icon="keyboard-return"
          label={t`Return`}
          href={`/sale-returns/new?customerId=${id}`}
        />
      )}
    </Row>
  );
}

function Shortcut({ icon, label, href }: { icon: IconName; label: string; href: string }) {
  return (
    <Touchable
      onPress={() => router.push(href)}
      style={{ flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center' }}
    >
      <Icon name={icon} tone="accent" size={26} />
      <Text align="center">{label}</Text>
    </Touchable>
  );
}
