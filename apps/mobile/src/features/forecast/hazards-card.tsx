import {
  addDays,
  dateOfRow,
  FORECAST_DAYS,
  type Hazard,
  type Hour,
  hazardsIn,
  type LocalDate,
  type Place,
  rowsAhead,
  spellsOf,
  todayAt,
} from '@weather/core';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../state/clock';
import { useForecast } from '../../state/weather';
import { Card } from '../../ui/card';
import { Icon, type IconType } from '../../ui/icon';
import { Text } from '../../ui/text';
import { type ColorName, space } from '../../ui/theme';
import { useWording, type Wording } from './wording';

const SIGNS: Record<Hazard, { icon: IconType; color: ColorName }> = {
  gale: { icon: Wind, color: 'caution' },
  thunder: { icon: CloudLightning, color: 'text' },
  heat: { icon: ThermometerSun, color: 'high' },
  frost: { icon: Snowflake, color: 'low' },
};

/** One day with its hours, or else the days, an unbroken run of them by its first and last. */
function whenOf(spells: readonly Hour[][], week: readonly LocalDate[], { dayName, listed, span }: Wording): string {
  const nameOf = (date: LocalDate) => dayName({ date }, week[0] ?? date);
  const dates = [...new Set(spells.flat().map(dateOfRow))];
  const runs = spellsOf(week, (date) => dates.includes(date)).map((run) => run.map(nameOf));
  const days = listed(...runs.flatMap((names) => (names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names)));
  return dates.length === 1 ? `${days} ${listed(...spells.map(span))}` : days;
}

/** Gales, thunder, heat and frost in the week ahead, as our own forecast shows them. */
export function HazardsCard({ place }: { place: Place }) {
  const wording = useWording();
  const hourly = useForecast(place).data?.hourly ?? [];
  const now = useNow();
  const today = todayAt(hourly, now);
  const week = Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(today, index));
  const hazards = hazardsIn(rowsAhead(hourly, now).filter((row) => week.includes(dateOfRow(row))));
  if (hazards.length === 0) return null;

  const spellsAmong = (rows: readonly Hour[]) => spellsOf(hourly, (row) => rows.includes(row));

  return (
    <Card testID="hazards" title={wording.phrases.hazards}>
      {hazards.map(({ hazard, rows }) => (
        <View key={hazard} accessible style={styles.hazard}>
          <Icon size={24} {...SIGNS[hazard]} />
          <View style={styles.texts}>
            <Text>{wording.format.terms.hazards[hazard]}</Text>
            <Text size="caption" color="muted">
              {whenOf(spellsAmong(rows), week, wording)}
            </Text>
          </View>
        </View>
      ))}
      <Text size="caption" color="muted">
        {wording.phrases.notOfficial}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  hazard: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
