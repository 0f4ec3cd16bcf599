import { OLDEST_STAMP, type PlaceRecord, routes, type SyncedSettings } from '@weather/core';
import { shallowEqual } from 'react-redux';
import { preferencesReplaced } from '../preferences';
import { savedPlacesReplaced } from '../saved-places';
import { send } from '../send';
import type { AppThunk, RootState } from '../types';
import { settingsSynced } from './progress';

/** A guest's settings are taken only by an account with none, and a guest's removals remove nothing from it. */
const guestCopy = ({ preferences, savedPlaces }: RootState) => ({
  settings: preferences.updatedAt ? { ...preferences, updatedAt: OLDEST_STAMP } : undefined,
  places: savedPlaces.filter(({ removed }) => !removed),
});

function unsentEdits({ preferences, savedPlaces, sync }: RootState) {
  const { updatedAt } = preferences;
  return {
    settings: updatedAt && sync.hasUnsentSettings ? { ...preferences, updatedAt } : undefined,
    places: savedPlaces.filter(({ placeId }) => sync.unsentPlaceIds.includes(placeId)),
  };
}

const takeSettings =
  (standing: SyncedSettings, atSending: RootState): AppThunk =>
  (dispatch, getState) => {
    const { preferences, sync } = getState();
    const wasEditedMeanwhile = preferences !== atSending.preferences;
    if (wasEditedMeanwhile && sync.hasJoinedSettings) return;
    dispatch(preferencesReplaced({ ...standing, activePlaceId: standing.activePlaceId ?? preferences.activePlaceId }));
  };

const takePlaces =
  (standing: PlaceRecord[], atSending: RootState): AppThunk =>
  (dispatch, getState) => {
    const { savedPlaces } = getState();
    const editedMeanwhile = savedPlaces.filter((record) => !atSending.savedPlaces.includes(record));
    const unsentPlaceIds = editedMeanwhile.map(({ placeId }) => placeId);
    const merged = [...standing.filter(({ placeId }) => !unsentPlaceIds.includes(placeId)), ...editedMeanwhile];
    const isSame =
      merged.length === savedPlaces.length && merged.every((record, index) => shallowEqual(record, savedPlaces[index]));
    if (!isSame) dispatch(savedPlacesReplaced(merged));
    dispatch(settingsSynced({ unsentPlaceIds }));
  };

/** The server merges, and the device takes the result. An edit made meanwhile waits for the next round. */
export const syncSettingsAndPlaces = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const atSending = getState();
  const body = atSending.sync.hasJoinedSettings ? unsentEdits(atSending) : guestCopy(atSending);
  const { data, error } = await dispatch(send(routes.sync, { body }));
  if (error) throw error;
  if (getState().session.account?.userId !== atSending.session.account?.userId) return;
  if (data.settings) dispatch(takeSettings(data.settings, atSending));
  dispatch(takePlaces(data.places, atSending));
};
