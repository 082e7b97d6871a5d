import { Chip, ChipScroller } from '@/ui';

interface PresetChipsProps {
  presets: string[];
  value: string;
  onPick: (preset: string) => void;
}

/** The usual values of the text field above, one tap each. */
export function PresetChips({ presets, value, onPick }: PresetChipsProps) {
  return (
    <ChipScroller>
      {presets.map((preset) => (
        <Chip
          key={preset}
          label={preset}
          isSelected={preset === value}
          onPress={() => onPick(preset)}
        />
      ))}
    </ChipScroller>
  );
}

/** Makes `setValue` count as the user's own input. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };
