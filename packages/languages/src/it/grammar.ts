/** The article of a clock time, as it fuses with "a" or "da". Noon and midnight have none. */
function articleOf(time: string): string {
  if (time.startsWith('mezz')) return ' ';
  return /^(1\b|una)/.test(time) ? 'll’' : 'lle ';
}

/** "alle 13:00", "all’una", "a mezzogiorno". */
export const atHour = (time: string) => `a${articleOf(time)}${time}`;
export const fromHour = (time: string) => `da${articleOf(time)}${time}`;

/** "a Roma", but "ad Ancona", "al Cairo" and "all’Aquila". */
export const atTown = (name: string) =>
  `a ${name}`
    .replace(/^a (?=A)/, 'ad ')
    .replace(/^a Il /, 'al ')
    .replace(/^a L['’]/, 'all’');
