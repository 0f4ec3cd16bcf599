import type { ChatReply, ChatRequest, Lang } from '@weather/core';
import { loadAssistantLanguage } from '@weather/languages/assistant/load';
import { nowOf } from '../../state/clock';
import { loadPhrases } from '../../state/phrase-books';
import type { AppThunk } from '../../state/types';
import { savedReport } from './saved-report';

export const loadEngine = () => import('@weather/assistant');

export const loadLanguage = async (lang: Lang) => loadAssistantLanguage((await loadPhrases(lang)).terms);

/** The server's assistant, on what the device has saved, in the languages of the interface and the conversation. */
export const replyOnDevice =
  (request: ChatRequest): AppThunk<Promise<ChatReply>> =>
  async (dispatch, getState) => {
    const { conversation, places } = getState();
    const otherLangs = new Set(conversation.exchanges.flatMap(({ reply }) => reply?.lang ?? []));
    otherLangs.delete(request.lang);
    const [{ createAssistant, placesAmong }, ...languages] = await Promise.all([
      loadEngine(),
      loadLanguage(request.lang),
      ...[...otherLangs].map((lang) => loadLanguage(lang).catch(() => [])),
    ]);
    const assistant = createAssistant({
      languages: languages.flat(),
      findPlaces: placesAmong([request.place, ...places.towns.map(({ place }) => place)]),
      weatherAt: (place) => dispatch(savedReport('forecast', place)),
      warningsAt: (place) => dispatch(savedReport('warnings', place)),
      airAt: (place) => dispatch(savedReport('air', place)),
      nowcastAt: (place) => dispatch(savedReport('nowcast', place)),
      offline: true,
    });
    return assistant.reply(request, nowOf(getState()));
  };
