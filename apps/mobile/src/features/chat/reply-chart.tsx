import { type ChatChart, dateOf, type Formatter, hourOf, type LocalTime } from '@weather/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter, usePhrases } from '../../state/language';
import { BarChart } from '../../ui/bar-chart';
import { dotted } from '../../ui/dotted';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-layout';

const WIDTH_FOR_SEVEN_NAMES = 375;
const FEWEST_WITH_A_MIDDLE = 7;
const DAYTIME = { from: 7, to: 21 };

interface Scale {
  /** The values of an empty and a full bar. They are far enough apart that a trifle never fills the chart. */
  range(least: number, most: number): [number, number];
  write(format: Formatter, value: number): string;
}

const SCALES: Record<ChatChart['measure'], Scale> = {
  precipProb: { range: () => [0, 100], write: (format, chance) => format.percent(chance) },
  precipMm: { range: (_, most) => [0, Math.max(most, 1.5)], write: (format, mm) => format.rain(mm) },
  tempC: { range: (least, most) => [least - 3, most], write: (format, celsius) => format.temperature(celsius) },
  windKmh: { range: (_, most) => [0, Math.max(most, 40)], write: (format, kmh) => format.speed(kmh) },
  uvIndex: { range: (_, most) => [0, Math.max(most, 8)], write: (format, index) => format.number(Math.round(index)) },
};

const COLORS = { precipProb: 'low', precipMm: 'low', tempC: 'high', windKmh: 'outline', uvIndex: 'outline' } as const;

/** A whole day is drawn without its night, unless the reply or the peak is there. */
function worthDrawing({ step, points }: ChatChart, peak: number) {
  const isWholeDay = step === 'hour' && points.every(({ time }, index) => hourOf(time) === index);
  const daytime = points.slice(DAYTIME.from, DAYTIME.to + 1);
  const holdsAll = points.every((point) => !point.highlight || daytime.includes(point));
  const holdsPeak = daytime.some(({ value }) => value === peak);
  return isWholeDay && points.length > DAYTIME.to && holdsAll && holdsPeak ? daytime : points;
}

function DayNames({ names }: { names: string[] }) {
  return (
    <View aria-hidden style={styles.days}>
      {names.map((name) => (
        <Text key={name} size="caption" color="muted" align="center" numberOfLines={1} style={styles.day}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/** Its labels are in the interface's language and direction, like the charts on Main. */
export function ReplyChart(chart: ChatChart) {
  const { measure, step } = chart;
  const format = useFormatter();
  const { chat } = usePhrases();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { range, write } = SCALES[measure];
  const nameOf = (time: LocalTime) => (step === 'day' ? format.shortWeekday(dateOf(time)) : format.time(time));

  const values = chart.points.flatMap(({ value }) => value ?? []);
  const most = Math.max(...values);
  const points = worthDrawing(chart, most);
  const [empty, full] = range(Math.min(...values), most);
  const bars = points.map(({ time, value, highlight }) => ({
    key: time,
    share: value === null ? null : (value - empty) / (full - empty),
    strong: highlight,
  }));
  const figures = points.flatMap(({ time, value }) =>
    value === null ? [] : `${nameOf(time)} ${write(format, value)}`,
  );
  const isEachNamed = step === 'day' && !hasLargeText && width >= WIDTH_FOR_SEVEN_NAMES;
  const names = points.map(({ time }) => nameOf(time));
  const middle = hasLargeText || names.length < FEWEST_WITH_A_MIDDLE ? 0 : Math.floor(names.length / 2);
  const ticks = names.filter((_, index) => [0, middle, names.length - 1].includes(index));

  return (
    <View style={styles.chart}>
      <Text size="caption" color="muted">
        {dotted(chat.measures[measure], chat.upTo(write(format, most)))}
      </Text>
      <BarChart label={figures.join(', ')} bars={bars} color={COLORS[measure]} ticks={isEachNamed ? [] : ticks} />
      {isEachNamed && <DayNames names={names} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  days: { flexDirection: 'row', marginTop: -space.xs },
  day: { flex: 1 },
});
