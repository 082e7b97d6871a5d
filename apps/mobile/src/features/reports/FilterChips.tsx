import { Chip, ChipScroller } from '@/ui';
import type { Option } from '@/ui';

interface FilterChipsProps<Value> {
  /** Names the first chip, which clears the filter. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value extends string>({
  allLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipScroller>
      {[{ value: undefined, label: allLabel }, ...options].map((option) => (
        <Chip
          key={option.value ?? ''}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
}
