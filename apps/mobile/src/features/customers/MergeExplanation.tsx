import { useLingui } from '@lingui/react/macro';
import { Notice } from '@/ui';

export function MergeExplanation() {
  const { t } = useLingui();
  return (
    <Notice
      tone="muted"
      message={t`Both ledgers show as one. No document is changed, and voiding the merge parts them again.`}
    />
  );
}
