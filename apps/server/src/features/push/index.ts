import { routes } from '@weather/core';
import { HttpError, invalidRequest } from '../../platform/http/errors';
import type { Platform } from '../../platform/platform';
import type { PushSender } from './push-sender';
import { saveToken } from './tokens';

export type { PushOutcome, PushSender } from './push-sender';
export { createPushSender } from './real-sender';
export { dropDeadTokens } from './tokens';

/** Keeps each device's push token. */
export function createPush({ api, db, now }: Platform, { pushSender }: { pushSender: PushSender }) {
  api.handle(routes.savePushToken, ({ caller, body: target }) => {
    if (!pushSender.platforms.includes(target.platform))
      throw new HttpError(409, 'push_off', `This server does not push to the platform ${target.platform}.`);
    if (!pushSender.accepts(target)) throw invalidRequest(`token is not one that ${target.platform} push gives out.`);
    return saveToken(db, caller.deviceId, target, now());
  });
}
