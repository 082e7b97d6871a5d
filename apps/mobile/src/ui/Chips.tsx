import { Children, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function Chip({ label, isSelected, role = 'checkbox', onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text tone={isSelected ? 'onAccent' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. Until it does, only those that can be in view render. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [hasScrolled, setHasScrolled] = useState(false);
  const maxVisibleCount = Math.ceil(useWindowDimensions().width / TOUCH_SIZE);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      scrollEventThrottle={100}
      onScroll={() => setHasScrolled(true)}
    >
      {Children.toArray(children).slice(0, hasScrolled ? undefined : maxVisibleCount)}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of several options, as chips that wrap. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" wrap style={{ columnGap: SPACE.sm }}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const SEGMENT_COLORS = {
  surface: { track: 'mutedSoft', selected: 'surface', label: 'muted', selectedLabel: 'accent' },
  hero: { track: 'heroSoft', selected: 'onHero', label: 'onHeroMuted', selectedLabel: 'hero' },
} as const;

/** One of two to five short options. They wrap only where large type leaves too little width. */
export function SegmentedChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
  background = 'surface',
}: ChoiceProps<Value> & { background?: keyof typeof SEGMENT_COLORS }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const palette = SEGMENT_COLORS[background];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[palette.track] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const segmentColors = {
          borderColor: colors[palette.track],
          backgroundColor: colors[isSelected ? palette.selected : palette.track],
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, segmentColors]}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              tone={isSelected ? palette.selectedLabel : palette.label}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chipTarget: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 3,
    borderRadius: RADIUS.md,
  },
}));
