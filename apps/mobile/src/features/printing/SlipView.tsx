import { plural } from '@lingui/core/macro';
import type { ComponentRef, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePreferences } from '@/preferences';
import {
  Column,
  getTheme,
  LIGHT_COLORS,
  MAX_CONTENT_WIDTH,
  Notice,
  RADIUS,
  Row,
  SPACE,
  Text,
  ThemeContext,
} from '@/ui';
import type { ColorName } from '@/ui';
import { listItemLines } from './slip';
import type { Slip, SlipField } from './slip';

/** The picture of a longer slip would exhaust the memory of a cheap phone. */
const MAX_VISIBLE_ITEMS = 80;
const ZIGZAG_HEIGHT = 6;
const ZIGZAG_SEGMENT = `l${ZIGZAG_HEIGHT},${ZIGZAG_HEIGHT} ${ZIGZAG_HEIGHT},-${ZIGZAG_HEIGHT}`;
const ZIGZAG_PATH = `M0,0${ZIGZAG_SEGMENT.repeat(Math.ceil(MAX_CONTENT_WIDTH / (2 * ZIGZAG_HEIGHT)))}z`;

export type SlipElement = ComponentRef<typeof View>;

export function countHiddenItems(slip: Slip): number {
  return Math.max(slip.items.length - MAX_VISIBLE_ITEMS, 0);
}

/** Draws a slip as paper. It stays white in dark mode, because `ref` is captured as a picture. */
export function SlipView({ slip, ref }: { slip: Slip; ref?: Ref<SlipElement> }) {
  const isLargeType = usePreferences((preferences) => preferences.isLargeType);
  const lightTheme = getTheme(false, isLargeType);
  return (
    <ThemeContext value={lightTheme}>
      <View>
        <View ref={ref} collapsable={false} role="article" style={styles.paper}>
          <SlipHeading slip={slip} />
          <FieldList fields={slip.facts} labelTone="muted" />
          <View style={styles.rule} />
          {slip.paragraph ? <Text>{slip.paragraph}</Text> : null}
          {slip.items.length > 0 && <SlipItems slip={slip} />}
          <FieldList fields={slip.totals} labelTone="muted" />
          <SlipClosing slip={slip} />
        </View>
        <Svg width="100%" height={ZIGZAG_HEIGHT}>
          <Path d={ZIGZAG_PATH} fill={LIGHT_COLORS.surface} />
        </Svg>
      </View>
    </ThemeContext>
  );
}

function SlipHeading({ slip }: { slip: Slip }) {
  return (
    <Column gap="xs">
      <Text variant="strong" align="center">
        {slip.shopName}
      </Text>
      <Text variant="title" align="center">
        {slip.title}
      </Text>
      {slip.stamp ? (
        <Text variant="title" tone="danger" align="center" style={styles.stamp}>
          {slip.stamp}
        </Text>
      ) : null}
    </Column>
  );
}

function FieldList({ fields, labelTone }: { fields: SlipField[]; labelTone?: ColorName }) {
  return (
    <Column gap="xs">
      {fields.map(({ label, value, isEmphasized }, index) => (
        <Row key={index} role="group" aria-label={label} gap="none" wrap style={styles.field}>
          <Text
            variant={isEmphasized ? 'heading' : 'body'}
            tone={isEmphasized ? 'text' : labelTone}
          >
            {label}
          </Text>
          <Text variant={isEmphasized ? 'title' : 'body'} align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function SlipItems({ slip }: { slip: Slip }) {
  const hiddenCount = countHiddenItems(slip);
  return (
    <>
      {slip.items.slice(0, MAX_VISIBLE_ITEMS).map((item, index) => (
        <Column
          key={index}
          gap="xs"
          style={index > 0 && item.date !== undefined && styles.nextDocument}
        >
          {item.date ? <Text variant="strong">{item.date}</Text> : null}
          <FieldList fields={listItemLines(item)} />
        </Column>
      ))}
      {hiddenCount > 0 && (
        <Notice
          tone="muted"
          message={plural(hiddenCount, {
            one: 'The printout and the PDF have # more line.',
            other: 'The printout and the PDF have # more lines.',
          })}
        />
      )}
      <View style={styles.rule} />
    </>
  );
}

function SlipClosing({ slip }: { slip: Slip }) {
  return (
    <>
      {slip.signatureLabels.map((label) => (
        <Row key={label} align="flex-end" style={styles.signature}>
          <Text tone="muted">{label}</Text>
          <View style={styles.signatureLine} />
        </Row>
      ))}
      {slip.footnotes.length > 0 && (
        <Text variant="detail" tone="muted" align="center">
          {slip.footnotes.join('\n')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { gap: SPACE.md, padding: SPACE.lg, backgroundColor: LIGHT_COLORS.surface },
  stamp: { borderWidth: 2, borderColor: LIGHT_COLORS.danger, borderRadius: RADIUS.sm },
  rule: { height: 1, backgroundColor: LIGHT_COLORS.divider },
  nextDocument: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: LIGHT_COLORS.divider },
  field: { columnGap: SPACE.md },
  value: { flexGrow: 1 },
  signature: { paddingTop: SPACE.lg },
  signatureLine: { flex: 1, height: 1, backgroundColor: LIGHT_COLORS.outline },
});
