import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { space, TYPE_SIZES } from '../../../ui/theme';
import { WeatherSymbol } from '../../../ui/weather-symbol';
import { isDry } from '../is-dry';
import { PointLabel } from '../point-label';
import { RainFigure } from '../rain-figure';
import { WindForce } from '../wind-force';
import { useWording } from '../wording';
import { DayButton, type DayProps } from './day-button';

const SYMBOL_SIZE = 38;

/** The weekday, date and symbol above the lines. */
export const columnHeadAt = (textScale: number) =>
  2 * TYPE_SIZES.caption.lineHeight * textScale + SYMBOL_SIZE + space.md;

interface Props extends DayProps {
  plotHeight: number;
  highY: number | null;
  lowY: number | null;
}

export const DayColumn = memo(function DayColumn({ plotHeight, highY, lowY, ...button }: Props) {
  const { day, today, isChosen } = button;
  const { format, phrases, temperature } = useWording();
  const headHeight = columnHeadAt(useTextScale());
  return (
    <DayButton {...button} style={styles.column}>
      <View style={[styles.head, { height: headHeight }]}>
        <Text
          size="caption"
          weight={isChosen ? 'bold' : 'medium'}
          color={isChosen ? 'link' : 'text'}
          align="center"
          style={styles.weekday}
        >
          {day.date === today ? phrases.shortToday : format.shortWeekday(day.date)}
        </Text>
        <Text size="caption" color="muted">
          {Number(day.date.slice(-2))}
        </Text>
        <WeatherSymbol code={day.weatherCode} night={!day.isDay} size={SYMBOL_SIZE} />
      </View>
      <View style={[styles.plot, { height: plotHeight }]}>
        <PointLabel side="above" y={highY ?? plotHeight / 2} text={temperature(day.maxC)} />
        {lowY !== null && <PointLabel side="below" y={lowY} text={temperature(day.minC)} />}
      </View>
      <View style={styles.rain}>{!isDry(day) && <RainFigure rain={day} />}</View>
      <WindForce force={day.beaufort} fromDeg={day.windDirDeg} />
    </DayButton>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', paddingBottom: space.sm },
  head: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'space-between', paddingTop: space.sm },
  weekday: { alignSelf: 'stretch', marginHorizontal: -space.sm, pointerEvents: 'none' },
  plot: { alignSelf: 'stretch' },
  rain: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: 2 },
});
