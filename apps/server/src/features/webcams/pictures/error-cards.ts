import { LRUCache } from 'lru-cache';
import type { Signature } from './sighting';

const KNOWN_DIGESTS = new Set([
  'f6966300e3b0121376e52ba4012ac32002f13b9a483cd443144e84779294dbe5', // Illinois DOT
  '8aafed3f2412f087a21f2901a35e5add3bdc63ccff6534096e2e4da3d0d9b2b7', // CITA, Luxembourg
  'dbd2c3790eb75edf9ca44162f7979f2a3799090e23f2c5142f63211a035cb191', // MLIT, Japan
]);
const KNOWN_SIZES = new Set([
  15_136, // the 511 traffic sites
  175_539, // ČHMÚ
]);

const MOST_PICTURES = 10_000;
const SEVERAL_ADDRESSES = '*';

/** Spots the "camera unavailable" pictures that operators send in place of an error. */
export function createErrorCards() {
  const addresses = new LRUCache<string, string>({ max: MOST_PICTURES });
  return {
    note({ digest }: Signature, imageUrl: string) {
      const earlier = addresses.get(digest) ?? imageUrl;
      addresses.set(digest, earlier === imageUrl ? imageUrl : SEVERAL_ADDRESSES);
    },
    /** No two cameras take the very same picture. */
    isCard: ({ digest, size }: Signature) =>
      KNOWN_DIGESTS.has(digest) || KNOWN_SIZES.has(size) || addresses.get(digest) === SEVERAL_ADDRESSES,
  };
}
