import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { Binding } from '@/forms';
import { Chip, ChipScroller } from '@/ui';

interface PresetChipsProps {
  presets: string[];
  onPick?: (preset: string) => void;
}

/** The usual values of the text field with the same `name`, one tap each. */
export function PresetChips<Inputs extends FieldValues, Output>({
  presets,
  onPick,
  ...binding
}: PresetChipsProps & Binding<Inputs, Output>) {
  const { value, onChange } = useController(binding).field;

  function pickPreset(preset: string) {
    onChange(preset);
    onPick?.(preset);
  }

  return (
    <ChipScroller>
      {presets.map((preset) => (
        <Chip
          key={preset}
          label={preset}
          isSelected={preset === value}
          onPress={() => pickPreset(preset)}
        />
      ))}
    </ChipScroller>
  );
}
