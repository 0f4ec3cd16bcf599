import { useCapabilities } from '../../state/capabilities';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session';

/** Whether summaries can go by email, or else why not. */
export function useEmailAccess(): 'granted' | 'notServed' | 'guest' | 'bounced' {
  const account = useAppSelector(selectAccount);
  if (useCapabilities()?.email === false) return 'notServed';
  if (!account) return 'guest';
  return account.emailBounced ? 'bounced' : 'granted';
}
