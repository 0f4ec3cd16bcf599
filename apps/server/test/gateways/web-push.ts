import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { DAY } from '@weather/core';
import ece from 'http_ece';
import { jwtVerify } from 'jose';
import { remembering, startGateway } from './loopback-tls';

/** A push service (RFC 8030 and 8292) with a browser behind it that decrypts (RFC 8291). `env` points a server at it. */
export async function startWebPush(now = Date.now) {
  const browser = createECDH('prime256v1');
  const keys = { p256dh: browser.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  let subscribedWith = null;

  const verify = remembering(async (authorization) => {
    const [, jwt, serverKey] = /^vapid t=([^,]+), ?k=(.+)$/.exec(authorization);
    const point = Buffer.from(serverKey, 'base64url');
    const key = await crypto.subtle.importKey('raw', point, { name: 'ECDSA', namedCurve: 'P-256' }, false, ['verify']);
    const { payload } = await jwtVerify(jwt, key, { audience: gateway.url, currentDate: new Date(now()) });
    return { serverKey, contact: payload.sub, endsAt: payload.exp * 1000 };
  });

  async function isAuthorised(authorization) {
    const { serverKey, contact, endsAt } = await verify(authorization).catch(() => ({}));
    return serverKey === subscribedWith && /^(mailto|https):/.test(contact) && endsAt > now() && endsAt <= now() + DAY;
  }

  async function check({ url, headers }, body) {
    if (!(await isAuthorised(headers.authorization))) return { refusal: { status: 401 } };
    const isWellFormed =
      /^\d+$/.test(headers.ttl) && /^[\w-]{1,32}$/.test(headers.topic) && headers['content-encoding'] === 'aes128gcm';
    if (!isWellFormed) return { refusal: { status: 400 } };
    if (body.length > 4096) return { refusal: { status: 413 } };
    const decrypt = () =>
      String(ece.decrypt(body, { version: 'aes128gcm', privateKey: browser, authSecret: keys.auth }));
    return { push: { token: url, headers, collapseId: headers.topic, decrypt } };
  }

  const gateway = await startGateway({ check, success: { status: 201 } });
  return {
    ...gateway,
    env: { WEB_PUSH_ORIGINS: gateway.url },
    /** Gives the subscription as the app sends it. Only the holder of `serverKey` can push to it. */
    subscribe(serverKey, id = randomUUID()) {
      subscribedWith = serverKey;
      return JSON.stringify({ endpoint: `${gateway.url}/${id}`, keys });
    },
  };
}
