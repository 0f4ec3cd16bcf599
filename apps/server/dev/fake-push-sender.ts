import { type PushMessage, PushPlatformSchema, type PushTarget } from '@weather/core';
import { generateVAPIDKeys } from 'web-push';
import type { PushOutcome, PushSender } from '../src/features/push';

type HandedPush = PushMessage & { target: PushTarget };

export interface FakePushSender extends PushSender {
  /** Every push that it was handed, whatever its outcome. */
  handed: HandedPush[];
  /** Stands for the gateway's reply. */
  reply(push: HandedPush): PushOutcome | Promise<PushOutcome>;
}

export function createFakePushSender(): FakePushSender {
  const fake: FakePushSender = {
    handed: [],
    reply: () => ({ status: 'sent' }),
    platforms: [...PushPlatformSchema.options],
    webPushKey: generateVAPIDKeys().publicKey,
    accepts: () => true,
    async send(target, message) {
      const push = { ...message, target };
      fake.handed.push(push);
      return fake.reply(push);
    },
    async close() {},
  };
  return fake;
}
