import { directionOf } from '@weather/core';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../state/hooks';
import { LanguageProvider, usePhrases } from '../state/language';
import { UiProvider } from '../ui/ui-provider';
import { Navigation } from './navigation';
import { setPageLanguage } from './page';
import type { Started } from './start';

function LocalisedUi({ children }: { children: ReactNode }) {
  const { terms, common } = usePhrases();
  const labels = useMemo(() => ({ ...common, cardFailed: common.cannotShow }), [common]);
  useEffect(() => setPageLanguage(terms.lang), [terms]);
  return (
    <UiProvider direction={directionOf(terms.lang)} labels={labels}>
      {children}
    </UiProvider>
  );
}

export function App({ starting }: { starting: Promise<Started> }) {
  // Suspense would hold the first frame back by 300 ms, as it does after any fallback.
  const [started, setStarted] = useState<Started>();
  useEffect(() => void starting.then(setStarted), [starting]);
  if (!started) return null;

  return (
    <ServicesContext value={started.services}>
      <Provider store={started.store}>
        <LanguageProvider initial={started.phrases}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LocalisedUi>
              <Navigation />
            </LocalisedUi>
          </SafeAreaProvider>
        </LanguageProvider>
      </Provider>
    </ServicesContext>
  );
}
