import { CHAT_ID_HEADER, CHAT_LIMITS, type ChatReply, type Place, routes, type Turn } from '@weather/core';
import type { Result } from '../../services/http';
import { chatIdMade } from '../../state/chat';
import { failureOf } from '../../state/failure';
import { selectLang, selectMeasures } from '../../state/preferences';
import { send } from '../../state/send';
import type { AppThunk } from '../../state/types';
import { refreshReport } from '../../state/weather-cache';
import { reportKey } from '../../state/weather-reports';
import { replyOnDevice } from './on-device';
import { savedReport } from './saved-report';

/** The id guards no secret, and browsers offer `randomUUID` over https only. */
const randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));

const ensureChatId = (): AppThunk<string> => (dispatch, getState) =>
  getState().chatId ?? dispatch(chatIdMade(randomUuid())).payload;

/** Asks about the forecast that the screen shows. With no connection, the device answers. */
export const fetchReply =
  (text: string, history: Turn[], place: Place): AppThunk<Promise<Result<ChatReply>>> =>
  async (dispatch, getState) => {
    const savedForecast = () => dispatch(savedReport('forecast', place));
    const forecast = (await savedForecast()) ?? (await dispatch(refreshReport('forecast', place)).then(savedForecast));
    const state = getState();
    if (!forecast) return { error: failureOf(state.weather[reportKey('forecast', place)]?.failure) };

    const body = { text, history, place, forecast, ...selectMeasures(state), lang: selectLang(state) };
    const headers = { [CHAT_ID_HEADER]: dispatch(ensureChatId()) };
    const result = await dispatch(send(routes.chat, { body, headers }, { deadlineMs: CHAT_LIMITS.timeoutMs }));
    if (result.error?.kind !== 'offline') return result;
    try {
      return { data: await dispatch(replyOnDevice(body)) };
    } catch {
      // A browser may have lost its connection before it had the assistant's code.
      return result;
    }
  };
