import { type PropsWithChildren, useDeferredValue } from 'react';

/** Leaves what starts out of view until the first frame has been drawn. Nothing in view may come after it. */
export function Deferred({ startsInView, children }: PropsWithChildren<{ startsInView: boolean }>) {
  return useDeferredValue(true, startsInView) ? children : null;
}
