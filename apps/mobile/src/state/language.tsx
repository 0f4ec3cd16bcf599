import { createFormatter, type Formatter } from '@weather/core';
import type { InterfacePhrases } from '@weather/languages/en/interface/index';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { toast } from '../ui/toast';
import { useAppSelector, useProvided } from './hooks';
import { loadPhrases } from './phrase-books';
import { selectLang, selectMeasures } from './preferences';

const PhrasesContext = createContext<InterfacePhrases | undefined>(undefined);
const FormatterContext = createContext<Formatter | undefined>(undefined);

export const usePhrases = () => useProvided(PhrasesContext);
export const useFormatter = () => useProvided(FormatterContext);
/** The language on screen. */
export const useLang = () => usePhrases().terms.lang;

/** The old language stays on screen until the new one has loaded. */
function useChosenPhrases(initial: InterfacePhrases): InterfacePhrases {
  const lang = useAppSelector(selectLang);
  const [phrases, setPhrases] = useState(initial);

  useEffect(() => {
    if (lang === phrases.terms.lang) return;
    let isWanted = true;
    loadPhrases(lang).then(
      (loaded) => isWanted && setPhrases(loaded),
      () => toast.error(phrases.common.failures.offline),
    );
    return () => {
      isWanted = false;
    };
  }, [lang, phrases]);

  return phrases;
}

export function LanguageProvider({ initial, children }: { initial: InterfacePhrases; children: ReactNode }) {
  const phrases = useChosenPhrases(initial);
  const measures = useAppSelector(selectMeasures);
  const formatter = useMemo(() => createFormatter(phrases.terms, measures), [phrases, measures]);
  return (
    <PhrasesContext value={phrases}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </PhrasesContext>
  );
}
