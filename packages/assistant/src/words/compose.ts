import type { Place } from '@weather/core';
import { fold } from '@weather/core/fold';
import type { Line } from '../reply/lines';
import { type Audience, createVoice } from './voice';

/** Its towns are known by their state. */
const KNOWN_BY_REGION = 'US';
/** Its country is disputed, and it needs none to be known. */
const JERUSALEM = '281184';

/** The first clause that is long enough to be a verdict, as "Mañana," is not. */
const FIRST_CLAUSE = /^.{18,}?(?=[,،:] | \()|^.{5,}?(?=[，（：])/;

/** Enough to tell a place from its namesakes: the region at home, and the country abroad. */
function areaOf(place: Place, active: Place): string | undefined {
  if (place === active || place.id === JERUSALEM) return undefined;
  const byRegion = place.countryCode === KNOWN_BY_REGION || place.countryCode === active.countryCode;
  const area = byRegion ? place.region : place.country;
  if (!area || area.includes(place.name) || place.name.includes(area)) return undefined;
  return area.length === place.name.length && fold(area) === fold(place.name) ? undefined : area;
}

/** Words the lines of a reply. `lead` runs to the end of the verdict, which only a warning comes before. */
export function compose(lines: Line[], audience: Audience, active: Place) {
  const { join } = audience.language.replies;
  const home = createVoice(audience);
  const sentences = lines.map(({ fact, today = audience.today, label }) => {
    const { say, name, list } = today === audience.today ? home : createVoice({ ...audience, today });
    const places = label.map((place) => {
      const area = areaOf(place, active);
      return area && label.length === 1 ? join.place(name(place.name), name(area)) : name(place.name);
    });
    const bare = say(fact);
    return { bare, whole: places.length > 0 ? join.label(list(places), bare) : bare };
  });
  const verdict = lines.findIndex(({ fact }) => fact.say !== 'warning');
  const upToVerdict = sentences.slice(0, Math.max(0, verdict) + 1);
  const { whole = '', bare = '' } = upToVerdict.pop() ?? {};
  const detailLength = bare.length - (FIRST_CLAUSE.exec(bare)?.[0] ?? bare).length;
  const lead = [...upToVerdict.map((sentence) => sentence.whole), whole.slice(0, whole.length - detailLength)];
  return { text: sentences.map((sentence) => sentence.whole).join(join.space), lead: lead.join(join.space) };
}
