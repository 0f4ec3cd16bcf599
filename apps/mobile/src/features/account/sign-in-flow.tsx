import type { SignIn } from '@weather/core';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectAccount } from '../../state/session';
import { EmptyState } from '../../ui/empty-state';
import { toast } from '../../ui/toast';
import { PasskeyOffer } from './passkey-offer';
import { SignInForm } from './sign-in-form';
import { useCanUsePasskeys } from './use-can-use-passkeys';

/** Signs in, and then offers a passkey to an account that has none. */
export function SignInFlow({ onDone }: { onDone(): void }) {
  const phrases = usePhrases().account;
  const account = useAppSelector(selectAccount);
  const canUsePasskeys = useCanUsePasskeys();
  const [isOffering, setIsOffering] = useState(false);

  function goOn(signIn: SignIn) {
    if (canUsePasskeys && !signIn.hasPasskey) return setIsOffering(true);
    toast.success(phrases.signedIn);
    onDone();
  }

  if (!account) return <SignInForm onSignedIn={goOn} />;
  if (isOffering) return <PasskeyOffer onDone={onDone} />;
  return <EmptyState icon={UserRoundCheck} title={phrases.signedIn} message={account.email} />;
}
