import type { Storage } from '../services/storage';
import { storedSlices } from './slices';
import { readStored, storageKey, writeStored } from './stored';
import type { AppStore, RootState } from './types';
import { removeReports } from './weather-reports';

export async function loadState(storage: Storage): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    storedSlices.map(async ({ name, schema }) => [name, await readStored(storage, storageKey(name), schema)]),
  );
  return Object.fromEntries(entries);
}

/** Writes each stored slice as soon as it changes. */
export function keepStored(store: AppStore, storage: Storage): void {
  const names = storedSlices.map(({ name }) => name as keyof RootState);
  const write = (name: keyof RootState) => writeStored(storage, storageKey(name), store.getState()[name]);

  async function save(name: keyof RootState) {
    if (await write(name)) return;
    // The device is full. Weather can be fetched again, and the user's own choices cannot.
    await removeReports(storage, () => true);
    await write(name);
  }

  let previous = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const changed = names.filter((name) => state[name] !== previous[name]);
    previous = state;
    for (const name of changed) void save(name);
  });
}
