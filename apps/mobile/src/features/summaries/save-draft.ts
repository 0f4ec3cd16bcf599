import type { ScheduleKind } from '@weather/core';
import { selectMeasures } from '../../state/preferences';
import { selectAccount } from '../../state/session';
import { noted } from '../../state/summaries/notes';
import { checkPushAccess } from '../../state/summaries/push';
import { editSchedule, scheduleOf } from '../../state/summaries/schedules';
import { selectMeasuresKey } from '../../state/summaries/sync';
import { syncNow } from '../../state/sync/sync-now';
import type { AppThunk, RootState } from '../../state/types';
import { type Draft, hasAnyOn, partOf } from './draft';

export type SaveOutcome = 'saved' | 'savedHere' | 'leftOff' | 'refused';

/** An account's push that is already on may be going to its other devices. */
function mayReachOthers(state: RootState, kind: ScheduleKind): boolean {
  const standing = scheduleOf(state.schedules, kind);
  return Boolean(selectAccount(state) && standing?.enabled && standing.channels.includes('push'));
}

/** Writes the changed kinds on this device, calls `onWritten`, and then tells the server. */
export const saveDraft =
  (draft: Draft, changed: ScheduleKind[], onWritten: () => void): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch, getState) => {
    const needsPush = hasAnyOn(draft) && draft.channels.includes('push');
    const lacksPush = needsPush && (await dispatch(checkPushAccess({ mayAsk: true }))) !== 'granted';
    const state = getState();
    const staysOff = (kind: ScheduleKind) =>
      draft[kind].enabled && lacksPush && !draft.channels.includes('email') && !mayReachOthers(state, kind);

    // A kind that was never used is left alone, since another device may have just set it.
    const kinds = changed.filter(
      (kind) => scheduleOf(state.schedules, kind) || draft[kind].enabled || !hasAnyOn(draft),
    );
    for (const kind of kinds) {
      const enabled = draft[kind].enabled && !staysOff(kind);
      dispatch(editSchedule({ ...partOf(draft, kind), ...selectMeasures(state), enabled }));
    }
    if (state.schedules.length === 0) dispatch(noted({ measuresKey: selectMeasuresKey(state) }));
    onWritten();

    const syncing = dispatch(syncNow());
    if (kinds.some(staysOff)) return 'leftOff';
    await syncing;
    const standing = kinds.map((kind) => scheduleOf(getState().schedules, kind));
    if (standing.includes(undefined)) return 'refused';
    return standing.some((schedule) => schedule?.isUnsent) ? 'savedHere' : 'saved';
  };
