import type { Route } from '@weather/core';
import { type Input, type Reply, type RequestOptions, type Result, request } from '../services/http';
import { clockCompared } from './clock';
import { deviceChanged } from './device';
import { tokenRefused } from './events';
import type { AppThunk, RootState } from './types';

export type SendOptions = Pick<RequestOptions, 'deadlineMs'>;

function tokenFor({ access }: Route, { session }: RootState): string | null {
  if (access === 'anonymous') return null;
  return access === 'device' ? (session.token ?? session.deviceToken) : session.token;
}

/** Calls a route with the token that it needs, if any, and sets our clock by the reply. */
export const send =
  <R extends Route>(route: R, input: Input<R>, options?: SendOptions): AppThunk<Promise<Result<Reply<R>>>> =>
  async (dispatch, getState, { serverUrl }) => {
    const token = tokenFor(route, getState());
    const { isOnline } = getState().device;
    const onServerTime = (time: number) => dispatch(clockCompared(time - Date.now()));
    const result = await request(serverUrl, route, input, { ...options, token, onServerTime });
    // A system calls itself offline on a kind of network that it does not know.
    if (!isOnline && !result.error) dispatch(deviceChanged({ isOnline: true }));
    if (token && result.error?.kind === 'refused' && result.error.status === 401) dispatch(tokenRefused(token));
    return result;
  };
