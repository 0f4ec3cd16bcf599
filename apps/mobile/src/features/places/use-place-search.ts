import { routes } from '@weather/core';
import { useEffect, useState } from 'react';
import { api, call } from '../../state/api';
import { reconnected, useOnEvent } from '../../state/events';
import { failureOf } from '../../state/failure';
import { useLang } from '../../state/language';

const TYPING_PAUSE_MS = 120;

const { useSearchPlacesQuery } = api.injectEndpoints({
  endpoints: (build) => ({ searchPlaces: build.query({ queryFn: call(routes.searchPlaces) }) }),
});

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The last results stay while the next are on their way, so that the list does not blink. */
export function usePlaceSearch(typed: string) {
  const lang = useLang();
  const name = useAfterPause(typed);
  const { data, error, isFetching, refetch } = useSearchPlacesQuery({ query: { name, lang } });
  useOnEvent([reconnected], refetch);
  return {
    results: data ?? [],
    isSearching: isFetching || name !== typed,
    failure: error && failureOf(error),
    retry: refetch,
  };
}
