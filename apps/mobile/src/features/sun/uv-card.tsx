import { uvBandOf } from '@weather/core';
import SunIcon from 'lucide-react-native/icons/sun';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatter, usePhrases } from '../../state/language';
import { Card } from '../../ui/card';
import { Gauge } from '../../ui/gauge';
import { Text } from '../../ui/text';

const EXTREME_INDEX = 11;

interface Props {
  index: number | null;
  /** Of the hours still ahead. */
  peakToday: number | null;
  peakTomorrow: number | null;
  style: StyleProp<ViewStyle>;
}

export function UvCard({ index, peakToday, peakTomorrow, style }: Props) {
  const { terms, sun: phrases } = usePhrases();
  const format = useFormatter();
  const whole = (value: number) => format.number(Math.round(value));

  function nextPeak(): string | undefined {
    const risesToday = peakToday !== null && Math.round(peakToday) > Math.round(index ?? 0);
    if (risesToday) return phrases.peakToday(whole(peakToday));
    return peakTomorrow === null ? undefined : phrases.peakTomorrow(whole(peakTomorrow));
  }

  return (
    <Card testID="uv" title={phrases.uvIndex} icon={SunIcon} style={style}>
      {index === null ? (
        <Text color="muted">{phrases.missing}</Text>
      ) : (
        <Gauge value={whole(index)} verdict={terms.uvBands[uvBandOf(index)]} share={index / EXTREME_INDEX} />
      )}
      <Text size="caption" color="muted">
        {nextPeak()}
      </Text>
    </Card>
  );
}
