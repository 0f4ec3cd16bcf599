let networks = 0;

/** Where `newNetwork` takes its addresses from. It is set aside for documentation. */
export const TEST_NETWORKS = '2001:db8::/32';

/** A caller's address that no limit has counted yet. */
export const newNetwork = () => `2001:db8:${(++networks >> 16).toString(16)}:${(networks & 0xffff).toString(16)}::1`;
