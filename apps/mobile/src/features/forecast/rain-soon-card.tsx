import { isWetQuarter, type Place, type Quarter, type RainSoon, rainSoon } from '@weather/core';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useNow } from '../../state/clock';
import { usePhrases } from '../../state/language';
import { useNowcast } from '../../state/weather';
import { type Bar, BarChart } from '../../ui/bar-chart';
import { Card } from '../../ui/card';
import { StatusCard } from '../../ui/status-card';
import { Text } from '../../ui/text';
import { rainSoonSentence } from './rain-soon-sentence';
import { useWording } from './wording';

/** Heavy rain: 8 mm an hour. */
const FULL_BAR_MM = 2;

/** By the square root, so that drizzle shows beside a downpour. */
function barOf(quarter: Quarter): Bar {
  const share = isWetQuarter(quarter) ? Math.sqrt((quarter.precipMm ?? 0) / FULL_BAR_MM) : 0;
  return { key: quarter.time, share };
}

function QuarterChart({ quarters }: Pick<RainSoon, 'quarters'>) {
  const { format, phrases, listed, named } = useWording();
  const amounts = quarters
    .filter(isWetQuarter)
    .map(({ time, precipMm }) => named(format.time(time), precipMm, format.rain));
  const marked = [quarters[Math.floor(quarters.length / 2)], quarters.at(-1)];
  const ticks = marked.flatMap((quarter) => (quarter ? [format.time(quarter.time)] : []));
  return <BarChart label={listed(...amounts)} bars={quarters.map(barOf)} ticks={[phrases.now, ...ticks]} />;
}

/** Left out where the provider has no quarter-hour data. */
export function RainSoonCard({ place }: { place: Place }) {
  const { format, phrases } = useWording();
  const { common } = usePhrases();
  const { data: nowcast, failure, isRefreshing } = useNowcast(place);
  const now = useNow();
  const mayBeCovered = nowcast ? nowcast.covered : failure !== undefined;
  if (!mayBeCovered) return null;

  const soon = nowcast && rainSoon(nowcast, now);
  if (soon && soon.change !== 'dry') {
    return (
      <Card testID="rain-soon" title={phrases.nextTwoHours} icon={Umbrella}>
        <Text>{rainSoonSentence(soon, format, phrases)}</Text>
        <QuarterChart quarters={soon.quarters} />
      </Card>
    );
  }

  const whyNot = isRefreshing && !failure ? common.loading : phrases.rainSoonMissing;
  return <StatusCard testID="rain-soon" icon={Umbrella} message={soon ? phrases.staysDry : whyNot} />;
}
