import { CODE_LIFE_MS, type SignIn } from '@weather/core';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useCapabilities } from '../../state/capabilities';
import { useNow } from '../../state/clock';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { CodeStep } from './code-step';
import { EmailForm } from './email-form';
import { PasskeyButton } from './passkey-button';
import { useCanUsePasskeys } from './use-can-use-passkeys';

interface Props {
  /** The user came for something else, which needs proof of who they are. */
  isRequired?: boolean;
  onSignedIn(signIn: SignIn): void;
}

/** Signs a guest in. For someone who is signed in already, it confirms who they are. */
export function SignInForm({ isRequired, onSignedIn }: Props) {
  const phrases = usePhrases().account;
  const { account, challenge } = useAppSelector((state) => state.session);
  const canUsePasskeys = useCanUsePasskeys();
  const canUseEmail = useCapabilities()?.email ?? true;
  const now = useNow();
  const [isEnteringCode, setIsEnteringCode] = useState(challenge !== null && now - challenge.sentAt < CODE_LIFE_MS);

  if (challenge && isEnteringCode) {
    const leave = () => setIsEnteringCode(false);
    return <CodeStep key={challenge.id} challenge={challenge} onSignedIn={onSignedIn} onLeave={leave} />;
  }
  const greeting = isRequired ? { title: phrases.confirmIdentity.title } : phrases.invitation;
  return (
    <>
      <EmptyState icon={UserRound} {...(account ? phrases.confirmIdentity : greeting)} />
      {canUsePasskeys && <PasskeyButton onSignedIn={onSignedIn} />}
      {canUseEmail && <EmailForm onSent={() => setIsEnteringCode(true)} />}
      {!canUsePasskeys && !canUseEmail && <Banner message={phrases.unavailable} />}
    </>
  );
}
