import * as v from 'valibot';
import { listSetting } from '../../platform/setting-types';

const appId = v.pipe(v.string(), v.regex(/^[\w-]+(\.[\w-]+)+$/, 'must be like com.example.weather'));

const fingerprint = v.pipe(
  v.string(),
  v.transform((text) => text.replaceAll(':', '').toUpperCase()),
  v.regex(/^[0-9A-F]{64}$/, 'must be SHA-256 fingerprints such as AB:CD:..., parted by commas'),
);

export const accountSettings = {
  APPLE_TEAM_ID: v.optional(v.pipe(v.string(), v.regex(/^\w+$/, 'must be a team id such as A1B2C3D4E5'))),
  IOS_BUNDLE_ID: v.optional(appId),
  ANDROID_PACKAGE: v.optional(appId),
  /** In hexadecimal, without separators. */
  ANDROID_CERT_FINGERPRINTS: v.optional(listSetting(fingerprint), 'none'),
};
export type AccountSettings = v.InferOutput<v.ObjectSchema<typeof accountSettings, undefined>>;
