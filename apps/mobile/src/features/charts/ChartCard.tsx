import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, IconButton, Money, Row, SPACE, Stat, Text, useTheme } from '@/ui';
import { BarPlot } from './BarPlot';
import type { ChartData } from './chart-data';

interface ChartCardProps extends ChartData {
  label: string;
  /** The full name of each bar. Titles are unique. */
  titles: string[];
  onOpen: (index: number) => void;
}

/** A bar chart whose legend shows the figures of the selected bar, at first the last one. */
export function ChartCard({ titles, onOpen, ...plotProps }: ChartCardProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [selectedTitle, setSelectedTitle] = useState('');
  const lastIndex = titles.length - 1;
  const selectedIndex = titles.includes(selectedTitle) ? titles.indexOf(selectedTitle) : lastIndex;
  const selectBar = (index: number) => setSelectedTitle(titles[index] ?? '');
  return (
    <Card padding="xs" gap="none">
      <Row gap="none">
        <IconButton
          label={t`Previous bar`}
          icon="chevron-left"
          tone="muted"
          isDisabled={selectedIndex <= 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <Text variant="strong" align="center">
          {titles[selectedIndex]}
        </Text>
        <IconButton
          label={t`Next bar`}
          icon="chevron-right"
          tone="muted"
          isDisabled={selectedIndex >= lastIndex}
          onPress={() => selectBar(selectedIndex + 1)}
        />
        <Column fill />
        <Button variant="plain" label={t`View bills`} onPress={() => onOpen(selectedIndex)} />
      </Row>
      <Row wrap style={styles.legend}>
        {plotProps.series.map(({ label, color, values }) => (
          <Row key={color} gap="sm" align="stretch" style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Stat label={label}>
              <Money fen={values[selectedIndex] ?? 0} />
            </Stat>
          </Row>
        ))}
      </Row>
      <Column padding="xs">
        <BarPlot {...plotProps} selectedIndex={selectedIndex} onSelect={selectBar} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  legendItem: { flexGrow: 1, minWidth: '45%' },
  swatch: { width: 8, borderRadius: 2, marginVertical: SPACE.xs },
});
