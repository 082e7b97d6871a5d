import type { DocumentHeader } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { Badge } from '@/ui';

/** Renders nothing for a posted document. */
export function VoidBadge({
  document,
}: {
  document: Pick<DocumentHeader, 'status' | 'replacedBy'>;
}) {
  const { t } = useLingui();
  if (document.status === 'posted') return null;
  return <Badge tone="muted" label={document.replacedBy ? t`Corrected` : t`Voided`} />;
}
