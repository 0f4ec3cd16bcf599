import { MY_LOCATION, type Place } from '@weather/core';
import { createContext, useCallback } from 'react';
import { useProvided } from './hooks';
import { usePhrases } from './language';
import type { RootState } from './types';

export const selectTown = ({ places }: RootState, id: string | null) =>
  places.towns.find(({ place }) => place.id === id);

/** A choice made on another device may not be known here yet. Until it is, the last place stays. */
export function selectActivePlace(state: RootState): Place | undefined {
  const { activePlaceId } = state.preferences;
  const { here, towns } = state.places;
  if (activePlaceId === null) return undefined;
  const chosen = activePlaceId === MY_LOCATION ? here : selectTown(state, activePlaceId);
  return (chosen ?? towns[0] ?? here)?.place;
}

export const ActivePlaceContext = createContext<Place | undefined>(undefined);

/** For screens marked `needsPlace`. Its `source` is `gps` while the app follows the user. */
export const useActivePlace = () => useProvided(ActivePlaceContext);

export function usePlaceName(): (place: Place) => string {
  const { places } = usePhrases();
  return useCallback(({ name, near }) => (near ? places.near(name) : name), [places]);
}
