export const summaryMail = {
  /** Column headings in the table of the day's course. `rain` covers snow too. */
  temperature: 'Temperature',
  rain: 'Rain',
  wind: 'Wind',
  open: 'See the hourly forecast',
  /** `source` is a name such as Open-Meteo. */
  credit: (source: string) => `Weather data: ${source}`,
  change: 'Change your summaries',
  unsubscribe: 'Unsubscribe',
  /** The pages behind the unsubscribe link. */
  confirmStop: 'Stop the daily weather emails?',
  stopped: 'You will get no more summaries by email.',
  brokenLink: 'This link is incomplete. You can also turn the emails off in the app.',
};
export type SummaryMailPhrases = typeof summaryMail;
