import type { SystemPhrases } from '../../en/interface/system';

export const system: SystemPhrases = {
  appName: 'Погода',
  location:
    'Геопозиция нужна, чтобы найти прогноз и ближайшую веб-камеру. К вашей личности она никак не привязывается.',
  microphone: 'Микрофон нужен, чтобы спрашивать о погоде голосом.',
  speechRecognition: 'Распознавание речи превращает ваш вопрос в текст.',
};
