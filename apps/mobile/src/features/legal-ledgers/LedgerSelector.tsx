import type { DateRange, ProductKind } from '@books/ledger';
import type { LedgerSide } from '@books/replica/queries/legal-ledgers';
import { useLingui } from '@lingui/react/macro';
import { Column, SegmentedChoice } from '@/ui';
import { PeriodPicker } from '../periods/PeriodPicker';
import { getKindName } from '../products/product-kinds';
import { FilterChips } from '../reports/FilterChips';
import { LEDGER_KINDS } from './ledger-kinds';

export interface LedgerSelection {
  side: LedgerSide;
  kind: ProductKind;
  period: DateRange;
}

interface LedgerSelectorProps {
  value: LedgerSelection;
  onChange: (selection: LedgerSelection) => void;
}

export function LedgerSelector({ value, onChange }: LedgerSelectorProps) {
  const { t } = useLingui();
  const sides = [
    { value: 'sales', label: t`Sales ledger` },
    { value: 'purchases', label: t`Purchase ledger` },
  ] as const;
  return (
    <Column gap="xs">
      <SegmentedChoice
        label={t`Legal ledgers`}
        options={sides}
        value={value.side}
        onChange={(side) => onChange({ ...value, side })}
      />
      <FilterChips
        options={LEDGER_KINDS.map((kind) => ({ value: kind, label: getKindName(kind) }))}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
      <PeriodPicker value={value.period} onChange={(period) => onChange({ ...value, period })} />
    </Column>
  );
}
