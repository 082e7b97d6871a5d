import { formatMoney } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Stat, Text, Touchable, useTheme } from '@/ui';

/** The characters of the largest type that fit across a small phone. */
const MAX_DISPLAY_LENGTH = 12;
/** Keeps the line's height while its figure loads. */
const NO_BREAK_SPACE = '\u00a0';

interface HeroFigureProps {
  label: string;
  /** Undefined while loading. */
  fen: number | undefined;
  isStruckOut?: boolean;
  /** Opens the documents behind the figure. */
  onPress?: () => void;
}

/** The leading figure of a hero card. */
export function HeroFigure({ label, fen, isStruckOut, onPress }: HeroFigureProps) {
  const { t } = useLingui();
  const { scale, type } = useTheme();
  const text = fen === undefined ? NO_BREAK_SPACE : formatMoney(fen);
  return (
    <View>
      <Stat label={label} tone="onHeroMuted">
        <Text
          variant={text.length * scale > MAX_DISPLAY_LENGTH ? 'figure' : 'display'}
          tone="onHero"
          isStruckOut={isStruckOut}
          style={{ lineHeight: type.display.lineHeight }}
        >
          {text}
        </Text>
      </Stat>
      {onPress && (
        <Touchable
          label={t`View bills: ${label}`}
          style={StyleSheet.absoluteFill}
          onPress={onPress}
        >
          <Row gap="none" justify="flex-end">
            <Text variant="detail" tone="onHeroMuted">{t`View bills`}</Text>
            <Icon name="chevron-right" tone="onHeroMuted" size={20} />
          </Row>
        </Touchable>
      )}
    </View>
  );
}

/** A lesser figure of a hero card. `text` is undefined while loading. */
export function HeroStat({ label, text }: { label: string; text: string | undefined }) {
  return (
    <Stat label={label} tone="onHeroMuted">
      <Text variant="heading" tone="onHero">
        {text ?? NO_BREAK_SPACE}
      </Text>
    </Stat>
  );
}
