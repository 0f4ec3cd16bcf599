import { createHmac, hkdfSync } from 'node:crypto';

/** A key of its own for each purpose, all from `APP_SECRET`. */
export const deriveKey = (appSecret: string, purpose: string) =>
  Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32));

export const keyedHash = (key: Buffer, ...parts: string[]) =>
  createHmac('sha256', key).update(JSON.stringify(parts)).digest();
