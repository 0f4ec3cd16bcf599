import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCapabilities } from '../../state/capabilities';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectAccount, signedOut } from '../../state/session';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';

interface Props {
  onOpen(screen: 'SignIn' | 'Passkeys' | 'DeleteAccount' | 'Privacy'): void;
}

export function AccountRows({ onOpen }: Props) {
  const phrases = usePhrases().account;
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isBehind = useAppSelector(({ sync }) => sync.failuresInARow > 0);
  // Every account starts with a mailed code.
  const hasAccounts = useCapabilities()?.email ?? true;
  const privacy = <Row icon={ShieldCheck} title={phrases.privacy} onPress={() => onOpen('Privacy')} />;

  function signOut() {
    dispatch(signedOut({ wasGuest: false }));
    toast.success(phrases.signedOut);
  }

  if (!account) {
    return (
      <Section title={phrases.title}>
        {hasAccounts && (
          <Row
            icon={UserRound}
            title={phrases.signIn}
            subtitle={phrases.invitation.title}
            onPress={() => onOpen('SignIn')}
          />
        )}
        {privacy}
      </Section>
    );
  }
  return (
    <Section title={phrases.title} footer={isBehind ? phrases.notSynced : undefined}>
      <Row icon={UserRound} title={account.email} subtitle={account.emailBounced ? phrases.bounced : undefined} />
      <Row icon={KeyRound} title={phrases.passkeys} onPress={() => onOpen('Passkeys')} />
      {privacy}
      <Row icon={LogOut} title={phrases.signOut} chevron={false} onPress={signOut} />
      <Row icon={Trash} title={phrases.deleteAccount} danger onPress={() => onOpen('DeleteAccount')} />
    </Section>
  );
}
