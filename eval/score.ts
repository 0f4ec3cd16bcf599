import { fold } from '@weather/core/fold';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { loadDirectory } from '../apps/server/src/features/places';
import { sampleChat } from '../apps/server/test/sample-chat';
import { normalise } from '../packages/assistant/src/text/normalise';
import { scan } from '../packages/assistant/src/text/scan';
import { isUnexplained } from '../packages/assistant/src/text/token';
import { vocabularyOf } from '../packages/assistant/src/text/vocabulary';

const TIME_SLOTS = ['date', 'time', 'timeofday', 'timeRange'];
const PLACE_SLOTS = ['place_name', 'city', 'state', 'country', 'geographic_poi'];
/** The dialogues were written for this day. */
const DIALOGUE_DAY = Date.parse('2019-03-01T09:20:00+01:00');

export const share = (items, test) => (items.length > 0 ? items.filter(test).length / items.length : undefined);
const isAboutWeather = ({ kind }) => kind !== 'declined' && kind !== 'small_talk';

/** "The pool" and "downtown" are labelled as places, and mean the active one. */
function isEverydayWords(label, lang) {
  const { tokens } = scan(normalise(label), vocabularyOf(assistantLanguages[lang]));
  return !tokens.some(isUnexplained) && loadDirectory().named(fold(label)).length === 0;
}

/** Asks each row. The interface is set to another language, so that only the question can show its own. */
export async function askAll({ lang, rows }) {
  const chat = sampleChat();
  const fields = { lang: lang === 'en' ? 'es' : 'en' };
  const results = [];
  for (const row of rows) {
    const reply = await chat.ask([row.text], fields);
    const isAnswered = isAboutWeather(reply);
    const { question } = isAnswered ? chat.assistant.understand(chat.requestOf([row.text], fields)) : {};
    const isLabelled = (types) => row.slots.some(({ type }) => types.includes(type));
    results.push({
      ...row,
      reply,
      isAnswered,
      isInLanguage: reply.lang === lang,
      hasTime: isLabelled(TIME_SLOTS),
      hasPlace: isLabelled(PLACE_SLOTS),
      hasTown: row.slots.some(({ type, text }) => PLACE_SLOTS.includes(type) && !isEverydayWords(text, lang)),
      noticedTime: question?.whens.length > 0,
      noticedPlace: question?.places.length > 0,
    });
  }
  return results;
}

/** `english` holds the results for the same ids in English, where the set has them. */
export function scoreOf(results, english) {
  const recognised = results.filter(({ weather, isAnswered }) => weather && isAnswered);
  const precision = share(
    results.filter(({ isAnswered }) => isAnswered),
    ({ weather }) => weather,
  );
  const recall = share(
    results.filter(({ weather }) => weather),
    ({ isAnswered }) => isAnswered,
  );
  const translated = recognised
    .filter(({ id }) => english?.get(id)?.reply.kind === 'answer')
    .filter(({ reply }) => reply.kind !== 'unknown_place');
  return {
    precision,
    recall,
    f1: (2 * precision * recall) / (precision + recall),
    language: share(recognised, ({ isInLanguage }) => isInLanguage),
    refusals: share(
      results.filter(({ isAnswered }) => !isAnswered),
      ({ isInLanguage }) => isInLanguage,
    ),
    dates: share(
      recognised.filter(({ hasTime }) => hasTime),
      ({ noticedTime }) => noticedTime,
    ),
    places: share(
      recognised.filter(({ hasPlace }) => hasPlace),
      ({ noticedPlace }) => noticedPlace,
    ),
    towns: share(
      recognised.filter(({ hasTown }) => hasTown),
      ({ noticedPlace }) => noticedPlace,
    ),
    sameDays: share(translated, ({ id, reply }) => String(english.get(id).reply.dates) === String(reply.dates)),
    declined: share(
      results.filter(({ weather }) => !weather),
      ({ isAnswered }) => !isAnswered,
    ),
  };
}

/** A town that our list lacks is rightly said to be unknown. */
function isFor(city, reply, alone) {
  const [name] = city.split(',').map(fold);
  const listed = loadDirectory().named(name);
  if (!reply.place)
    return reply.kind === 'unknown_place' && alone.kind === 'unknown_place' && !listed.some(({ alias }) => !alias);
  return reply.place.id === alone.place?.id || listed.some(({ id }) => id === reply.place.id);
}

/** Each weather turn after a city was named, and whether it was answered for the city last named. */
export async function askDialogues({ rows }) {
  const chat = sampleChat({ now: DIALOGUE_DAY });
  const results = [];
  for (const { turns } of rows) {
    let city = '';
    for (const [index, { slots, acts }] of turns.entries()) {
      city = slots.find(({ type }) => type === 'city')?.text ?? city;
      if (!city || !acts.some((act) => /^(INFORM|REQUEST):/.test(act))) continue;
      const said = turns.slice(0, index + 1).map(({ text }) => text);
      const reply = await chat.ask(said);
      results.push({
        text: said.join(' > '),
        reply,
        isRight: isFor(city, reply, await chat.ask(`weather in ${city}`)),
      });
    }
  }
  return results;
}
