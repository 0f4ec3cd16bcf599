import type { Account } from '@weather/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectAccount } from '../../state/session';
import { toast } from '../../ui/toast';
import { SignInForm } from './sign-in-form';

/** A guest who followed a link signs in on the spot, and then sees what the link was for. */
export function AccountGate({ children }: { children(account: Account): ReactNode }) {
  const phrases = usePhrases().account;
  const account = useAppSelector(selectAccount);
  return account ? children(account) : <SignInForm isRequired onSignedIn={() => toast.success(phrases.signedIn)} />;
}
