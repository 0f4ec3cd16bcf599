import { type Current, conditionOf, currentAt, type Family, familyOf, type Place } from '@weather/core';
import { useNow } from '../../state/clock';
import { useForecast } from '../../state/weather';
import type { Sky } from '../../ui/theme';

const DAY_SKIES: Record<Family, Sky> = {
  sky: 'clear',
  unknown: 'cloudy',
  fog: 'cloudy',
  rain: 'rain',
  ice: 'rain',
  sleet: 'snow',
  snow: 'snow',
  thunder: 'storm',
};

function skyOf({ weatherCode, isDay }: Current): Sky {
  const byDay = conditionOf(weatherCode) === 'overcast' ? 'cloudy' : DAY_SKIES[familyOf(weatherCode)];
  if (isDay) return byDay;
  return byDay === 'clear' ? 'night' : 'cloudyNight';
}

export function useSky(place: Place): Sky {
  const { data } = useForecast(place);
  const now = useNow();
  const current = data && currentAt(data, now);
  return current ? skyOf(current) : 'clear';
}
