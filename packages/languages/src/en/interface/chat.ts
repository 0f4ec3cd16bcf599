export const chat = {
  /** A verb: the title of the screen where questions are asked. */
  title: 'Ask',
  askBar: 'Ask about the weather',
  /** After the place's name. `when` is a clock time, or a date. */
  forecastFrom: (when: string) => `forecast from ${when}`,
  welcome: 'What would you like to know?',
  scope: 'Rain, wind, what to wear or the best time to go out, here or in any town.',
  conversation: 'Conversation',
  question: 'Your question',
  placeholder: 'Ask in your own language',
  send: 'Send',
  startOver: 'New conversation',
  suggestions: 'Suggested questions',
  answering: 'Looking at the forecast',
  busy: 'Busy, try shortly.',
  /** Over a small chart. */
  measures: {
    precipProb: 'Precipitation chance',
    precipMm: 'Precipitation',
    tempC: 'Temperature',
    windKmh: 'Wind',
    uvIndex: 'UV index',
  },
  /** A chart's highest value, such as "80%". */
  upTo: (value: string) => `up to ${value}`,
};
export type ChatPhrases = typeof chat;
