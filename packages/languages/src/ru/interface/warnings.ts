import type { WarningPhrases } from '../../en/interface/warnings';

export const warnings: WarningPhrases = {
  title: 'Официальные предупреждения',
  dateAndTime: (date, time) => `${date}, ${time}`,
  until: (end) => `До ${end}`,
  from: (start) => `С ${start}`,
  untilFurtherNotice: 'До отмены',
  more: (count) => `Ещё ${count}`,
  severities: {
    minor: 'Низкая опасность',
    moderate: 'Умеренная опасность',
    severe: 'Высокая опасность',
    extreme: 'Крайняя опасность',
  },
  whatToDo: 'Что делать',
  issuedBy: (issuer) => `Источник: ${issuer}`,
  original: 'Открыть оригинал',
  none: 'Официальных предупреждений сейчас нет.',
  notCovered: 'Официальные предупреждения для этого места недоступны. Уточните в местной метеослужбе.',
  missing: 'Не удалось проверить официальные предупреждения.',
  checking: 'Проверяем предупреждения…',
  checkAgain: 'Проверить снова',
};
