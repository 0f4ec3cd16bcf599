import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { api } from './api';
import { defaultsOf, deviceChanged } from './device';
import { changedInOtherTab, keepStored, loadState } from './persistence';
import { reducers } from './slices';
import type { AppStore } from './types';

const combined = combineReducers(reducers);
const reducer: typeof combined = (state, action) =>
  combined(changedInOtherTab.match(action) ? { ...state, ...action.payload } : state, action);

/** A store that holds what was stored, and stores what changes. */
export async function openStore(services: Services): Promise<AppStore> {
  // The development checks would walk every hour of every forecast at each action.
  const skipWeather = { ignoredPaths: ['weather', 'api'], ignoreActions: true };
  const store = configureStore({
    reducer,
    preloadedState: await loadState(services.storage),
    // A browser extension could read the tokens.
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: skipWeather })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
  store.dispatch(deviceChanged(defaultsOf(services.readLocale())));
  keepStored(store, services.storage);
  return store;
}
