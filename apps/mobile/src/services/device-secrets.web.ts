import { SESSION_KEY, type SecretStore } from './secrets';

/** Browsers have no secure store, and a cookie would travel with every anonymous request. */
export const deviceSecrets: SecretStore = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (text) => localStorage.setItem(SESSION_KEY, text),
  watch(listener) {
    window.addEventListener('storage', ({ key }) => key === SESSION_KEY && listener());
  },
};
