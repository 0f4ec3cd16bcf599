import { noted } from '../../state/summaries/notes';
import { checkPushAccess } from '../../state/summaries/push';
import { syncNow } from '../../state/sync/sync-now';
import type { AppThunk } from '../../state/types';

/** For a device whose schedules came from another, so that no save has asked for the permission. */
export const allowPush = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(checkPushAccess({ mayAsk: true }));
  dispatch(noted({ hasOfferedPush: true }));
  await dispatch(syncNow());
};
