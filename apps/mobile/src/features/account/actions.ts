import { MY_LOCATION, type Passkey, routes, type SignIn } from '@weather/core';
import type { AuthResult } from '../../services/auth';
import { nowOf } from '../../state/clock';
import { tokenRefused } from '../../state/events';
import { townsChanged } from '../../state/places';
import { preferencesReplaced, preferencesSlice, selectLang } from '../../state/preferences';
import { savedPlacesReplaced } from '../../state/saved-places';
import { send } from '../../state/send';
import { accountDeleted, codeSent, selectAccount, selectHeldToken, signedIn, signedOut } from '../../state/session';
import type { AppThunk } from '../../state/types';

export type AuthThunk<Data> = AppThunk<Promise<AuthResult<Data>>>;

export const sendCode =
  (email: string): AuthThunk<unknown> =>
  async (dispatch, getState, { auth }) => {
    const { challenge, deviceProof } = getState().session;
    const result = await auth.sendCode({
      email,
      lang: selectLang(getState()),
      previousChallengeId: challenge?.id,
      deviceProof: deviceProof ?? undefined,
    });
    if (result.data) dispatch(codeSent({ id: result.data.challengeId, email, sentAt: nowOf(getState()) }));
    return result;
  };

const signInBy =
  (prove: (replaces: string | undefined) => Promise<AuthResult<SignIn>>): AuthThunk<SignIn> =>
  async (dispatch, getState) => {
    const result = await prove(selectHeldToken(getState()));
    const wasGuest = !selectAccount(getState());
    if (result.data) dispatch(signedIn({ ...result.data, at: nowOf(getState()), wasGuest }));
    return result;
  };

export const signInWithCode =
  (challengeId: string, code: string): AuthThunk<SignIn> =>
  (dispatch, _, { auth }) =>
    dispatch(signInBy((replaces) => auth.signInWithCode({ challengeId, code, replaces })));

export const signInWithPasskey =
  (): AuthThunk<SignIn> =>
  (dispatch, _, { auth }) =>
    dispatch(signInBy(auth.signInWithPasskey));

export const addPasskey =
  (): AuthThunk<Passkey> =>
  async (dispatch, getState, { auth }) => {
    const { token } = getState().session;
    const result = await auth.addPasskey(token);
    if (token && result.error?.kind === 'refused' && result.error.status === 401) dispatch(tokenRefused(token));
    return result;
  };

const clearSyncedData = (): AppThunk => (dispatch, getState) => {
  // "My location" says nothing about anyone, and keeping it spares the onboarding.
  const activePlaceId = getState().preferences.activePlaceId === MY_LOCATION ? MY_LOCATION : null;
  dispatch(preferencesReplaced({ ...preferencesSlice.getInitialState(), activePlaceId }));
  dispatch(savedPlacesReplaced([]));
  dispatch(townsChanged([]));
};

export const deleteAccount = (): AuthThunk<null> => async (dispatch) => {
  const result = await dispatch(send(routes.deleteAccount, {}));
  if (result.error) return result;
  dispatch(signedOut({ wasGuest: false }));
  dispatch(accountDeleted());
  dispatch(clearSyncedData());
  return result;
};
