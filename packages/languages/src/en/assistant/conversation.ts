import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const NOTES: Record<Note, string> = {
  greeting: 'Hello! What would you like to know about the weather?',
  thanks: 'You’re welcome!',
  farewell: 'Bye for now!',
  agreement: 'Anything else about the weather?',
  help:
    'Ask me about rain, temperature, wind, sun, air quality or warnings, here or in any town, up to 7 days ahead. ' +
    'I can also tell you what to wear, and the best time to go out.',
  declined: 'Sorry, I can only help with the weather.',
  lacking: 'Sorry, I don’t have that. I can tell you about rain, temperature, wind, sun, air quality and warnings.',
  complaint: 'Sorry about that. Forecasts can miss, and so can I: try asking another way.',
  accuracy: 'It’s most reliable for the next two or three days.',
  someSun: 'Some sun.',
  noSun: 'Little or no sun.',
  overLand: 'I only know the wind over land, and nothing about waves.',
  noSnowDepth: 'I don’t know how much snow is on the slopes.',
  noHail: 'Hail is unlikely.',
  maybeHail: 'Hail can’t be ruled out.',
  warningsNotCovered: 'I don’t receive official warnings for this place, so check with its weather service.',
  pollenNotCovered: 'I have no pollen forecast for this place.',
  warningsUnavailable: 'I can’t check the official warnings at the moment.',
  airUnavailable: 'I can’t get air quality or pollen figures at the moment.',
  forecastUnavailable: 'I can’t get a current forecast for that place. Try again shortly.',
  nearestTown: 'That’s the nearest town I have.',
  townsOnly: 'I have forecasts for towns, but not for mountains or wide areas. Try a town nearby.',
  placeOffline: 'You’re offline, so I can only answer for your saved places.',
  dry: 'Dry.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `The forecast only covers 7 days, from now until ${last}.`,
  partly: ({ last }) => `That’s the part I can see: the forecast only covers 7 days, until ${last}.`,
  missing: ({ when }) => `The forecast doesn’t give that ${when}.`,
  unknownPlace: ({ name }) => `I don’t know a place called “${name}”. Try a larger town nearby.`,
  source: ({ name, updated }) => `I go by the forecast${maybe` from ${name}`}, updated ${updated}.`,
  otherLanguage: ({ languages }) => `Sorry, I didn’t understand that. I answer weather questions in ${languages}.`,
  offline: ({ when }) => `You’re offline, so this is from the forecast saved ${when}.`,
  summaryTitle: ({ weekday, place }) => `${weekday} in ${place}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) =>
    `${what} ${isLikely ? 'likely' : 'possible'}${maybe` ${hours}`}${maybe` (${chance})`}.`,
  summaryWind: ({ force, speed }) => `Wind force ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'And tomorrow?',
  andWeekend: 'And this weekend?',
  andWind: 'And the wind?',
  rain: 'Will it rain?',
  temperature: 'What’s the temperature?',
  clothes: 'What should I wear?',
  sunscreen: 'Do I need sunscreen?',
  rainStops: 'When will the rain stop?',
  umbrellaToday: 'Do I need an umbrella today?',
  weatherTomorrow: 'What’s the weather tomorrow?',
  weatherWeekend: 'How’s the weather this weekend?',
  frostTonight: 'Will there be frost tonight?',
  windToday: 'How windy is it today?',
  bestDayOut: 'What’s the best day for a walk?',
  warnings: 'Are there any weather warnings?',
};
