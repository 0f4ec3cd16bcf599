export const warnings = {
  title: 'Official warnings',
  dateAndTime: (date: string, time: string) => `${date}, ${time}`,
  /** Each takes "14:00" or "11 May, 14:00". */
  until: (end: string) => `Until ${end}`,
  from: (start: string) => `From ${start}`,
  untilFurtherNotice: 'Until further notice',
  /** How many other warnings there are. Word it so that it needs no plural. */
  more: (count: number) => `${count} more`,
  severities: { minor: 'Minor', moderate: 'Moderate', severe: 'Severe', extreme: 'Extreme' },
  whatToDo: 'What to do',
  issuedBy: (issuer: string) => `Issued by ${issuer}`,
  original: 'Open the original warning',
  none: 'No official warnings are in force.',
  notCovered: 'Official warnings are not available here. Check the local weather service.',
  missing: 'Official warnings could not be checked.',
  checking: 'Checking for official warnings…',
  checkAgain: 'Check again',
};

export type WarningPhrases = typeof warnings;
