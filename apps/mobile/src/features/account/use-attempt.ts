import { MINUTE } from '@weather/core';
import type { AccountPhrases } from '@weather/languages/en/interface/account';
import { useState } from 'react';
import type { AuthFailure } from '../../services/auth';
import { nowOf } from '../../state/clock';
import { useAppStore } from '../../state/hooks';
import { useFormatter, usePhrases } from '../../state/language';
import type { AuthThunk } from './actions';
import { deviceTime } from './device-time';

const PROBLEMS: Record<string, keyof AccountPhrases['problems']> = {
  address_refused: 'addressRefused',
  wrong_code: 'wrongCode',
  code_locked: 'codeLocked',
  code_expired: 'codeExpired',
  no_passkey: 'noPasskey',
  unknown_passkey: 'noPasskey',
  other_account: 'otherAccount',
  passkey_refused: 'passkeyFailed',
  passkey_exists: 'passkeyExists',
  too_many_passkeys: 'tooManyPasskeys',
  last_sign_in_method: 'lastMethod',
};

export const codeOf = (failure: AuthFailure | undefined) => (failure && 'code' in failure ? failure.code : '');

/** Runs one action at a time, and words its failure. `whenUnreachable` replaces the usual words for an outage. */
export function useAttempt(whenUnreachable?: string) {
  const { dispatch, getState } = useAppStore();
  const { account, common } = usePhrases();
  const format = useFormatter();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function wordsFor(failure: AuthFailure): string | undefined {
    const code = codeOf(failure);
    if (code === 'cancelled' || code === 'recent_sign_in_required') return undefined;
    if (failure.kind === 'busy') {
      const freeAt = nowOf(getState()) + failure.retryAfterS * 1000;
      return account.tryAgainAt(format.time(deviceTime(Math.ceil(freeAt / MINUTE) * MINUTE)));
    }
    const known = PROBLEMS[code];
    if (known) return account.problems[known];
    if (failure.kind === 'prompt') return account.problems.passkeyFailed;
    return whenUnreachable ?? common.failures[failure.kind];
  }

  async function run<Data>(action: AuthThunk<Data>) {
    setIsBusy(true);
    setProblem(undefined);
    const result = await dispatch(action);
    setProblem(result.error && wordsFor(result.error));
    setIsBusy(false);
    return result;
  }

  return { run, isBusy, problem, setProblem };
}
