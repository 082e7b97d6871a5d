import { addDays, formatMoneyInput } from '@books/ledger';
import { listDailyTotals } from '@books/replica/queries/sales-totals';
import { useLingui } from '@lingui/react/macro';
import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useShop, useShopQuery, useToday, useVisibility } from '@/shop';
import { Card, Section, useTheme } from '@/ui';

const DAY_COUNT = 30;
const HEIGHT = 160;
const AXIS_WIDTH = 48;

export function SalesChart() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isProfitVisible } = useVisibility();
  const today = useToday();
  const [width, setWidth] = useState(AXIS_WIDTH);
  const days =
    useShopQuery(
      listDailyTotals,
      { start: addDays(today, 1 - DAY_COUNT), end: today },
      useShop().shop.utcOffsetMinutes,
    ) ?? [];

  const values = days.flatMap((day) => [day.total, isProfitVisible ? day.profit : 0]);
  const getX = scaleBand(
    days.map((day) => day.date),
    [AXIS_WIDTH, width],
  ).padding(0.25);
  const getY = scaleLinear(
    [Math.min(0, ...values), Math.max(10_000, ...values)],
    [HEIGHT - 8, 8],
  ).nice(3);
  const renderBar = (date: string, fen: number, fill: string) => (
    <Rect
      x={getX(date)}
      y={getY(Math.max(fen, 0))}
      width={getX.bandwidth()}
      height={Math.abs(getY(fen) - getY(0))}
      rx={2}
      fill={fill}
    />
  );
  return (
    <Section title={t`Last 30 days`}>
      <Card>
        <View
          role="img"
          aria-label={t`Last 30 days`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width="100%" height={HEIGHT}>
            {getY.ticks(3).map((fen) => (
              <G key={fen}>
                <Line
                  x1={AXIS_WIDTH}
                  x2={width}
                  y1={getY(fen)}
                  y2={getY(fen)}
                  stroke={colors.divider}
                />
                <SvgText
                  x={0}
                  y={getY(fen) + 4}
                  fontSize={13}
                  fontFamily="sans-serif"
                  fill={colors.muted}
                >
                  {formatMoneyInput(fen)}
                </SvgText>
              </G>
            ))}
            {days.map(({ date, total, profit }) => (
              <G key={date}>
                {renderBar(date, total, colors.chartFill)}
                {isProfitVisible && renderBar(date, profit, colors.accent)}
              </G>
            ))}
          </Svg>
        </View>
      </Card>
    </Section>
  );
}
