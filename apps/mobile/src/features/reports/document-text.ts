import type { DocumentSummary } from '@books/replica/queries/document-summaries';
import { plural } from '@lingui/core/macro';
import { joinDetails } from '@/i18n/formats';

/** Says in a few words what a document was for: `复合肥等3种`, `房租`. */
export function describeContents(summary: DocumentSummary | undefined): string {
  if (!summary) return '';
  const [firstName = ''] = summary.productNames;
  const productCount = summary.productNames.length;
  const goods =
    productCount > 1
      ? plural(productCount, { offset: 1, other: `${firstName} and # more` })
      : firstName;
  return joinDetails(goods, summary.remark);
}
