import { currentAt, type Place, weekAt } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../state/clock';
import { useForecast } from '../../state/weather';
import { GUTTER, useHasLargeText } from '../../ui/use-layout';
import { DaylightCard } from './daylight-card';
import { UvCard } from './uv-card';

/** The UV index and the sun's times, side by side. */
export function SunCards({ place }: { place: Place }) {
  const { data: forecast } = useForecast(place);
  const now = useNow();
  const isStacked = useHasLargeText();
  const [today, tomorrow] = forecast ? weekAt(forecast, now) : [];
  if (!forecast || !today) return null;

  const half = !isStacked && styles.half;
  const index = currentAt(forecast, now)?.uvIndex ?? null;
  return (
    <View style={[styles.pair, !isStacked && styles.inLine]}>
      <UvCard index={index} peakToday={today.uvMax} peakTomorrow={tomorrow?.uvMax ?? null} style={half} />
      <DaylightCard sun={today} now={now} style={half} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: GUTTER },
  inLine: { flexDirection: 'row' },
  half: { flex: 1 },
});
