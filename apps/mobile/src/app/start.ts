import type { InterfacePhrases } from '@weather/languages/en/interface/index';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import type { Services } from '../services/services';
import { selectActivePlace } from '../state/active-place';
import { loadFirstPhrases } from '../state/phrase-books';
import { selectLang } from '../state/preferences';
import { keepSessionStored } from '../state/session-persistence';
import { openStore } from '../state/store';
import type { AppStore } from '../state/types';
import { restoreWeather } from '../state/weather-cache';

export interface Started {
  services: Services;
  store: AppStore;
  phrases: InterfacePhrases;
}

/** Gathers from the device all that the first frame shows. It waits for no reply of the server's. */
export async function start(services: Services): Promise<Started> {
  void keepSplashScreen();
  const store = await openStore(services);
  const place = selectActivePlace(store.getState());
  const [phrases] = await Promise.all([
    loadFirstPhrases(selectLang(store.getState())),
    place && store.dispatch(restoreWeather(place)),
    keepSessionStored(store, services.secrets),
  ]);
  return { services, store, phrases };
}
