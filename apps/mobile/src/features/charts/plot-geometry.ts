import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { listLabelledIndexes } from './axis-labels';
import type { ChartData } from './chart-data';

export const PLOT_HEIGHT = 174;
export const BARS_BOTTOM = 150;
const BARS_TOP = 14;
/** Gives a chart without sales an axis of ¥0 to ¥100. */
const MIN_AXIS_FEN = 10_000;
const MAX_BAR_WIDTH = 36;
const BAR_TO_STEP_RATIO = 0.72;
/** The width of an axis label, in multiples of its font size. */
const LABEL_WIDTH_RATIO = 3.4;

export type PlotGeometry = ReturnType<typeof getPlotGeometry>;

/** Lays out a plot that is `width` points wide, with axis labels of `fontSize`. */
export function getPlotGeometry(
  { series, axisLabels, layout }: ChartData,
  width: number,
  fontSize: number,
) {
  const labelWidth = fontSize * LABEL_WIDTH_RATIO;
  const left = labelWidth;
  const right = width - fontSize;
  const barCount = axisLabels.length;
  const step = (right - left) / barCount;
  const groupWidth = Math.min(step * BAR_TO_STEP_RATIO, MAX_BAR_WIDTH);
  const barWidth = layout === 'grouped' ? groupWidth / series.length : groupWidth;
  const seriesOffset = layout === 'grouped' ? barWidth : 0;
  const allValues = series.flatMap(({ values }) => values);
  const domain = [Math.min(0, ...allValues), Math.max(MIN_AXIS_FEN, ...allValues)];
  const getCenterX = (index: number) => left + (index + 0.5) * step;
  return {
    left,
    right,
    barWidth,
    labelledIndexes: listLabelledIndexes(barCount, Math.floor((right - left) / labelWidth)),
    getCenterX,
    getBarX: (index: number, seriesIndex: number) =>
      getCenterX(index) - groupWidth / 2 + seriesIndex * seriesOffset,
    getY: scaleLinear(domain, [BARS_BOTTOM, BARS_TOP]).nice(),
    getNearestIndex: (x: number) => clamp(Math.floor((x - left) / step), 0, barCount - 1),
  };
}
