import type { VillageDebt } from '@books/replica/queries/debtors';
import { useLingui } from '@lingui/react/macro';
import { Chip, ChipScroller } from '@/ui';
import { getVillageLabel } from './debt-texts';

interface VillageChoiceProps {
  debts: VillageDebt[] | undefined;
  /** Adds a choice of all villages, whose value is undefined. */
  hasAllOption?: boolean;
  value: string | undefined;
  onChange: (village: string | undefined) => void;
}

export function VillageChoice({ debts, hasAllOption, value, onChange }: VillageChoiceProps) {
  const { t } = useLingui();
  return (
    <ChipScroller>
      {hasAllOption && (
        <Chip
          role="radio"
          label={t`All`}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
      )}
      {debts?.map(({ village }) => (
        <Chip
          key={village}
          role="radio"
          label={getVillageLabel(village)}
          isSelected={village === value}
          onPress={() => onChange(village)}
        />
      ))}
    </ChipScroller>
  );
}
