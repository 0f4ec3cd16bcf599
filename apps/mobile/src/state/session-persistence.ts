import * as v from 'valibot';
import type { SecretStore } from '../services/secrets';
import { SessionSchema, sessionRestored } from './session';
import type { AppStore } from './types';

/** Reads the session from the secure store, and writes it back whenever it changes. */
export async function keepSessionStored(store: AppStore, secrets: SecretStore): Promise<void> {
  let written = store.getState().session;

  async function restore() {
    try {
      written = v.parse(SessionSchema, JSON.parse((await secrets.read()) ?? '{}'));
      store.dispatch(sessionRestored(written));
    } catch {
      // The app runs as a guest. A record that was only locked is still there at the next start.
    }
  }

  await restore();
  secrets.watch?.(restore);
  store.subscribe(() => {
    const { session } = store.getState();
    if (session === written) return;
    written = session;
    // On a full device the session lasts until the app ends.
    secrets.write(JSON.stringify(session)).catch(() => undefined);
  });
}
