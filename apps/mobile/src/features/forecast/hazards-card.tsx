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

/** One day with its hours, or else the list of days. */
function whenOf(rows: readonly Hour[], today: LocalDate, { dayName, listed, span }: Wording): string {
  const days = [...new Set(rows.map(dateOfRow))].map((date) => dayName({ date }, today));
  return days.length === 1 ? `${days[0]} ${span(rows)}` : listed(...days);
}

/** Gales, thunder, heat and frost in the week ahead, as our own forecast shows them. */
export function HazardsCard({ place }: { place: Place }) {
  const wording = useWording();
  const hourly = useForecast(place).data?.hourly ?? [];
  const now = useNow();
  const today = todayAt(hourly, now);
  const afterWeek = addDays(today, FORECAST_DAYS);
  const hazards = hazardsIn(rowsAhead(hourly, now).filter((row) => dateOfRow(row) < afterWeek));
  if (hazards.length === 0) return null;

  return (
    <Card testID="hazards" title={wording.phrases.hazards}>
      {hazards.map(({ hazard, rows }) => (
        <View key={hazard} accessible style={styles.hazard}>
          <Icon size={24} {...SIGNS[hazard]} />
          <View style={styles.texts}>
            <Text>{wording.format.terms.hazards[hazard]}</Text>
            <Text size="caption" weight="medium" color="muted">
              {whenOf(rows, today, wording)}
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
