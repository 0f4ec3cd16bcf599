import {
  AIR_BAND_TOPS,
  type AirScale,
  airAt,
  airBandOf,
  airBetween,
  DAY,
  type Place,
  pollenLevels,
} from '@weather/core';
import Leaf from 'lucide-react-native/icons/leaf';
import { useNow } from '../../state/clock';
import { useFormatter, usePhrases } from '../../state/language';
import { useAir } from '../../state/weather';
import { Card } from '../../ui/card';
import { CreditLine } from '../../ui/credit-line';
import { Gauge } from '../../ui/gauge';
import { Loading, Skeleton } from '../../ui/skeleton';
import { StatusCard } from '../../ui/status-card';
import { Text } from '../../ui/text';
import { PollenList } from './pollen-list';

const READING_HEIGHT = 84;

/** Each band takes the same length of the gauge, however many points of the index it holds. */
function shareOfScale(scale: AirScale, index: number): number {
  const tops = AIR_BAND_TOPS[scale];
  const band = airBandOf(scale, index);
  const bottom = tops[band - 1] ?? 0;
  const top = tops[band] ?? index;
  return (band + (index - bottom) / (top - bottom)) / (tops.length + 1);
}

export function AirCard({ place }: { place: Place }) {
  const { terms, air: phrases } = usePhrases();
  const format = useFormatter();
  const { data: report, failure, isRefreshing } = useAir(place);
  const now = useNow();
  const hour = report && airAt(report, now);

  if (!hour && !failure && (!report || isRefreshing)) {
    return (
      <Card title={phrases.title} icon={Leaf}>
        <Loading>
          <Skeleton height={READING_HEIGHT} />
        </Loading>
      </Card>
    );
  }
  if (!report || !hour) return <StatusCard testID="air" icon={Leaf} message={phrases.missing} />;

  const { scale, credit } = report;
  return (
    <Card testID="air" title={phrases.title} icon={Leaf} detail={phrases.scales[scale]}>
      {hour.index === null ? (
        <Text>{phrases.missing}</Text>
      ) : (
        <Gauge
          value={format.number(Math.round(hour.index))}
          verdict={terms.airBands[scale][airBandOf(scale, hour.index)]}
          share={shareOfScale(scale, hour.index)}
        />
      )}
      <PollenList levels={pollenLevels(airBetween(report, now, now + DAY))} />
      <CreditLine credit={credit} />
    </Card>
  );
}
