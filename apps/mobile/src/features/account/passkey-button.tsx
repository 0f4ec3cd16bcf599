import type { SignIn } from '@weather/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import { usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { signInWithPasskey } from './actions';
import { useAttempt } from './use-attempt';

export function PasskeyButton({ onSignedIn }: { onSignedIn(signIn: SignIn): void }) {
  const phrases = usePhrases().account;
  const { run, isBusy, problem } = useAttempt(phrases.unavailable);

  async function signIn() {
    const { data } = await run(signInWithPasskey());
    if (data) onSignedIn(data);
  }

  return (
    <>
      <Button label={phrases.continueWithPasskey} icon={KeyRound} busy={isBusy} onPress={signIn} />
      {problem && <Banner tone="danger" message={problem} />}
    </>
  );
}
