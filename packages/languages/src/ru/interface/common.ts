import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'Погода',
  back: 'Назад',
  close: 'Закрыть',
  cancel: 'Отмена',
  retry: 'Повторить',
  undo: 'Вернуть',
  loading: 'Загрузка',
  openSettings: 'Открыть настройки',
  cannotShow: 'Не удалось показать этот раздел',
  failures: {
    offline: 'Нет соединения. Проверьте сеть.',
    timeout: 'Сервис не ответил вовремя.',
    unavailable: 'Сервис сейчас недоступен.',
    busy: 'Сервис перегружен. Повторите чуть позже.',
    refused: 'Не получилось. Попробуйте ещё раз.',
  },
};
