import { createPushSender } from '../../src/features/push';
import { startApns } from './apns';
import { startFcm } from './fcm';
import { LOOPBACK_CA } from './loopback-tls';
import { startWebPush } from './web-push';

/** All three gateways on loopback. `env` and `adapters` are the options that make a test app really send to them. */
export async function startGateways(now?) {
  const [ios, android, web] = await Promise.all([startApns(now), startFcm(now), startWebPush(now)]);
  return {
    ios,
    android,
    web,
    env: { ...ios.env, ...android.env, ...web.env },
    adapters: ({ settings, log, now }) => ({ pushSender: createPushSender(settings, log, { now, ca: LOOPBACK_CA }) }),
    close: () => Promise.all([ios.close(), android.close(), web.close()]),
  };
}
