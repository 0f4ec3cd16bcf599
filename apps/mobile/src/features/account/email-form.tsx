import { CODE_RESEND_MS, EmailSchema } from '@weather/core';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import * as v from 'valibot';
import { nowOf } from '../../state/clock';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { sendCode } from './actions';
import { useAttempt } from './use-attempt';

export function EmailForm({ onSent }: { onSent(): void }) {
  const phrases = usePhrases().account;
  const { getState } = useAppStore();
  const { account, challenge } = useAppSelector((state) => state.session);
  const [typed, setTyped] = useState(account?.email ?? challenge?.email ?? '');
  const { run, isBusy, problem, setProblem } = useAttempt(phrases.unavailable);

  async function submit() {
    if (isBusy) return;
    const { success, output: email } = v.safeParse(EmailSchema, typed);
    if (!success) return setProblem(phrases.problems.badAddress);
    const isOnItsWay = challenge?.email === email && nowOf(getState()) - challenge.sentAt < CODE_RESEND_MS;
    if (isOnItsWay || !(await run(sendCode(email))).error) onSent();
  }

  return (
    <>
      <TextField
        label={phrases.email}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={problem}
        readOnly={account !== null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={phrases.sendCode} variant="secondary" icon={Mail} busy={isBusy} onPress={submit} />
    </>
  );
}
