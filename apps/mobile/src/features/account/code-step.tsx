import { CODE_LENGTH, type SignIn } from '@weather/core';
import { useState } from 'react';
import { usePhrases } from '../../state/language';
import type { Challenge } from '../../state/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { sendCode, signInWithCode } from './actions';
import { CodeBoxes } from './code-boxes';
import { ResendButton } from './resend-button';
import { codeOf, useAttempt } from './use-attempt';

interface Props {
  challenge: Challenge;
  onSignedIn(signIn: SignIn): void;
  onLeave(): void;
}

export function CodeStep({ challenge, onSignedIn, onLeave }: Props) {
  const phrases = usePhrases().account;
  const checking = useAttempt(phrases.unavailable);
  const resending = useAttempt(phrases.unavailable);
  const [code, setCode] = useState('');
  const [needsNewCode, setNeedsNewCode] = useState(false);
  const problem = resending.problem ?? checking.problem;

  async function check(whole: string) {
    resending.setProblem(undefined);
    const { data, error } = await checking.run(signInWithCode(challenge.id, whole));
    if (data) return onSignedIn(data);
    // After an outage the code stays, to be sent again.
    if (error.kind === 'refused') setCode('');
    setNeedsNewCode(['code_locked', 'code_expired'].includes(codeOf(error)));
  }

  function enter(typed: string) {
    if (checking.isBusy || typed === code) return;
    setCode(typed);
    checking.setProblem(undefined);
    if (typed.length === CODE_LENGTH) void check(typed);
  }

  return (
    <>
      <Text size="heading" align="center" heading={2}>
        {phrases.checkMail}
      </Text>
      <Text color="muted" align="center">
        {phrases.codeSentTo(challenge.email)}
      </Text>
      {!needsNewCode && (
        <CodeBoxes label={phrases.code} value={code} isInvalid={Boolean(checking.problem) && !code} onChange={enter} />
      )}
      {problem && <Banner tone="danger" message={problem} />}
      {code.length === CODE_LENGTH && (
        <Button label={phrases.signIn} busy={checking.isBusy} onPress={() => check(code)} />
      )}
      <ResendButton
        sentAt={challenge.sentAt}
        variant={needsNewCode ? 'primary' : 'plain'}
        busy={resending.isBusy}
        onPress={() => resending.run(sendCode(challenge.email))}
      />
      <Button label={phrases.otherWay} variant="plain" onPress={onLeave} />
    </>
  );
}
