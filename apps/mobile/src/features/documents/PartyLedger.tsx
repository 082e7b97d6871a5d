import { formatMoney, getShopDate } from '@books/ledger';
import { listLedgerRows } from '@books/replica/queries/party-ledger';
import type { LedgerRow, PartyCollection } from '@books/replica/queries/party-ledger';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { joinDetails } from '@/i18n/formats';
import { useShop, useShopQuery } from '@/shop';
import { EmptyState, ListRow, Money, RecordList, Text, usePageLimit } from '@/ui';
import { getDocumentHref, getDocumentName } from './document-links';
import { describeDocumentContents, getDocumentKindName } from './ledger-descriptions';
import { VoidBadge } from './VoidBadge';

interface PartyLedgerProps {
  collection: PartyCollection;
  partyId: string;
  header: ReactElement;
}

/** A customer's or supplier's ledger, newest first, with its running balance. */
export function PartyLedger({ collection, partyId, header }: PartyLedgerProps) {
  const { t } = useLingui();
  const { limit, onEndReached } = usePageLimit();
  return (
    <RecordList
      items={useShopQuery(listLedgerRows, collection, partyId, limit)}
      getKey={(row) => row.entry.id}
      renderItem={(row) => <PartyLedgerRow row={row} />}
      header={header}
      empty={
        <EmptyState
          icon="book-open-blank-variant-outline"
          title={t`Nothing on account yet`}
          message={t`Credit and payments appear here, with the balance after each.`}
        />
      }
      onEndReached={onEndReached}
    />
  );
}

function PartyLedgerRow({ row }: { row: LedgerRow }) {
  const { t } = useLingui();
  const { collection, documentId, at, status } = row.entry;
  const { document, products } = row;
  const date = getShopDate(at, useShop().shop.utcOffsetMinutes);
  const isVoid = status === 'void';
  const balance = formatMoney(row.balance);
  const contents = document && describeDocumentContents(document, products);
  const hasGoods = document !== undefined && 'lines' in document;
  return (
    <ListRow
      title={document ? getDocumentKindName(document) : getDocumentName(collection)}
      subtitle={joinDetails(date, !hasGoods && contents)}
      description={hasGoods ? contents : undefined}
      badges={<VoidBadge document={document ?? row.entry} />}
      onPress={() => router.push(getDocumentHref(collection, documentId))}
    >
      <Money
        fen={row.change}
        isSigned
        isStruckOut={isVoid}
        tone={row.change > 0 ? 'debt' : 'accent'}
      />
      <Text variant="detail" tone="muted">{t`Balance ${balance}`}</Text>
    </ListRow>
  );
}
