import { useEffect } from 'react';
import { useAccountUpkeep } from '../features/account/use-account-upkeep';
import { usePlacesUpkeep } from '../features/places/use-places-upkeep';
import { useSummariesUpkeep } from '../features/summaries/use-summaries-upkeep';
import { useCapabilitiesUpkeep } from '../state/capabilities';
import { watchDevice } from '../state/device';
import { useAppDispatch } from '../state/hooks';

/** The work that goes on whichever screen is open. */
export function Background() {
  useCapabilitiesUpkeep();
  usePlacesUpkeep();
  useAccountUpkeep();
  useSummariesUpkeep();

  // Last, so that the hooks above hear the first opening.
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchDevice()), [dispatch]);
  return null;
}
