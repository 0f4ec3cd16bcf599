import * as v from 'valibot';
import { langTag, localDate, optionalLangTag, orNull, shortText, timestamp } from './fields';
import { ForecastSnapshotSchema } from './forecast';
import { ClockStyleSchema, UnitsSchema, WindUnitSchema } from './measures';
import { PlaceSchema } from './place';

export const CHAT_LIMITS = { characters: 500, history: 20, questionsPerHour: 30, timeoutMs: 20_000 };
export const CHAT_ID_HEADER = 'x-chat-id';

const TurnSchema = v.object({
  role: v.picklist(['user', 'assistant'], 'must be user or assistant'),
  text: shortText(2000),
  lang: v.optional(shortText(35)),
});
export type Turn = v.InferOutput<typeof TurnSchema>;

export const ChatRequestSchema = v.object({
  text: v.pipe(shortText(CHAT_LIMITS.characters), v.trim(), v.nonEmpty('must not be empty')),
  history: v.optional(
    v.pipe(v.array(TurnSchema), v.maxLength(CHAT_LIMITS.history, `must hold at most ${CHAT_LIMITS.history} messages`)),
    [],
  ),
  place: PlaceSchema,
  forecast: ForecastSnapshotSchema,
  units: v.optional(UnitsSchema, 'metric'),
  windUnit: v.optional(WindUnitSchema),
  clock: v.optional(ClockStyleSchema),
  /** The interface's language: the last resort when neither question nor history shows one. */
  lang: optionalLangTag,
});
export type ChatRequest = v.InferOutput<typeof ChatRequestSchema>;

const ChatChartSchema = v.object({
  /** Values are in the snapshot's own units. */
  measure: v.picklist(['precipProb', 'precipMm', 'tempC', 'windKmh', 'uvIndex']),
  step: v.picklist(['quarter', 'hour', 'day']),
  points: v.array(v.object({ time: timestamp, value: orNull(v.number()), highlight: v.boolean() })),
});
export type ChatChart = v.InferOutput<typeof ChatChartSchema>;

export const ChatReplySchema = v.object({
  text: v.string(),
  /** The start of `text` that holds the verdict. */
  lead: v.optional(v.string()),
  /** The reply as it should be spoken, with signs and units as words. */
  speech: v.string(),
  lang: langTag,
  kind: v.picklist(['answer', 'out_of_range', 'unknown_place', 'no_data', 'small_talk', 'declined']),
  topics: v.array(v.string()),
  dates: v.array(localDate),
  place: v.nullable(PlaceSchema),
  suggestions: v.array(v.string()),
  chart: v.optional(ChatChartSchema),
});
export type ChatReply = v.InferOutput<typeof ChatReplySchema>;
