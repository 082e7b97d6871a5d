import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/ui';

const SUN_COLOR = '#F2C14E';
const FAR_HILLS_PATH = 'M0 44Q50 14 120 36T250 40T360 26V100H0Z';
const FIELD_PATH = 'M0 58Q180 42 360 56V100H0Z';
/** The furrows converge on the horizon below the sun. */
const FURROWS_PATH = range(-11, 5)
  .map((index) => `M${276 + index * 13} 54L${230 + index * 64} 100h26Z`)
  .join('');

/** Sunrise over a ploughed field, along the bottom of its parent. */
export function FieldsIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="xMidYMin slice">
        <Circle cx={276} cy={34} r={20} fill={SUN_COLOR} />
        <Path d={FAR_HILLS_PATH} fill={colors.hero} />
        <Path d={FAR_HILLS_PATH} fill={colors.onHeroMuted} opacity={0.2} />
        <Path d={FIELD_PATH} fill={colors.heroSoft} />
        <Path d={FURROWS_PATH} fill={colors.onHeroMuted} opacity={0.22} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: 3.6, maxHeight: 220 } });
