import { createPrivateKey } from 'node:crypto';
import * as v from 'valibot';
import { listSetting, originSetting, urlSetting } from '../../platform/setting-types';

const BROWSER_PUSH_SERVICES = [
  'https://fcm.googleapis.com',
  'https://jmt17.google.com',
  'https://updates.push.services.mozilla.com',
  'https://*.push.apple.com',
  'https://*.notify.windows.com',
];

function keyTypeOf(pem: string) {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

/** Many hosts take a setting on one line only, so `\n` may stand for a line break. */
const privateKey = (type: 'ec' | 'rsa') =>
  v.pipe(
    v.string('must be text'),
    v.transform((pem) => pem.replaceAll('\\n', '\n')),
    v.check((pem) => keyTypeOf(pem) === type, `must be an ${type.toUpperCase()} private key in PEM form`),
  );

const KEY_FILE = "must be the JSON of a service account's key file";
const ServiceAccountSchema = v.object(
  {
    project_id: v.string(KEY_FILE),
    client_email: v.string(KEY_FILE),
    private_key: privateKey('rsa'),
    token_uri: urlSetting('https', 'http'),
  },
  KEY_FILE,
);
export type ServiceAccount = v.InferOutput<typeof ServiceAccountSchema>;

export const pushSettings = {
  APNS_KEY: v.optional(privateKey('ec')),
  APNS_KEY_ID: v.optional(v.string()),
  APNS_URL: v.optional(urlSetting('https'), 'https://api.push.apple.com'),
  APNS_SANDBOX_URL: v.optional(urlSetting('https'), 'https://api.sandbox.push.apple.com'),
  FCM_SERVICE_ACCOUNT: v.optional(v.pipe(v.string(), v.parseJson(undefined, KEY_FILE), ServiceAccountSchema)),
  FCM_URL: v.optional(originSetting, 'https://fcm.googleapis.com'),
  WEB_PUSH_ORIGINS: v.optional(listSetting(originSetting), BROWSER_PUSH_SERVICES.join()),
};
