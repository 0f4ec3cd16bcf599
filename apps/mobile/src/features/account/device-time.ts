import { toLocalTime } from '@weather/core';

/** An instant on the device's own wall clock. */
export const deviceTime = (instant: number) => toLocalTime(instant, -new Date(instant).getTimezoneOffset());
