import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/ui';
import { formatAxisMoney } from './axis-labels';
import type { ChartData } from './chart-data';
import { BARS_BOTTOM, getPlotGeometry, PLOT_HEIGHT } from './plot-geometry';
import type { PlotGeometry } from './plot-geometry';

const MARKER_RADIUS = 4;
const TICK_COUNT = 3;

interface BarPlotProps extends ChartData {
  label: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Bars of money with both axes. A tap anywhere selects the nearest bar, however thin it is. */
export function BarPlot({ label, selectedIndex, onSelect, ...data }: BarPlotProps) {
  const { colors, type } = useTheme();
  const [width, setWidth] = useState(0);
  const geometry = getPlotGeometry(data, width, type.tag.fontSize);
  const { left, right, barWidth, getBarX, getCenterX, getY, getNearestIndex } = geometry;
  return (
    <View
      role="img"
      aria-label={label}
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => onSelect(getNearestIndex(event.nativeEvent.locationX))}
    >
      {right > left && data.axisLabels.length > 0 && (
        <Svg width={width} height={PLOT_HEIGHT}>
          <G transform={`translate(${getCenterX(selectedIndex)} 0)`}>
            <Line
              y1={MARKER_RADIUS}
              y2={BARS_BOTTOM}
              stroke={colors.accent}
              strokeDasharray="3 3"
            />
            <Circle cy={MARKER_RADIUS} r={MARKER_RADIUS} fill={colors.accent} />
          </G>
          <Axes geometry={geometry} axisLabels={data.axisLabels} />
          {data.series.map(({ color, values }, seriesIndex) => (
            <G key={color} fill={colors[color]}>
              {values.map((fen, index) => (
                <Rect
                  key={index}
                  x={getBarX(index, seriesIndex)}
                  y={getY(Math.max(fen, 0))}
                  width={barWidth}
                  height={Math.abs(getY(fen) - getY(0))}
                  rx={1.5}
                />
              ))}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}

function Axes({ geometry, axisLabels }: { geometry: PlotGeometry; axisLabels: string[] }) {
  const { i18n } = useLingui();
  const { colors, type } = useTheme();
  const { fontSize } = type.tag;
  const { left, right, labelledIndexes, getCenterX, getY } = geometry;
  return (
    <G fontSize={fontSize} fontFamily="sans-serif" fill={colors.muted}>
      {getY.ticks(TICK_COUNT).map((fen) => (
        <G key={fen} transform={`translate(0 ${getY(fen)})`}>
          <Line x1={left} x2={right} stroke={fen === 0 ? colors.outline : colors.divider} />
          <SvgText x={left - 6} y={fontSize / 3} textAnchor="end">
            {formatAxisMoney(fen, i18n.locale)}
          </SvgText>
        </G>
      ))}
      {labelledIndexes.map((index) => (
        <SvgText key={index} x={getCenterX(index)} y={PLOT_HEIGHT - 4} textAnchor="middle">
          {axisLabels[index]}
        </SvgText>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must therefore never be a bar.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
