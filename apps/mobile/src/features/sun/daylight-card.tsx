import type { LocalTime, Sun } from '@weather/core';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatter, usePhrases } from '../../state/language';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { SunPath } from './sun-path';

function SunTime({ name, time, align }: { name: string; time: LocalTime; align?: 'end' }) {
  const format = useFormatter();
  return (
    <View accessible>
      <Text size="caption" color="muted" align={align}>
        {name}
      </Text>
      <Text size={format.measures.clock === '12h' ? 'caption' : 'body'} weight="bold" align={align}>
        {format.time(time)}
      </Text>
    </View>
  );
}

/** How far the sun has come from rising to setting. Undefined on the days near a pole when it does not do both in turn. */
function progressOf({ sunrise, sunset }: Sun, now: number): number | undefined {
  if (!sunrise || !sunset) return undefined;
  const daylight = Date.parse(sunset) - Date.parse(sunrise);
  return daylight > 0 ? (now - Date.parse(sunrise)) / daylight : undefined;
}

export function DaylightCard({ sun, now, style }: { sun: Sun; now: number; style: StyleProp<ViewStyle> }) {
  const { sun: phrases } = usePhrases();
  const { sunrise, sunset, polar } = sun;
  const progress = progressOf(sun, now);
  return (
    <Card testID="daylight" title={phrases.title} icon={Sunrise} style={style}>
      {polar && <Text>{phrases.polar[polar]}</Text>}
      {!polar && !sunrise && !sunset && <Text color="muted">{phrases.missing}</Text>}
      {progress !== undefined && <SunPath progress={progress} />}
      <View style={styles.times}>
        {sunrise ? <SunTime name={phrases.sunrise} time={sunrise} /> : null}
        {sunset ? <SunTime name={phrases.sunset} time={sunset} align="end" /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
