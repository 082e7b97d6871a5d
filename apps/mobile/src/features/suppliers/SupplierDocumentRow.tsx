import { formatMoney, getShopDate } from '@books/ledger';
import type { SupplierDocumentView } from '@books/replica/queries/supplier-documents';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { formatDayHeading, joinDetails } from '@/i18n/formats';
import { useShop, useVisibility } from '@/shop';
import { ListRow, Money, Text } from '@/ui';
import { getDocumentHref, getDocumentName } from '../documents/document-links';
import { getTenderName } from '../documents/tenders';
import { VoidBadge } from '../documents/VoidBadge';
import { summarizeGoods } from '../sales/summarize-goods';

interface SupplierDocumentRowProps {
  view: SupplierDocumentView;
  /** Set where the screen already names the supplier. */
  isSupplierOmitted?: boolean;
  /** Defaults to opening the document. */
  onPress?: () => void;
}

export function SupplierDocumentRow({
  view,
  isSupplierOmitted,
  onPress,
}: SupplierDocumentRowProps) {
  const { shop, getToday } = useShop();
  const { isCostVisible } = useVisibility();
  const { collection, document, supplier } = view;
  const isVoid = document.status === 'void';
  const date = formatDayHeading(getShopDate(document.at, shop.utcOffsetMinutes), getToday());
  const amount = 'lines' in document ? document.total : document.amount;
  const paid = 'paid' in document && !isVoid ? document.paid : undefined;
  return (
    <ListRow
      title={isSupplierOmitted ? getDocumentName(collection) : (supplier?.name ?? '')}
      subtitle={date}
      description={summarizeContent(view)}
      badges={<VoidBadge document={document} />}
      onPress={onPress ?? (() => router.push(getDocumentHref(collection, document.id)))}
    >
      {isCostVisible && amount !== undefined && (
        <>
          <Money fen={amount} isStruckOut={isVoid} tone={isVoid ? 'muted' : 'text'} />
          {paid !== undefined && <PaymentStatus unpaid={amount - paid} />}
        </>
      )}
    </ListRow>
  );
}

function PaymentStatus({ unpaid }: { unpaid: number }) {
  const amount = formatMoney(unpaid);
  return (
    <Text variant="detail" tone={unpaid > 0 ? 'debt' : 'muted'} align="right">
      {unpaid > 0 ? t`On account ${amount}` : t`Paid in full`}
    </Text>
  );
}

function summarizeContent({ document, products }: SupplierDocumentView): string {
  return 'lines' in document
    ? summarizeGoods(document.lines, products)
    : joinDetails(getTenderName(document), document.note);
}
