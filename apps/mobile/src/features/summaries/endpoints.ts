import { routes } from '@weather/core';
import { api, call } from '../../state/api';

const SEND_DEADLINE_MS = 30_000;

export const { usePreviewSummaryQuery, useSendSummaryNowMutation, useResumeEmailMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewSummary: build.query({ queryFn: call(routes.previewSummary) }),
    sendSummaryNow: build.mutation({ queryFn: call(routes.sendSummaryNow, { deadlineMs: SEND_DEADLINE_MS }) }),
    resumeEmail: build.mutation({ queryFn: call(routes.resumeEmail) }),
  }),
});
