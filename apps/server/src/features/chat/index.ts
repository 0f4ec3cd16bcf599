import { setImmediate } from 'node:timers/promises';
import { createAssistant, type LookUp } from '@weather/assistant';
import {
  type AirReport,
  CHAT_ID_HEADER,
  CHAT_LIMITS,
  type ForecastSnapshot,
  HOUR,
  type Nowcast,
  routes,
  type WarningReport,
} from '@weather/core';
import { assistantLanguages } from '@weather/languages/assistant/all';
import { invalidRequest } from '../../platform/http/errors';
import { createGuard } from '../../platform/limits';
import type { Platform } from '../../platform/platform';
import { EXTRAS_WAIT_MS, type Reports } from '../../platform/providers/asker';
import { within } from '../../platform/within';
import type { PlaceDirectory } from '../places';

/** Well inside the time after which the app gives up on a reply. */
const ASKED_WAIT_MS = 8000;
const LONGEST_CHAT_ID = 64;

interface ChatNeeds {
  places: PlaceDirectory;
  forecasts: Reports<ForecastSnapshot>;
  warnings: Reports<WarningReport>;
  air: Reports<AirReport>;
  nowcast: Reports<Nowcast>;
}

const lookUpIn =
  <Report>(reports: Reports<Report>): LookUp<Report, string> =>
  async (place, { asker, isAsked }) =>
    (await within(isAsked ? ASKED_WAIT_MS : EXTRAS_WAIT_MS, reports.at(place, asker))) ?? reports.lastKnown(place);

export function createChat({ api, now }: Platform, { places, forecasts, warnings, air, nowcast }: ChatNeeds) {
  const languages = Object.values(assistantLanguages);
  const assistant = createAssistant({
    languages,
    findPlaces: places,
    weatherAt: lookUpIn(forecasts),
    warningsAt: lookUpIn(warnings),
    airAt: lookUpIn(air),
    nowcastAt: lookUpIn(nowcast),
  });
  api.server.addHook('onListen', async () => {
    for (const language of languages) {
      assistant.prepare(language);
      await setImmediate();
    }
  });
  const admitQuestion = createGuard({ uses: CHAT_LIMITS.questionsPerHour, windowMs: HOUR, now });

  api.handle(routes.chat, ({ body, request, network }) => {
    const chatId = request.headers[CHAT_ID_HEADER];
    if (chatId && chatId.length > LONGEST_CHAT_ID)
      throw invalidRequest(`X-Chat-Id must be at most ${LONGEST_CHAT_ID} characters.`);
    admitQuestion(chatId ? `chat ${chatId}` : network);
    return assistant.reply(body, now(), network);
  });
  return { assistant };
}
