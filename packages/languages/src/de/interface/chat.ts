import type { ChatPhrases } from '../../en/interface/chat';

export const chat: ChatPhrases = {
  title: 'Fragen',
  askBar: 'Frag nach dem Wetter',
  forecastFrom: (when) => `Stand: ${when}`,
  welcome: 'Was möchtest du wissen?',
  scope: 'Regen, Wind, die passende Kleidung oder die beste Zeit für draußen, hier oder anderswo.',
  conversation: 'Gespräch',
  question: 'Deine Frage',
  placeholder: 'Frag in deiner Sprache',
  send: 'Senden',
  startOver: 'Neues Gespräch',
  suggestions: 'Vorgeschlagene Fragen',
  answering: 'Ich schaue in die Vorhersage',
  busy: 'Gerade viel los, versuch es gleich wieder.',
  measures: {
    precipProb: 'Niederschlagsrisiko',
    precipMm: 'Niederschlag',
    tempC: 'Temperatur',
    windKmh: 'Wind',
    uvIndex: 'UV-Index',
  },
  upTo: (value) => `bis ${value}`,
};
