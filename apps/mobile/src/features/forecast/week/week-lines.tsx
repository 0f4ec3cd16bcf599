import { spellsOf } from '@weather/core';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { DirectedView } from '../../../ui/directed-view';
import { useTheme } from '../../../ui/theme';
import { useDirection } from '../../../ui/ui-context';
import { curveThrough, LINE_WIDTH } from '../plot';

/** gifted-charts draws this much above where its box begins. */
const CHART_OVERHANG = 1;
const BAND_OPACITY = 0.16;

interface Column {
  highY: number | null;
  lowY: number | null;
}

/** The area between the two lines, broken where a day lacks a figure. */
function bandBetween(placed: readonly (Column & { x: number })[]): string {
  return spellsOf(placed, ({ highY, lowY }) => highY !== null && lowY !== null)
    .map((run) => {
      const highs = run.map(({ x, highY }) => ({ x, y: highY ?? 0 }));
      const lows = run.map(({ x, lowY }) => ({ x, y: lowY ?? 0 }));
      return `M${curveThrough(highs)}L${curveThrough(lows.reverse())}Z`;
    })
    .join('');
}

interface Props {
  columns: readonly Column[];
  top: number;
  width: number;
  height: number;
}

/**
 * Only a picture: it takes no touches and holds no text. gifted-charts is given heights, not temperatures,
 * because it clips what is below zero, and it always draws from the left.
 */
export const WeekLines = memo(function WeekLines({ columns, top, width, height }: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  const fromLeft = useDirection() === 'rtl' ? [...columns].reverse() : columns;
  const spacing = width / columns.length;
  const placed = fromLeft.map((column, index) => ({ ...column, x: (index + 0.5) * spacing }));
  const pointAt = (y: number | null) => ({ value: y === null ? undefined : height - y });
  // The library's own dots carry touch handlers, which React reports as errors on the web.
  const dotsAt = (line: keyof Column, fill: string) =>
    placed.map(({ x, [line]: y }) => y !== null && <Circle key={x} cx={x} cy={y} r={LINE_WIDTH + 1} fill={fill} />);
  return (
    <DirectedView testID="week-lines" aria-hidden direction="ltr" style={[styles.lines, { top, height }]}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.high} />
            <Stop offset={1} stopColor={colors.low} />
          </LinearGradient>
        </Defs>
        <Path d={bandBetween(placed)} fill={`url(#${gradientId})`} opacity={BAND_OPACITY} />
        {dotsAt('highY', colors.high)}
        {dotsAt('lowY', colors.low)}
      </Svg>
      <View style={styles.chart}>
        <LineChart
          data={fromLeft.map(({ highY }) => pointAt(highY))}
          data2={fromLeft.map(({ lowY }) => pointAt(lowY))}
          color1={colors.high}
          color2={colors.low}
          hideDataPoints
          thickness={LINE_WIDTH}
          curved
          curveType={CurveType.QUADRATIC}
          interpolateMissingValues={false}
          width={width}
          height={height}
          maxValue={height}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          xAxisThickness={0}
          disableScroll
        />
      </View>
    </DirectedView>
  );
});

const styles = StyleSheet.create({
  lines: { position: 'absolute', width: '100%', overflow: 'hidden', pointerEvents: 'none' },
  chart: { position: 'absolute', width: '100%', top: CHART_OVERHANG },
});
