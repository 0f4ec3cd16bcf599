const ARTICLES = {
  masculine: { the: 'o', at: 'ao' },
  feminine: { the: 'a', at: 'à' },
  plural: { the: 'as', at: 'às' },
};

function articlesOf(time: string) {
  if (time.startsWith('meio')) return ARTICLES.masculine;
  return /^(0?1\b|uma|meia)/.test(time) ? ARTICLES.feminine : ARTICLES.plural;
}

/** "às 13:00", "à uma", "ao meio-dia". */
export const atHour = (time: string) => `${articlesOf(time).at} ${time}`;
export const fromHour = (time: string) => `d${articlesOf(time).the} ${time}`;
export const untilHour = (time: string) => `até ${articlesOf(time).the} ${time}`;
