import type { ColorName } from '@/ui';

export interface ChartSeries {
  label: string;
  color: ColorName;
  /** Fen, one for each bar. */
  values: number[];
}

export interface ChartData {
  series: ChartSeries[];
  axisLabels: string[];
  /** `overlaid` draws a part inside its whole. `grouped` draws the series side by side. */
  layout: 'overlaid' | 'grouped';
}
