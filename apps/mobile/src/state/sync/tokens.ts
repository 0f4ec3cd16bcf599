import { DAY, routes } from '@weather/core';
import { nowOf } from '../clock';
import { send } from '../send';
import { deviceTokenIssued, selectHeldToken, tokenEnded, tokenRenewed } from '../session';
import type { AppThunk } from '../types';

/** For a guest who turns a summary on. Until then the server knows nothing of the device. Throws a `Failure`. */
export const ensureDeviceToken = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectHeldToken(getState())) return;
  const { data, error } = await dispatch(send(routes.createGuestDevice, {}));
  if (error) throw error;
  dispatch(deviceTokenIssued(data.token));
};

export const renewTokenDaily = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { token, tokenIssuedAt } = getState().session;
  // A token that seems to come from the future was timed by a wrong clock.
  if (!token || Math.abs(nowOf(getState()) - tokenIssuedAt) < DAY) return;
  const { data, error } = await dispatch(send(routes.renewToken, {}));
  if (error) throw error;
  dispatch(tokenRenewed({ previous: token, token: data.token, at: nowOf(getState()) }));
};

export const endGivenUpTokens = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const token of getState().session.tokensToEnd) {
    const { error } = await dispatch(send(routes.signOut, { body: { token } }));
    if (error && error.kind !== 'refused') throw error;
    dispatch(tokenEnded(token));
  }
};
