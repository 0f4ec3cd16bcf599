import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { WeatherSymbol } from '../../../ui/weather-symbol';
import { isDry } from '../is-dry';
import { RainFigure } from '../rain-figure';
import { WindForce } from '../wind-force';
import { useWording } from '../wording';
import { DayButton, type DayProps } from './day-button';

/** A day at a text size too large for seven columns. */
export const DayRow = memo(function DayRow(props: DayProps) {
  const { day, today, isChosen } = props;
  const { dayName, temperature } = useWording();
  return (
    <DayButton {...props} style={styles.day}>
      <View style={styles.line}>
        <Text weight="medium" color={isChosen ? 'link' : 'text'} style={styles.name}>
          {dayName(day, today)}
        </Text>
        <WeatherSymbol code={day.weatherCode} night={!day.isDay} size={48} />
      </View>
      <View style={[styles.line, styles.wrapping]}>
        <Text weight="bold">{temperature(day.maxC)}</Text>
        <Text color="muted" style={styles.low}>
          {temperature(day.minC)}
        </Text>
        <View style={styles.line}>
          {!isDry(day) && <RainFigure rain={day} />}
          <WindForce force={day.beaufort} fromDeg={day.windDirDeg} />
        </View>
      </View>
    </DayButton>
  );
});

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  name: { flex: 1 },
  low: { flexGrow: 1 },
});
