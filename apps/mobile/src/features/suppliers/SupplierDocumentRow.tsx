import { formatMoney } from '@books/ledger';
import type { SupplierDocumentView } from '@books/replica/queries/supplier-documents';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { joinDetails } from '@/i18n/formats';
import { useVisibility } from '@/shop';
import { getDocumentHref } from '../documents/document-links';
import { DocumentRow } from '../documents/DocumentRow';
import { getTenderName } from '../documents/tenders';
import { useShortDate } from '../documents/use-short-date';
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
  const formatDay = useShortDate();
  const { isCostVisible } = useVisibility();
  const { collection, document, supplier } = view;
  const date = formatDay(document.at);
  const content = summarizeContent(view);
  const amount = 'lines' in document ? document.total : document.amount;
  const texts = isSupplierOmitted
    ? { title: content, detail: date }
    : { title: supplier?.name ?? '', detail: date, description: content };
  return (
    <DocumentRow
      {...texts}
      {...(isCostVisible && describePayment(view))}
      document={document}
      figure={isCostVisible && amount !== undefined ? formatMoney(amount) : undefined}
      onPress={onPress ?? (() => router.push(getDocumentHref(collection, document.id)))}
    />
  );
}

function describePayment({ document }: SupplierDocumentView) {
  if (!('paid' in document) || document.paid === undefined || document.total === undefined)
    return undefined;
  if (document.paid >= document.total) return { outcome: t`Paid in full` };
  const amount = formatMoney(document.total - document.paid);
  return { outcome: t`${amount} on account`, outcomeTone: 'debt' } as const;
}

function summarizeContent({ document, products }: SupplierDocumentView): string {
  return 'lines' in document
    ? summarizeGoods(document.lines, products)
    : joinDetails(getTenderName(document), document.note);
}
