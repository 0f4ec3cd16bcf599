import type { AssistantWords } from '../../assistant/language';
import { adviceSentences } from './advice-sentences';
import { adviceWords } from './advice-words';
import { conversationSentences, suggestions } from './conversation';
import { forecastSentences } from './forecast-sentences';
import { otherWords } from './other-words';
import { placeWords } from './place-words';
import { join, time } from './time-phrases';
import { timeWords } from './time-words';
import { weatherWords } from './weather-words';

export const words: AssistantWords = {
  lexicon: { ...weatherWords, ...adviceWords, ...timeWords, ...placeWords, ...otherWords },
  replies: {
    time,
    join,
    sentences: { ...forecastSentences, ...adviceSentences, ...conversationSentences },
    suggestions,
    partLabels: { morning: 'Matin', afternoon: 'Après-midi', evening: 'Soir' },
  },
};
