import { useLingui } from '@lingui/react/macro';
import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '@/ui';
import { formatAxisMoney, listLabelledIndexes } from './axis-labels';
import type { ChartData } from './chart-data';

const MARKER_RADIUS = 4;
const PLOT_TOP = 14;
const PLOT_BOTTOM = 150;
const HEIGHT = 174;
const TICK_COUNT = 3;
/** Gives a chart without sales an axis of ¥0 to ¥100. */
const MIN_AXIS_FEN = 10_000;
const MAX_BAR_WIDTH = 36;
const BAR_TO_STEP_RATIO = 0.72;

interface BarPlotProps extends ChartData {
  label: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Bars of money with both axes. A tap anywhere selects the nearest bar, however thin it is. */
export function BarPlot({
  label,
  series,
  axisLabels,
  layout,
  selectedIndex,
  onSelect,
}: BarPlotProps) {
  const { i18n } = useLingui();
  const { colors, type } = useTheme();
  const [width, setWidth] = useState(0);

  const { fontSize } = type.tag;
  const left = fontSize * 3.4;
  const right = width - fontSize;
  const barCount = axisLabels.length;
  const step = (right - left) / barCount;
  const getCenter = (index: number) => left + (index + 0.5) * step;
  const groupWidth = Math.min(step * BAR_TO_STEP_RATIO, MAX_BAR_WIDTH);
  const barWidth = layout === 'grouped' ? groupWidth / series.length : groupWidth;
  const seriesOffset = layout === 'grouped' ? barWidth : 0;
  const labelledIndexes = listLabelledIndexes(
    barCount,
    Math.floor((right - left) / (fontSize * 3.4)),
  );

  const allValues = series.flatMap(({ values }) => values);
  const getY = scaleLinear(
    [Math.min(0, ...allValues), Math.max(MIN_AXIS_FEN, ...allValues)],
    [PLOT_BOTTOM, PLOT_TOP],
  ).nice();

  function selectAt(x: number): void {
    onSelect(clamp(Math.floor((x - left) / step), 0, barCount - 1));
  }

  return (
    <View
      role="img"
      aria-label={label}
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => selectAt(event.nativeEvent.locationX)}
    >
      {right > left && barCount > 0 && (
        <Svg width={width} height={HEIGHT}>
          <G transform={`translate(${getCenter(selectedIndex)} 0)`}>
            <Line
              y1={MARKER_RADIUS}
              y2={PLOT_BOTTOM}
              stroke={colors.accent}
              strokeDasharray="3 3"
            />
            <Circle cy={MARKER_RADIUS} r={MARKER_RADIUS} fill={colors.accent} />
          </G>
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
              <SvgText key={index} x={getCenter(index)} y={HEIGHT - 4} textAnchor="middle">
                {axisLabels[index]}
              </SvgText>
            ))}
          </G>
          {series.map(({ color, values }, seriesIndex) => (
            <G key={color} fill={colors[color]}>
              {values.map((fen, index) => (
                <Rect
                  key={index}
                  x={getCenter(index) - groupWidth / 2 + seriesIndex * seriesOffset}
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

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must therefore never be a bar.
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
