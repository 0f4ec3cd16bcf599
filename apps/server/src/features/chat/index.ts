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
import { invalidRequest, rateLimited } from '../../platform/http/errors';
import { createLimiter } from '../../platform/limits';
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
  (place, { asker, isAsked }) =>
    within(isAsked ? ASKED_WAIT_MS : EXTRAS_WAIT_MS, reports.at(place, asker));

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
  const questions = createLimiter({ uses: CHAT_LIMITS.questionsPerHour, windowMs: HOUR, now });

  api.handle(routes.chat, ({ body, request, network }) => {
    const chatId = request.headers[CHAT_ID_HEADER];
    if (chatId && chatId.length > LONGEST_CHAT_ID)
      throw invalidRequest(`X-Chat-Id must be at most ${LONGEST_CHAT_ID} characters.`);
    const waitSeconds = questions.spend(chatId ? `chat ${chatId}` : network);
    if (waitSeconds > 0) throw rateLimited(waitSeconds);
    return assistant.reply(body, now(), network);
  });
  return { assistant };
}
