import type { ConversationSentences, Note, Suggestions } from '../../assistant/replies';
import { maybe } from '../../assistant/wording';

const NOTES: Record<Note, string> = {
  greeting: 'Hallo! Was möchtest du übers Wetter wissen?',
  thanks: 'Gern geschehen!',
  farewell: 'Bis bald!',
  agreement: 'Alles klar. Frag gern, wenn du noch etwas zum Wetter wissen willst.',
  help:
    'Ich bin ein automatischer Wetterassistent. Frag mich nach Regen, Temperatur, Wind, Sonne, Luftqualität oder ' +
    'Warnungen, hier oder anderswo, bis zu 7 Tage im Voraus. ' +
    'Ich sage dir auch, was du anziehen kannst und wann du am besten rausgehst.',
  declined: 'Tut mir leid, ich kann nur beim Wetter helfen.',
  lacking: 'Dazu habe ich leider keine Daten. Ich kenne Regen, Temperatur, Wind, Sonne, Luftqualität und Warnungen.',
  complaint: 'Das tut mir leid. Vorhersagen liegen mal daneben, und ich auch. Frag gern noch einmal anders.',
  accuracy: 'Am verlässlichsten ist sie für die nächsten zwei bis drei Tage.',
  someSun: 'Zeitweise Sonne.',
  noSun: 'Kaum oder gar keine Sonne.',
  overLand: 'Ich kenne nur den Wind über Land, nicht den Wellengang.',
  noSnowDepth: 'Wie viel Schnee auf den Pisten liegt, weiß ich nicht.',
  noHail: 'Hagel ist unwahrscheinlich.',
  maybeHail: 'Hagel ist nicht auszuschließen.',
  warningsNotCovered:
    'Für diesen Ort habe ich keinen Zugang zu amtlichen Warnungen. Informiere dich beim dortigen Wetterdienst.',
  pollenNotCovered: 'Für diesen Ort habe ich keine Pollenvorhersage.',
  warningsUnavailable: 'Ich kann die amtlichen Warnungen gerade nicht abrufen.',
  airUnavailable: 'Ich kann Luftqualität und Pollenflug gerade nicht abrufen.',
  forecastUnavailable: 'Für diesen Ort bekomme ich gerade keine aktuelle Vorhersage. Versuch es gleich wieder.',
  nearestTown: 'Das ist der nächstgelegene Ort, den ich kenne.',
  townsOnly:
    'Ich habe Vorhersagen für Orte, aber nicht für Berge oder große Gebiete. Versuch es mit einem Ort in der Nähe.',
  placeOffline: 'Du bist offline, daher kenne ich nur das Wetter deiner gespeicherten Orte.',
  dry: 'Trocken.',
};

export const conversationSentences: ConversationSentences = {
  note: ({ note }) => NOTES[note],
  outOfRange: ({ last }) => `Die Vorhersage umfasst nur 7 Tage, von jetzt bis zum ${last}.`,
  partly: ({ last }) => `Weiter kann ich nicht sehen: Die Vorhersage umfasst nur 7 Tage, bis zum ${last}.`,
  missing: ({ when }) => `Dieser Wert fehlt ${when} in der Vorhersage.`,
  unknownPlace: ({ name }) =>
    `„${name}“ steht nicht in meinem Ortsverzeichnis. Versuch es mit einer größeren Stadt in der Nähe.`,
  source: ({ name, updated }) => `Ich richte mich nach der Vorhersage${maybe` von ${name}`}, aktualisiert ${updated}.`,
  otherLanguage: ({ languages }) =>
    `Das habe ich leider nicht verstanden. Ich beantworte Wetterfragen in diesen Sprachen: ${languages}.`,
  offline: ({ when }) => `Du bist offline. Das stammt aus der Vorhersage, die ${when} gespeichert wurde.`,
  summaryTitle: ({ weekday, place }) => `${place} am ${weekday}`,
  summaryWarning: ({ kinds }) => `${kinds}.`,
  summarySky: ({ sky, temperature }) => `${sky}, ${temperature}.`,
  summaryFall: ({ what, isLikely, hours, chance }) => {
    const fall = what === 'rain' ? 'Regen' : 'Schnee';
    return `${fall}${maybe` ${hours}`} ${isLikely ? 'erwartet' : 'möglich'}${maybe` (${chance})`}.`;
  },
  summaryWind: ({ force, speed }) => `Windstärke ${force} (${speed}).`,
};

export const suggestions: Suggestions = {
  andTomorrow: 'Und morgen?',
  andWeekend: 'Und am Wochenende?',
  andWind: 'Und der Wind?',
  rain: 'Wird es regnen?',
  temperature: 'Wie ist die Temperatur?',
  clothes: 'Was soll ich anziehen?',
  sunscreen: 'Brauche ich Sonnencreme?',
  rainStops: 'Wann hört der Regen auf?',
  umbrellaToday: 'Brauche ich heute einen Schirm?',
  weatherTomorrow: 'Wie wird das Wetter morgen?',
  weatherWeekend: 'Wie wird das Wetter am Wochenende?',
  frostTonight: 'Gibt es heute Nacht Frost?',
  windToday: 'Wie windig ist es heute?',
  bestDayOut: 'Welcher Tag ist am besten für einen Spaziergang?',
  warnings: 'Gibt es Wetterwarnungen?',
};
