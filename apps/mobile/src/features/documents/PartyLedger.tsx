import { formatMoney } from '@books/ledger';
import { listLedgerRows } from '@books/replica/queries/party-ledger';
import type { LedgerRow, PartyCollection } from '@books/replica/queries/party-ledger';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShopQuery } from '@/shop';
import { EmptyState, RecordList, usePageLimit } from '@/ui';
import { getDocumentHref, getDocumentName } from './document-links';
import { DocumentRow } from './DocumentRow';
import { describeDocumentContents, getDocumentKindName } from './ledger-descriptions';
import { useShortDate } from './use-short-date';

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
  const { collection, documentId, at } = row.entry;
  const { document, products } = row;
  const formatDay = useShortDate();
  const balance = formatMoney(row.balance);
  return (
    <DocumentRow
      document={document ?? row.entry}
      title={document ? getDocumentKindName(document) : getDocumentName(collection)}
      figure={`${row.change > 0 ? '+' : ''}${formatMoney(row.change)}`}
      figureTone={row.change > 0 ? 'debt' : 'accent'}
      detail={formatDay(at)}
      outcome={t`Balance ${balance}`}
      description={document && describeDocumentContents(document, products)}
      onPress={() => router.push(getDocumentHref(collection, documentId))}
    />
  );
}
