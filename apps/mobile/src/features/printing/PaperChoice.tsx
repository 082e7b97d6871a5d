import { useLingui } from '@lingui/react/macro';
import { usePreferences } from '@/preferences';
import { Field, SegmentedChoice } from '@/ui';
import type { Option } from '@/ui';
import type { SlipPaper } from './slip';

const PAPER_OPTIONS: Option<SlipPaper>[] = [
  { value: '58mm', label: '58 mm' },
  { value: '80mm', label: '80 mm' },
  { value: 'A5', label: 'A5' },
];

/** A shop often prints receipts on a roll, and statements and IOUs on sheets. */
export type PaperPreference = 'receiptPaper' | 'statementPaper';

export function PaperChoice({ preference }: { preference: PaperPreference }) {
  const { t } = useLingui();
  return (
    <Field label={t`Paper size`}>
      <SegmentedChoice
        label={t`Paper size`}
        options={PAPER_OPTIONS}
        value={usePreferences((preferences) => preferences[preference])}
        onChange={(paper) => usePreferences.setState({ [preference]: paper })}
      />
    </Field>
  );
}
