import { type ChatReply, type ChatRequest, completeMeasures, type Lang } from '@weather/core';
import type { AssistantLanguage } from '@weather/languages/assistant/language';
import { LANGUAGE_NAMES } from '@weather/languages/names';
import { type Fact, names, note } from './facts/fact';
import { conversionFact, fetchedWhen, forceFact, sourceFact } from './facts/reference';
import type { PlaceFinder, WeatherLookUps } from './look-ups';
import { type Conversation, type Understanding, understand, type WeatherQuestion } from './question/understand';
import { gather, placesOf } from './reply/gather';
import { type Plan, plan } from './reply/plan';
import { calendarOf } from './spans/calendar';
import { dailySummary, type SummaryRequest } from './summary';
import { vocabularyOf } from './text/vocabulary';
import { wordReply } from './words/word-reply';

export interface AssistantOptions<Asker> extends WeatherLookUps<Asker> {
  /** At least one. Where two read a question equally well, the earlier wins. */
  languages: readonly AssistantLanguage[];
  findPlaces: PlaceFinder;
  /** Replies say that they come from the saved forecast. */
  offline?: boolean;
}

const saying = (kind: Plan['kind'], ...facts: Fact[]): Plan => ({ kind, passages: [{ facts }] });

/** `Asker` is whatever the look-ups need to know about the caller. */
export function createAssistant<Asker = void>({ languages, findPlaces, offline, ...lookUps }: AssistantOptions<Asker>) {
  async function planAnswer(
    asked: WeatherQuestion,
    lang: Lang,
    request: ChatRequest,
    now: number,
    asker: Asker,
  ): Promise<Plan> {
    const { question } = asked;
    const { quantity } = question;
    if (quantity?.kind === 'conversion') return saying('answer', conversionFact(quantity.value, quantity.from));
    if (quantity?.kind === 'force' && (question.whens.length === 0 || asked.isTimeAssumed))
      return saying('answer', forceFact(quantity.value));
    if (question.subjects.every((subject) => subject === 'lacking')) return saying('no_data', note('lacking'));
    const unknown = question.places.find((mention) => mention.kind === 'unknown');
    if (unknown)
      return offline
        ? saying('no_data', note('placeOffline'))
        : saying(
            'unknown_place',
            unknown.isNoTown ? note('townsOnly') : { say: 'unknownPlace', name: names(unknown.name) },
          );

    const places = placesOf(question, request.place, findPlaces, lang);
    const [scene, ...others] = await Promise.all(
      places.map((place) => gather(place, question, request, now, lookUps, asker)),
    );
    if (!scene || !others.every((other) => other !== undefined)) return saying('no_data', note('forecastUnavailable'));
    const planned = plan(asked, [scene, ...others], { ...completeMeasures(request), ...question.measures });
    return offline
      ? {
          ...planned,
          passages: [...planned.passages, { facts: [{ say: 'offline', when: fetchedWhen(scene.calendar) }] }],
        }
      : planned;
  }

  async function planReply(understood: Understanding, request: ChatRequest, now: number, asker: Asker): Promise<Plan> {
    switch (understood.kind) {
      case 'weather':
        return planAnswer(understood, understood.language.terms.lang, request, now, asker);
      case 'courtesy':
        if (understood.courtesy !== 'source') return saying('small_talk', note(understood.courtesy));
        return saying('small_talk', sourceFact(calendarOf(request.forecast, now)), note('accuracy'));
      case 'otherLanguage':
        return saying(
          'declined',
          offline
            ? note('declined')
            : { say: 'otherLanguage', languages: names(...languages.map(({ terms }) => LANGUAGE_NAMES[terms.lang])) },
        );
      case 'otherTopic':
        return saying('declined', note('declined'));
    }
  }

  return {
    /** Compiles a lexicon now, and not on the first question that needs it. */
    prepare: (language: AssistantLanguage) => void vocabularyOf(language),

    /** The first two steps of `reply`, for measuring and testing them apart. */
    understand: (conversation: Conversation) => understand(conversation, languages, findPlaces),
    plan: planReply,

    async reply(request: ChatRequest, now: number, asker: Asker): Promise<ChatReply> {
      const understood = understand(request, languages, findPlaces);
      return wordReply(understood, await planReply(understood, request, now, asker), request, now);
    },

    summary({ lang, ...request }: SummaryRequest & { lang: Lang }, now: number) {
      const language = languages.find(({ terms }) => terms.lang === lang) ?? (languages[0] as AssistantLanguage);
      return dailySummary(language, request, now);
    },
  };
}
export type Assistant<Asker = never> = ReturnType<typeof createAssistant<Asker>>;
