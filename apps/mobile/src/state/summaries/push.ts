import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { type PushTarget, routes } from '@weather/core';
import type { PushPermission } from '../../services/push';
import { within } from '../../services/within';
import type { Failure } from '../failure';
import { send } from '../send';
import { selectHeldToken, sessionRestored, signedIn, signedOut } from '../session';
import type { AppThunk } from '../types';

/** Whether this device may be pushed to, or else why not. */
type PushAccess = PushPermission | 'unsupported' | 'notServed';

interface PushState {
  access?: PushAccess;
  /** The device was asked for a token and gave none. */
  lacksToken?: boolean;
  /** What the server has been told since the app started. */
  registeredToken?: string;
}

const TOKEN_DEADLINE_MS = 10_000;

export const pushSlice = createSlice({
  name: 'push',
  initialState: {} as PushState,
  reducers: {
    pushChanged(push, { payload }: PayloadAction<PushState>) {
      Object.assign(push, payload);
    },
  },
  extraReducers: (on) => on.addMatcher(isAnyOf(signedIn, signedOut, sessionRestored), ({ access }) => ({ access })),
});
const { pushChanged } = pushSlice.actions;

/** Android hands out a token without permission, so it is the permission that decides. */
export const checkPushAccess =
  ({ mayAsk = false } = {}): AppThunk<Promise<PushAccess>> =>
  async (dispatch, getState, { push }) => {
    async function findAccess(): Promise<PushAccess> {
      if (!push.platform) return 'unsupported';
      if (getState().capabilities?.push.includes(push.platform) === false) return 'notServed';
      return mayAsk ? push.requestPermission() : push.permission();
    }
    const access = await findAccess().catch(() => 'unsupported' as const);
    dispatch(pushChanged({ access }));
    return access;
  };

/** A token that is merely late fails the round, so that it is asked for again soon. */
const findTarget =
  (): AppThunk<Promise<PushTarget | undefined>> =>
  async (dispatch, getState, { push }) => {
    const { capabilities } = getState();
    const { data, error } = capabilities ? { data: capabilities } : await dispatch(send(routes.capabilities, {}));
    if (!data) throw error;
    const target = await within(TOKEN_DEADLINE_MS, push.target(data.webPushKey)).catch(() => 'none' as const);
    dispatch(pushChanged({ lacksToken: !target || target === 'none' }));
    if (!target) throw { kind: 'timeout' } satisfies Failure;
    return target === 'none' ? undefined : target;
  };

/** Tells the server this device's token, if that is news. Throws a `Failure`. */
export const registerPush = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if ((await dispatch(checkPushAccess())) !== 'granted') return;
  const target = await dispatch(findTarget());
  if (!target || target.token === getState().push.registeredToken) return;

  const holder = selectHeldToken(getState());
  const { error } = await dispatch(send(routes.savePushToken, { body: target }));
  if (error && error.kind !== 'refused') throw error;
  if (holder === selectHeldToken(getState()))
    dispatch(pushChanged(error ? { lacksToken: true } : { registeredToken: target.token }));
};
