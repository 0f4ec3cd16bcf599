import type { ChatRequest, Lang, Place } from '@weather/core';
import type { Subject } from '@weather/languages/assistant/concepts';
import type { Scene } from '../facts/scene';
import type { PlaceFinder, WeatherLookUps } from '../look-ups';
import type { Mention, Question } from '../question/question';
import type { When } from '../question/time/when';
import { calendarOf } from '../spans/calendar';
import { choosePlace } from './choose-place';

/** The places that a question is about. "Is it warmer in Madrid?" sets Madrid against the active place. */
export function placesOf({ places, ask, whens }: Question, active: Place, finder: PlaceFinder, lang: Lang): Place[] {
  // In "Seville or Córdoba", the Córdoba near Seville is meant.
  let near = active;
  const placeOf = (mention: Mention) => {
    const place = mention.kind === 'listed' ? choosePlace(mention.matches, near, finder, lang) : undefined;
    near = place ?? near;
    return !place || (place.id === active.id && !active.near) ? active : place;
  };
  const addsActive = places.length === 0 || (ask === 'more' && places.length === 1 && whens.length === 0);
  const all = [...places.map(placeOf), ...(addsActive ? [active] : [])];
  return all.filter(
    (place, index) => all.findIndex(({ id, near }) => id === place.id && near === place.near) === index,
  );
}

const mayStartNow = ({ days, clock, daysLater }: When) =>
  !clock && !daysLater && (!days || (days.kind === 'ahead' && days.first === 0));

/** Fetches what the answer can use, and no more. `undefined` if the place has no forecast for today. */
export async function gather<Asker>(
  place: Place,
  question: Question,
  request: ChatRequest,
  now: number,
  lookUps: WeatherLookUps<Asker>,
  asker: Asker,
): Promise<Scene | undefined> {
  const asks = (...subjects: Subject[]) => subjects.some((subject) => question.subjects.includes(subject));
  const isImminent = asks('rain', 'dry', 'snow') && (question.whens.length === 0 || question.whens.some(mayStartNow));
  const [forecast, warnings, air, nowcast] = await Promise.all([
    place === request.place ? request.forecast : lookUps.weatherAt(place, { asker, isAsked: true }),
    lookUps.warningsAt(place, { asker, isAsked: asks('warnings') }),
    asks('air', 'pollen') ? lookUps.airAt(place, { asker, isAsked: true }) : undefined,
    isImminent ? lookUps.nowcastAt(place, { asker, isAsked: false }) : undefined,
  ]);
  if (!forecast) return undefined;
  const calendar = calendarOf(forecast, now, place.countryCode);
  return calendar.days[0]?.date === calendar.today ? { place, calendar, warnings, air, nowcast } : undefined;
}
