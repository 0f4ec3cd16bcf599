import { distanceKm, MY_LOCATION, routes } from '@weather/core';
import type { Fix } from '../../services/location';
import { atPosition } from '../../state/api';
import { type LocationProblem, locatingEnded, locatingStarted } from '../../state/location-status';
import { hereChanged } from '../../state/places';
import { editPreferences, selectLang } from '../../state/preferences';
import { send } from '../../state/send';
import type { AppThunk, RootState } from '../../state/types';
import { fetchReport, refreshReport } from '../../state/weather-cache';
import { takeFix } from './take-fix';

type Attempt = AppThunk<Promise<LocationProblem | undefined>>;

/** No town reaches farther from its own point. */
const OTHER_TOWN_KM = 6;

export const selectIsFollowing = (state: RootState) => state.preferences.activePlaceId === MY_LOCATION;

const moveTo =
  (fix: Fix): Attempt =>
  async (dispatch, getState) => {
    const { here } = getState().places;
    const lang = selectLang(getState());
    const isSurelyNew = !here || distanceKm(here.place, fix) > OTHER_TOWN_KM;
    // Asked for beside the name, the forecast is one round trip away and not two.
    const forecast = isSurelyNew ? dispatch(fetchReport('forecast', fix)) : undefined;
    const { data: place, error } = await dispatch(send(routes.nearestPlace, { query: { ...atPosition(fix), lang } }));
    if (error) return error.kind;
    if (forecast) void dispatch(refreshReport('forecast', place, forecast));
    dispatch(hereChanged({ place, lang, isApproximate: fix.isApproximate }));
  };

const attempt =
  (mayAsk: boolean): Attempt =>
  async (dispatch, _, { locator }) => {
    const asking = mayAsk ? locator.requestPermission() : locator.permission();
    const permission = await asking.catch(() => 'lost' as const);
    if (permission !== 'granted') return permission;
    const fix = await takeFix(locator);
    return fix ? dispatch(moveTo(fix)) : 'lost';
  };

/** Says whether it found the device. One attempt runs at a time, since the system loses one of two. */
export const locate =
  ({ mayAsk = false } = {}): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (getState().locationStatus.isLocating) return false;
    dispatch(locatingStarted());
    const problem = await dispatch(attempt(mayAsk));
    dispatch(locatingEnded(problem));
    return problem === undefined;
  };

/** Makes "my location" the active place: at once if the last one is known, else when the device is found. */
export const followMe = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const { places, preferences, locationStatus } = getState();
  const locating = dispatch(locate({ mayAsk: true }));
  const isFound = (places.here !== null && locationStatus.problem !== 'denied') || (await locating);
  const choseTownMeanwhile = getState().preferences.activePlaceId !== preferences.activePlaceId;
  if (!isFound || choseTownMeanwhile) return false;
  dispatch(editPreferences({ activePlaceId: MY_LOCATION }));
  return true;
};
