/** Times that take no に: the unsaid one, and those that count from today. */
const TAKES_NO_PARTICLE = /^$|(現在|今日|明日|今夜|このあと|\d(時間|日間))$/;

/** These give a time its particle, and leave both out when the time goes unsaid. */
export const asFor = (when: string) => when && `${when}は`;
export const of = (when: string) => when && `${when}の`;
export const at = (when: string) => (TAKES_NO_PARTICLE.test(when) ? when : `${when}に`);
