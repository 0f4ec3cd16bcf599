import { useEffect } from 'react';
import { appOpened, reconnected, refreshRequested, useOnEvent } from '../../state/events';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { hereChanged, townsChanged } from '../../state/places';
import { preferencesEdited, preferencesReplaced, selectLang } from '../../state/preferences';
import { savedPlacesReplaced } from '../../state/saved-places';
import type { RootState } from '../../state/types';
import { forgetOtherWeather } from '../../state/weather-cache';
import { locate, selectIsFollowing } from './my-location';
import { completeTowns } from './towns';

const CHANCES_TO_CATCH_UP = [appOpened, reconnected, refreshRequested];
const CHANGES_OF_CHOICE = [preferencesEdited, preferencesReplaced, savedPlacesReplaced];

/** After a change of language, or when another device chose "my location". */
const selectHereNeedsName = (state: RootState) =>
  selectIsFollowing(state) && state.places.here?.lang !== selectLang(state);

/** Follows the user, keeps places named in their language, and drops the weather of forgotten ones. */
export function usePlacesUpkeep(): void {
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector(selectIsFollowing);
  const hereNeedsName = useAppSelector(selectHereNeedsName);

  useOnEvent(CHANCES_TO_CATCH_UP, () => isFollowing && dispatch(locate()));
  useOnEvent([...CHANCES_TO_CATCH_UP, ...CHANGES_OF_CHOICE], () => dispatch(completeTowns()));
  useOnEvent([townsChanged, hereChanged], () => dispatch(forgetOtherWeather()));
  useEffect(() => {
    if (hereNeedsName) void dispatch(locate());
  }, [dispatch, hereNeedsName]);
}
