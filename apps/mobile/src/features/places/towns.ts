import { type Lang, MY_LOCATION, type Place, routes } from '@weather/core';
import { selectTown } from '../../state/active-place';
import type { Failure } from '../../state/failure';
import { type NamedPlace, townsChanged } from '../../state/places';
import { editPreferences, selectLang } from '../../state/preferences';
import { selectSavedPlaces } from '../../state/saved-places';
import { send } from '../../state/send';
import type { AppThunk, RootState } from '../../state/types';
import { ensureReport } from '../../state/weather-cache';

const RECENT_TOWNS = 4;

/** The saved towns and the active one. */
function selectNeededIds(state: RootState): string[] {
  const { activePlaceId } = state.preferences;
  const saved = selectSavedPlaces(state).map(({ placeId }) => placeId);
  return activePlaceId && activePlaceId !== MY_LOCATION ? [...new Set([activePlaceId, ...saved])] : saved;
}

const remember =
  (town: NamedPlace): AppThunk =>
  (dispatch, getState) => {
    const needed = selectNeededIds(getState());
    const others = getState().places.towns.filter(({ place }) => place.id !== town.place.id);
    const forgotten = others.filter(({ place }) => !needed.includes(place.id)).slice(RECENT_TOWNS - 1);
    dispatch(townsChanged([town, ...others.filter((other) => !forgotten.includes(other))]));
  };

/** A town that is not remembered yet has just come from the server, in the present language. */
export const rememberTown =
  (place: Place): AppThunk =>
  (dispatch, getState) => {
    const known = selectTown(getState(), place.id);
    dispatch(remember(known?.place === place ? known : { place, lang: selectLang(getState()) }));
  };

export const chooseTown =
  (place: Place): AppThunk =>
  (dispatch) => {
    dispatch(rememberTown(place));
    dispatch(editPreferences({ activePlaceId: place.id }));
  };

const fetchTown = (id: string, lang: Lang) => send(routes.placeById, { params: { id }, query: { lang } });

/** A remembered town is found offline too. */
export const findTown =
  (id: string): AppThunk<Promise<{ data?: Place; error?: Failure }>> =>
  async (dispatch, getState) => {
    const known = selectTown(getState(), id);
    return known ? { data: known.place } : dispatch(fetchTown(id, selectLang(getState())));
  };

/** Fetches the towns that another device chose, and those still named in another language. */
export const completeTowns = (): AppThunk<Promise<unknown>> => (dispatch, getState) => {
  const lang = selectLang(getState());
  const lacking = selectNeededIds(getState()).filter((id) => selectTown(getState(), id)?.lang !== lang);
  return Promise.all(
    lacking.map(async (id) => {
      const { data: place } = await dispatch(fetchTown(id, lang));
      if (!place || lang !== selectLang(getState())) return;
      // So that it opens offline, like a town that was saved here.
      if (!selectTown(getState(), id)) void dispatch(ensureReport('forecast', place));
      dispatch(remember({ place, lang }));
    }),
  );
};
