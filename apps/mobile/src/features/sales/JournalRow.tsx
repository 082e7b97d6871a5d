import { getShopTimeOfDay, negateInteger } from '@books/ledger';
import type { JournalEntry } from '@books/replica/queries/sales';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useShop } from '@/shop';
import { Badge, ListRow, Money } from '@/ui';
import { VoidBadge } from '../documents/VoidBadge';
import { getDocumentHref } from '../documents/document-links';
import { SaleTotal } from './SaleTotal';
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
      {isReturn ? (
        <Money
          fen={negateInteger(document.total)}
          variant="heading"
          tone={isVoid ? 'muted' : 'text'}
          isStruckOut={isVoid}
        />
      ) : (
        <SaleTotal sale={document} />
      )}
    </ListRow>
  );
}
