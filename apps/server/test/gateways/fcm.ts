import { createPublicKey, randomUUID } from 'node:crypto';
import { HOUR } from '@weather/core';
import { jwtVerify } from 'jose';
import { rsaKeys, startGateway } from './loopback-tls';

const ACCOUNT = { project_id: 'weather-test', client_email: 'sender@weather-test.example.com' };

export const fcmRefusal = (status, errorCode, { message = '', headers, field } = {}) => ({
  status,
  headers,
  body: {
    error: { code: status, message, details: [{ errorCode }, ...(field ? [{ fieldViolations: [{ field }] }] : [])] },
  },
});

function isValid({ token, data = {}, android = {} }) {
  const hasValidData = Object.entries(data).every(
    ([key, value]) => typeof value === 'string' && !/^(from$|gcm|google)/.test(key),
  );
  return typeof token === 'string' && hasValidData && /^\d+s$/.test(android.ttl);
}

/** Google's token service and FCM v1, refusing what their documents say they refuse. `env` points a server at it. */
export async function startFcm(now = Date.now) {
  /** Each `Authorization` that was granted, and when it ends. */
  const grants = new Map();

  async function grant(form) {
    const claims = { algorithms: ['RS256'], issuer: ACCOUNT.client_email, audience: account.token_uri };
    const jwt = await jwtVerify(form.get('assertion'), createPublicKey(rsaKeys.publicKey), {
      ...claims,
      currentDate: new Date(now()),
    }).catch(() => undefined);
    const isRight =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      jwt.payload.exp - jwt.payload.iat <= 3600;
    if (!isRight) return { refusal: { status: 400, body: { error: 'invalid_grant' } } };
    const token = randomUUID();
    grants.set(`Bearer ${token}`, now() + HOUR);
    return { reply: { status: 200, body: { access_token: token, expires_in: 3600, token_type: 'Bearer' } } };
  }

  function check({ method, url, headers }, body) {
    if (url === '/token') return grant(new URLSearchParams(String(body)));
    if (method !== 'POST' || url !== `/v1/projects/${ACCOUNT.project_id}/messages:send`)
      return { refusal: { status: 404 } };
    if (!(grants.get(headers.authorization) > now())) return { refusal: { status: 401 } };
    const { message } = JSON.parse(body);
    if (headers['content-type'] !== 'application/json' || body.length > 4096 || !isValid(message))
      return { refusal: fcmRefusal(400, 'INVALID_ARGUMENT') };
    return { push: { token: message.token, collapseId: message.android.notification.tag, payload: message } };
  }

  const gateway = await startGateway({
    check,
    success: { status: 200, body: { name: 'projects/weather-test/messages/1' } },
  });
  const account = { ...ACCOUNT, private_key: rsaKeys.privateKey, token_uri: `${gateway.url}/token` };
  return { ...gateway, grants, account, env: { FCM_SERVICE_ACCOUNT: JSON.stringify(account), FCM_URL: gateway.url } };
}
