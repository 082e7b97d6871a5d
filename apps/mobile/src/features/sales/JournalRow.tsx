import { formatMoney, getShopTimeOfDay, negateInteger } from '@books/ledger';
import type { JournalEntry, Sale } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Money, Text } from '@/ui';
import { VoidBadge } from '../documents/VoidBadge';
import { getDocumentHref } from '../documents/document-links';
import { getTenderName } from '../documents/tenders';
import { summarizeGoods } from './summarize-goods';

/** A sale or a customer return in a list. */
export function JournalRow({ entry }: { entry: JournalEntry }) {
  const { t } = useLingui();
  const { shop } = useShop();
  const { collection, document, customer, products } = entry;
  const isVoid = document.status === 'void';
  const isReturn = collection === 'saleReturns';
  const badges = (
    <>
      {isReturn && <Badge tone="debt" label={t`Return`} />}
      <VoidBadge document={document} />
    </>
  );
  return (
    <ListRow
      title={customer?.name ?? t`Walk-in`}
      subtitle={joinDetails(
        getShopTimeOfDay(document.at, shop.utcOffsetMinutes),
        customer?.village,
      )}
      description={summarizeGoods(document.lines, products)}
      badges={badges}
      onPress={() => router.push(getDocumentHref(collection, document.id))}
    >
      <Money
        fen={isReturn ? negateInteger(document.total) : document.total}
        variant="heading"
        tone={isVoid ? 'muted' : 'text'}
        isStruckOut={isVoid}
      />
      {collection === 'sales' && !isVoid && <PaymentSummary sale={document} />}
    </ListRow>
  );
}

function PaymentSummary({ sale }: { sale: Sale }) {
  const { t } = useLingui();
  const owed = formatMoney(sale.total - sale.paid);
  if (sale.paid < sale.total) return <Text variant="detail" tone="debt">{t`Credit ${owed}`}</Text>;
  const tenders = sale.secondPayment ? [sale, sale.secondPayment] : [sale];
  return (
    <Text variant="detail" tone="muted">
      {tenders.map(getTenderName).join('+')}
    </Text>
  );
}
