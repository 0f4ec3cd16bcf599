import { dateOf, type LocalTime, offsetMinutesOf, toLocalTime } from '@weather/core';
import { useNow } from '../../state/clock';
import { useFormatter, usePhrases } from '../../state/language';

/** Says when a picture was taken, on its camera's clock, and with the date unless that is today there. */
export function useCaptureTime(): (capturedAt: LocalTime) => string {
  const { webcam: phrases } = usePhrases();
  const format = useFormatter();
  const now = useNow();
  return (capturedAt) => {
    const isToday = dateOf(capturedAt) === dateOf(toLocalTime(now, offsetMinutesOf(capturedAt)));
    const time = format.time(capturedAt);
    return isToday ? time : phrases.dateAndTime(format.date(dateOf(capturedAt)), time);
  };
}
