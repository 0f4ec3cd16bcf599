import { signedIds } from './signed-ids';

/** Each account's mail has an envelope sender of its own, so the address that a bounce comes to says whose it is. */
export function bounceAddresses(appSecret: string) {
  const ids = signedIds(appSecret, 'bounce');
  return {
    of: (userId: string, domain: string) => `bounce+${ids.sign(userId)}@${domain}`,
    userIdIn: (address: string) => ids.read(/^bounce\+([^@]+)@/i.exec(address)?.[1] ?? ''),
  };
}
