import KeyRound from 'lucide-react-native/icons/key-round';
import { usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { toast } from '../../ui/toast';
import { addPasskey } from './actions';
import { SignInForm } from './sign-in-form';
import { useGuardedAttempt } from './use-guarded-attempt';

export function PasskeyOffer({ onDone }: { onDone(): void }) {
  const phrases = usePhrases().account;
  const { run, isBusy, problem, resume } = useGuardedAttempt();

  function added() {
    toast.success(phrases.passkeyAdded);
    onDone();
  }

  if (resume) return <SignInForm onSignedIn={resume} />;
  return (
    <>
      <EmptyState icon={KeyRound} {...phrases.passkeyOffer} />
      {problem && <Banner tone="danger" message={problem} />}
      <Button label={phrases.addPasskey} busy={isBusy} onPress={() => run(addPasskey(), added)} />
      <Button label={phrases.notNow} variant="plain" onPress={onDone} />
    </>
  );
}
