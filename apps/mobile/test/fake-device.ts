import { AMSTERDAM } from '@weather/core/dev';

/** `capacity` is in characters. `items` is there for tests to read and damage. */
export function createFakeStorage({ capacity = Number.POSITIVE_INFINITY } = {}) {
  const items = new Map();
  const storage = {
    items,
    capacity,
    used: () => [...items.values()].join('').length,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, text) {
      const growth = text.length - (items.get(key)?.length ?? 0);
      if (storage.used() + growth > storage.capacity) throw new Error('The device is full');
      items.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) items.delete(key);
    },
  };
  return storage;
}

/** `answer` is what the user says to the system's prompt. */
export function createFakeLocator({
  permission = 'unasked',
  answer = 'granted',
  at = AMSTERDAM,
  isApproximate = false,
} = {}) {
  return {
    permission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = answer;
      return answer;
    }),
    current: jest.fn(async () => ({ lat: at.lat, lon: at.lon, isApproximate })),
    lastKnown: jest.fn(async () => undefined),
    openSettings: jest.fn(),
  };
}

function createSignal() {
  const listeners = new Set();
  return {
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      for (const listener of listeners) listener(value);
    },
  };
}

export function createFakePresence() {
  const network = createSignal();
  const front = createSignal();
  return { watchNetwork: network.watch, watchForeground: front.watch, setOnline: network.set, setInFront: front.set };
}
