import type { SecretStore } from './secrets';

const KEY = 'v1.session';

/** Browsers have no secure store, and a cookie would travel with every anonymous request. */
export const deviceSecrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  watch(listener) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
