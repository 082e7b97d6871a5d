import { Chip, ChipScroller } from '@/ui';
import type { Option } from '@/ui';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of several options, on a line that scrolls sideways. */
export function FilterChips<Value extends string | undefined>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ChipScroller>
      {options.map((option) => (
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
