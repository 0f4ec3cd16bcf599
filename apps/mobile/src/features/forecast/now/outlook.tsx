import { outlookOf } from '@weather/assistant/outlook';
import { type ForecastSnapshot, type Place, rainSoon } from '@weather/core';
import { useFormatter, usePhrases } from '../../../state/language';
import { useNowcast } from '../../../state/weather';
import { Text } from '../../../ui/text';
import { rainSoonSentence } from '../rain-soon-sentence';

interface Props {
  place: Place;
  forecast: ForecastSnapshot;
  now: number;
}

/** One sentence on what comes next. Rain known by the quarter hour is more exact than the hours, so it goes first. */
export function Outlook({ place, forecast, now }: Props) {
  const phrases = usePhrases();
  const format = useFormatter();
  const { data: nowcast } = useNowcast(place);
  const soon = nowcast && rainSoon(nowcast, now);
  const sentence =
    soon && soon.change !== 'dry'
      ? rainSoonSentence(soon, format, phrases.forecast)
      : outlookOf(forecast, now, phrases.outlook, format);
  return sentence ? <Text color="onSky">{sentence}</Text> : null;
}
