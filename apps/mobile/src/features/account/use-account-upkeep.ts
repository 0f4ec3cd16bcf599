import { MINUTE } from '@weather/core';
import { useEffect } from 'react';
import { appOpened, reconnected, refreshRequested, tokenRefused, useOnEvent } from '../../state/events';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { preferencesEdited } from '../../state/preferences';
import { savedPlaceEdited } from '../../state/saved-places';
import { selectAccount, selectHeldToken, sessionRestored, signedIn, signedOut } from '../../state/session';
import { syncNow } from '../../state/sync/sync-now';
import { toast } from '../../ui/toast';

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 5 * MINUTE;

const REASONS_TO_SYNC = [
  appOpened,
  reconnected,
  refreshRequested,
  preferencesEdited,
  savedPlaceEdited,
  sessionRestored,
  signedIn,
  signedOut,
];

/** Keeps the device in step with the server, and makes it a guest again once its token has been ended. */
export function useAccountUpkeep(): void {
  const { dispatch, getState } = useAppStore();
  const phrases = usePhrases().account;

  useOnEvent(REASONS_TO_SYNC, () => dispatch(syncNow()));

  useOnEvent([tokenRefused], ({ payload: token }) => {
    if (token !== selectHeldToken(getState())) return;
    const wasGuest = !selectAccount(getState());
    dispatch(signedOut({ wasGuest }));
    if (!wasGuest) toast.error(phrases.signedOut);
  });

  const failures = useAppSelector(({ sync, device }) => (device.isInFront ? sync.failuresInARow : 0));
  useEffect(() => {
    if (failures === 0) return;
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    const timer = setTimeout(() => dispatch(syncNow()), wait);
    return () => clearTimeout(timer);
  }, [failures, dispatch]);
}
