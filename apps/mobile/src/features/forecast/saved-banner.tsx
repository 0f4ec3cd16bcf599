import type { ForecastSnapshot } from '@weather/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../../ui/banner';
import { fetchTimeOf } from './fetch-time';
import { useWording } from './wording';

export function SavedBanner({ forecast, now }: { forecast: ForecastSnapshot; now: number }) {
  const { format, phrases } = useWording();
  const { date, time } = fetchTimeOf(forecast, now, format);
  return <Banner icon={CloudOff} message={date ? phrases.savedOn(date, time) : phrases.savedAt(time)} />;
}
