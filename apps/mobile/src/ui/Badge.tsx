import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import type { Tone } from './tokens';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }) {
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  return (
    <View
      style={{ backgroundColor, borderRadius: RADIUS.sm, paddingHorizontal: 6, paddingVertical: 1 }}
    >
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
  const backgroundColor = useTheme().colors[`${tone}Soft`];
  const borderRadius = isRound ? RADIUS.full : size * 0.28;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, backgroundColor, borderRadius }}
    >
      {icon ? (
        <Icon name={icon} tone={tone} size={size * 0.55} />
      ) : (
        <Text variant="heading" tone={tone}>
          {[...name.trim()][0]}
        </Text>
      )}
    </Column>
  );
}
