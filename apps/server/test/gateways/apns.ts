import { createPublicKey } from 'node:crypto';
import { jwtVerify } from 'jose';
import { pemKeyPair, remembering, startGateway } from './loopback-tls';

const IDS = { APNS_KEY_ID: 'KEY1234567', APPLE_TEAM_ID: 'TEAM123456', IOS_BUNDLE_ID: 'com.example.weather' };

export const apnsRefusal = (status, reason, more?) => ({ status, body: { reason, ...more } });

/** Refuses what Apple's documents say that APNs refuses. `env` points a server at it. */
export async function startApns(now = Date.now) {
  const keys = pemKeyPair('ec', { namedCurve: 'P-256' });
  const verify = remembering((jwt) =>
    jwtVerify(jwt, createPublicKey(keys.publicKey), {
      algorithms: ['ES256'],
      issuer: IDS.APPLE_TEAM_ID,
      maxTokenAge: '1h',
    }).catch(() => undefined),
  );

  async function check({ method, url, headers }, body) {
    const refuse = (status, reason) => ({ refusal: apnsRefusal(status, reason) });
    const token = /^\/3\/device\/(.*)$/.exec(url)?.[1];
    const jwt = await verify(/^bearer (.+)$/.exec(headers.authorization)?.[1]);
    if (method !== 'POST') return refuse(405, 'MethodNotAllowed');
    if (!token) return refuse(404, 'BadPath');
    if (jwt?.protectedHeader.kid !== IDS.APNS_KEY_ID) return refuse(403, 'InvalidProviderToken');
    if (!/^[0-9a-f]+$/i.test(token)) return refuse(400, 'BadDeviceToken');
    if (headers['apns-topic'] !== IDS.IOS_BUNDLE_ID) return refuse(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return refuse(400, 'InvalidPushType');
    if (Buffer.byteLength(headers['apns-collapse-id'] ?? '') > 64) return refuse(400, 'BadCollapseId');
    if (body.length > 4096) return refuse(413, 'PayloadTooLarge');
    const lifeSeconds = Number(headers['apns-expiration']) - Math.floor(now() / 1000);
    return {
      push: { token, headers, lifeSeconds, collapseId: headers['apns-collapse-id'], payload: JSON.parse(body) },
    };
  }

  const start = () => startGateway({ check, success: { status: 200 }, allowHTTP1: false });
  const [production, sandbox] = await Promise.all([start(), start()]);
  return {
    ...production,
    sandbox,
    env: { ...IDS, APNS_KEY: keys.privateKey, APNS_URL: production.url, APNS_SANDBOX_URL: sandbox.url },
    close: () => Promise.all([production.close(), sandbox.close()]),
  };
}
