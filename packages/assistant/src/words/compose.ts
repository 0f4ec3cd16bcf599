import type { Place } from '@weather/core';
import type { Passage } from '../reply/plan';
import { type Audience, createVoice } from './voice';

/** Its towns are known by their state. */
const KNOWN_BY_REGION = 'US';

interface Setting {
  active: Place;
  /** Left out where it goes without saying that the active place is meant. */
  namesPlaces: boolean;
}

/** Enough to tell a place from its namesakes: the region at home, and the country abroad. */
function areaOf(place: Place, active: Place): string | undefined {
  if (place === active) return undefined;
  const byRegion = place.countryCode === KNOWN_BY_REGION || place.countryCode === active.countryCode;
  const area = byRegion ? place.region : place.country;
  return area && !area.includes(place.name) && !place.name.includes(area) ? area : undefined;
}

/** Joins the sentences of a reply. `lead` runs to the end of the verdict, which only a warning comes before. */
export function compose(passages: Passage[], audience: Audience, { active, namesPlaces }: Setting) {
  const { join } = audience.language.replies;
  const sentences: string[] = [];
  let leadLength = 0;
  let named: Place | undefined;
  for (const { scene, facts } of passages) {
    const voice = createVoice({ ...audience, today: scene?.calendar.today ?? audience.today });
    for (const fact of facts) {
      let sentence = voice.say(fact);
      if (namesPlaces && scene && scene.place !== named) {
        named = scene.place;
        const area = areaOf(named, active);
        sentence = join.label(
          area ? join.place(voice.name(named.name), voice.name(area)) : voice.name(named.name),
          sentence,
        );
      }
      // Two subjects may rest on the same figure.
      if (!('when' in fact && sentences.some((said) => said.endsWith(sentence)))) sentences.push(sentence);
      if (fact.say !== 'warning') leadLength ||= sentences.length;
    }
  }
  return { text: sentences.join(join.space), lead: sentences.slice(0, leadLength || 1).join(join.space) };
}
