import { createAction } from '@reduxjs/toolkit';
import type { Storage } from '../services/storage';
import { storedSlices } from './slices';
import { readStored, type StoredSlice, storageKey, writeStored } from './stored';
import type { AppStore, RootState } from './types';
import { removeReports } from './weather-reports';

type SliceName = keyof RootState;

export const changedInOtherTab = createAction<Partial<RootState>>('storage/changedInOtherTab');

export async function loadState(storage: Storage, slices: StoredSlice[] = storedSlices): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    slices.map(async ({ name, schema }) => [name, await readStored(storage, storageKey(name), schema)]),
  );
  return Object.fromEntries(entries);
}

async function save(store: AppStore, storage: Storage, name: SliceName): Promise<void> {
  const write = () => writeStored(storage, storageKey(name), store.getState()[name]);
  if (await write()) return;
  // The device is full. Weather can be fetched again, and the user's own choices cannot.
  await removeReports(storage, () => true);
  await write();
}

/** Writes each stored slice as soon as it changes. Tabs take up each other's changes, so that none undoes another's. */
export function keepStored(store: AppStore, storage: Storage): void {
  const names = storedSlices.map(({ name }) => name as SliceName);
  let inStorage = store.getState();

  store.subscribe(() => {
    const changed = names.filter((name) => store.getState()[name] !== inStorage[name]);
    inStorage = store.getState();
    for (const name of changed) void save(store, storage, name);
  });

  storage.watch?.(async (key) => {
    const slice = storedSlices.find(({ name }) => storageKey(name) === key);
    if (!slice) return;
    const change = await loadState(storage, [slice]);
    inStorage = { ...inStorage, ...change };
    store.dispatch(changedInOtherTab(change));
  });
}
