import { type PushPlatform, PushPlatformSchema } from '@weather/core';
import type { Clock } from '../../platform/clock';
import type { Log } from '../../platform/log';
import { StartupError } from '../../platform/startup';
import type { Settings } from '../../settings';
import { createApnsGateway } from './apns';
import { createFcmGateway } from './fcm';
import type { Gateway, PushOutcome, PushSender } from './push-sender';
import { createVapid } from './vapid';
import { createWebPushGateway } from './web-push';

interface Options {
  now: Clock;
  /** A certificate authority to trust in place of the system's. */
  ca?: string;
}

function apnsFrom(settings: Settings, options: Options): Gateway | undefined {
  const { APNS_KEY: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId, IOS_BUNDLE_ID: bundleId } = settings;
  if (!key && !keyId) return undefined;
  if (!key || !keyId || !teamId || !bundleId)
    throw new StartupError('Push to iOS needs all of APNS_KEY, APNS_KEY_ID, APPLE_TEAM_ID and IOS_BUNDLE_ID.');
  const { APNS_URL: url, APNS_SANDBOX_URL: sandboxUrl } = settings;
  return createApnsGateway({ credentials: { key, keyId, teamId }, bundleId, url, sandboxUrl, ...options });
}

const unreachable = (error: { code?: string }): PushOutcome => ({
  status: 'transient',
  reason: error.code ?? 'no reply',
});

/** Sends through the gateway that a token belongs to. */
export function createPushSender(settings: Settings, log: Log, options: Options): PushSender {
  const { FCM_SERVICE_ACCOUNT: account, APP_SECRET: appSecret, PUBLIC_URL: publicUrl } = settings;
  const vapid = createVapid({ appSecret, publicUrl, now: options.now });
  const gateways: Record<PushPlatform, Gateway | undefined> = {
    ios: apnsFrom(settings, options),
    android: account && createFcmGateway({ account, url: settings.FCM_URL, ...options }),
    web: createWebPushGateway({ vapid, origins: settings.WEB_PUSH_ORIGINS, ...options }),
  };
  if (!gateways.ios) log.info('Push to iOS is off: APNS_KEY is not set');
  if (!gateways.android) log.info('Push to Android is off: FCM_SERVICE_ACCOUNT is not set');

  return {
    platforms: PushPlatformSchema.options.filter((platform) => gateways[platform]),
    webPushKey: vapid.publicKey,
    accepts: ({ platform, token }) => gateways[platform]?.accepts(token) ?? false,
    async send(target, message) {
      const gateway = gateways[target.platform];
      return gateway ? gateway.send(target, message).catch(unreachable) : { status: 'fault', reason: 'not set up' };
    },
    close: () => Promise.all(Object.values(gateways).map((gateway) => gateway?.close())),
  };
}
