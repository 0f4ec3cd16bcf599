import type { SummaryMailPhrases } from '../../en/mail/summary';

export const summaryMail: SummaryMailPhrases = {
  temperature: 'Температура',
  rain: 'Осадки',
  wind: 'Ветер',
  open: 'Открыть прогноз по часам',
  credit: (source) => `Данные о погоде: ${source}`,
  change: 'Настроить сводки',
  unsubscribe: 'Отписаться',
  confirmStop: 'Отключить ежедневные письма о погоде?',
  stopped: 'Сводки больше не будут приходить на почту.',
  brokenLink: 'Ссылка неполная. Отключить письма можно и в приложении.',
};
