import { formatMoney, getShopDate } from '@books/ledger';
import { listProductIds } from '@books/replica/queries/documents';
import type { SupplierDocumentView } from '@books/replica/queries/supplier-documents';
import { t } from '@lingui/core/macro';
import { uniq } from 'es-toolkit';
import { router } from 'expo-router';
import { formatDayHeading, formatStock, joinDetails } from '@/i18n/formats';
import { useShop, useVisibility } from '@/shop';
import { ListRow, Money, Text } from '@/ui';
import { getDocumentHref } from '../documents/document-links';
import { getTenderName } from '../documents/tenders';
import { VoidBadge } from '../documents/VoidBadge';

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
      title={isSupplierOmitted ? date : (supplier?.name ?? '')}
      subtitle={isSupplierOmitted ? summarizeContent(view) : `${date}\n${summarizeContent(view)}`}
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
  if (!('lines' in document)) return joinDetails(getTenderName(document), document.note);
  const [firstLine] = document.lines;
  const product = products[firstLine?.productId ?? ''];
  const name = product?.name ?? '';
  if (firstLine && document.lines.length === 1)
    return joinDetails(name, formatStock(firstLine.qty, product));
  const productCount = uniq(listProductIds(document)).length;
  return productCount === 1 ? name : t`${name} and others, ${productCount} products`;
}
