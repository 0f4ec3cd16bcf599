/** "la 1:30", "la una", but "las 13:00". */
export const theHour = (time: string) => `${/^(0?1\b|una)/.test(time) ? 'la' : 'las'} ${time}`;
