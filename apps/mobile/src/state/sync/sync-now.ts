import { routes } from '@weather/core';
import { send } from '../send';
import { accountRefreshed, selectAccount } from '../session';
import { syncSchedules } from '../summaries/sync';
import type { AppThunk } from '../types';
import { roundEnded } from './progress';
import { syncSettingsAndPlaces } from './settings-and-places';
import { endGivenUpTokens, renewTokenDaily } from './tokens';

const refreshAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  const { data, error } = await dispatch(send(routes.account, {}));
  if (error) throw error;
  dispatch(accountRefreshed(data));
};

/** Runs steps side by side, each to its end, and says whether none failed. */
const together =
  (...steps: AppThunk<Promise<void>>[]): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const outcomes = await Promise.allSettled(steps.map((step) => dispatch(step)));
    return outcomes.every(({ status }) => status === 'fulfilled');
  };

const runRound = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const forAccount = selectAccount(getState()) ? [syncSettingsAndPlaces(), refreshAccount()] : [];
  // Schedules take their units from the settings, and a step drops its reply if the token changes under it.
  const succeeded = [
    await dispatch(together(endGivenUpTokens(), ...forAccount)),
    await dispatch(together(syncSchedules())),
    await dispatch(together(renewTokenDaily())),
  ].every(Boolean);
  dispatch(roundEnded({ succeeded }));
  return succeeded;
};

/** Each store's latest round. */
const latestRounds = new WeakMap<object, { hasBegun: boolean; ended: Promise<boolean> }>();

/**
 * Sends what is unsent and fetches what is new, and says whether all went well. Rounds take turns,
 * and all who ask during one share the next. A guest with no summary sends nothing.
 */
export const syncNow = (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
  const latest = latestRounds.get(getState);
  if (latest && !latest.hasBegun) return latest.ended;
  const round = {
    hasBegun: false,
    ended: Promise.resolve(latest?.ended).then((): Promise<boolean> => {
      round.hasBegun = true;
      return dispatch(runRound());
    }),
  };
  latestRounds.set(getState, round);
  return round.ended;
};
