import { createStylesHook, RADIUS, Row, SPACE, Text, TOUCH_SIZE, Touchable } from '@/ui';
import type { PeriodPreset } from './presets';

interface PresetGridProps {
  presets: PeriodPreset[];
  selectedLabel: string | undefined;
  onSelect: (preset: PeriodPreset) => void;
}

/** Two columns, so that each period stands beside the one before it. */
export function PresetGrid({ presets, selectedLabel, onSelect }: PresetGridProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" wrap>
      {presets.map((preset) => {
        const isSelected = preset.label === selectedLabel;
        return (
          <Touchable
            key={preset.label}
            style={[styles.preset, isSelected && styles.selectedPreset]}
            onPress={() => onSelect(preset)}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              tone={isSelected ? 'accent' : 'text'}
              align="center"
            >
              {preset.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preset: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
