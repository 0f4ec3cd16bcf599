export const sun = {
  uvIndex: 'UV index',
  /** The highest UV index that is still to come. */
  peakToday: (index: string) => `Up to ${index} today`,
  peakTomorrow: (index: string) => `Up to ${index} tomorrow`,
  missing: 'Not in this forecast.',
  title: 'Sun',
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  polar: { day: 'The sun does not set today.', night: 'The sun does not rise today.' },
};

export type SunPhrases = typeof sun;
