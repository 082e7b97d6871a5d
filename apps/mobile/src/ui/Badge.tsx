import { memoize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { useBackgroundStyles } from './theme';
import { RADIUS } from './tokens';
import type { Tone } from './tokens';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, useBackgroundStyles()[`${tone}Soft`]]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

interface MonogramProps {
  /** Its first character is shown, unless there is an `icon`. */
  name?: string;
  icon?: IconName;
  tone?: Tone;
  isRound?: boolean;
  size?: number;
}

export function Monogram({ name = '', icon, tone = 'accent', isRound, size = 44 }: MonogramProps) {
  const background = useBackgroundStyles()[`${tone}Soft`];
  const { monogram } = getMonogramStyles(size);
  return (
    <View aria-hidden style={[monogram, background, isRound && styles.round]}>
      {icon ? (
        <Icon name={icon} tone={tone} size={size * 0.55} />
      ) : (
        <Text variant="heading" tone={tone}>
          {[...name.trim()][0]}
        </Text>
      )}
    </View>
  );
}

const getMonogramStyles = memoize((size: number) =>
  StyleSheet.create({
    monogram: {
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: size * 0.28,
    },
  }),
);

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.sm, paddingHorizontal: 6, paddingVertical: 1 },
  round: { borderRadius: RADIUS.full },
});
