import { useState } from 'react';
import type { AuthThunk } from './actions';
import { codeOf, useAttempt } from './use-attempt';

/** For actions that need a recent sign-in. While `resume` is set, show a `SignInForm` that calls it. */
export function useGuardedAttempt() {
  const attempt = useAttempt();
  const [waiting, setWaiting] = useState<{ resume(): void }>();

  async function run(action: AuthThunk<unknown>, onDone: () => void) {
    setWaiting(undefined);
    const { error } = await attempt.run(action);
    if (codeOf(error) === 'recent_sign_in_required') setWaiting({ resume: () => run(action, onDone) });
    if (!error) onDone();
  }

  return { ...attempt, run, resume: waiting?.resume };
}
