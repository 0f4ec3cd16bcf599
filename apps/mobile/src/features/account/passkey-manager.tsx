import { type Passkey, routes } from '@weather/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { api, call } from '../../state/api';
import { failureOf } from '../../state/failure';
import { usePhrases } from '../../state/language';
import { send } from '../../state/send';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { Loading, Skeleton } from '../../ui/skeleton';
import { radius } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { addPasskey } from './actions';
import { PasskeyRow } from './passkey-row';
import { SignInForm } from './sign-in-form';
import { useCanUsePasskeys } from './use-can-use-passkeys';
import { useGuardedAttempt } from './use-guarded-attempt';

const { usePasskeysQuery } = api.injectEndpoints({
  // Nothing is kept once the screen closes, so the next account never sees this one's list.
  endpoints: (build) => ({ passkeys: build.query({ queryFn: call(routes.passkeys), keepUnusedDataFor: 0 }) }),
});

function PasskeyList({ passkeys, onRemove }: { passkeys: Passkey[] | undefined; onRemove(id: string): void }) {
  const phrases = usePhrases().account;
  if (!passkeys) {
    return (
      <Loading>
        <Skeleton height={64} radius={radius.card} />
      </Loading>
    );
  }
  if (passkeys.length === 0) return <EmptyState icon={KeyRound} {...phrases.passkeyOffer} />;
  return (
    <Section footer={phrases.passkeyOffer.message}>
      {passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => onRemove(passkey.id)} />
      ))}
    </Section>
  );
}

export function PasskeyManager() {
  const { account: phrases, common } = usePhrases();
  const { data: passkeys, error, refetch } = usePasskeysQuery({});
  const canUsePasskeys = useCanUsePasskeys();
  const { run, isBusy, problem, resume } = useGuardedAttempt();
  const [hasRemoved, setHasRemoved] = useState(false);

  const add = () =>
    run(addPasskey(), () => {
      toast.success(phrases.passkeyAdded);
      void refetch();
    });
  const remove = (id: string) =>
    run(send(routes.removePasskey, { params: { id } }), () => {
      setHasRemoved(true);
      void refetch();
    });
  const signOutOthers = () =>
    run(send(routes.signOutOtherDevices, {}), () => {
      setHasRemoved(false);
      toast.success(phrases.othersSignedOut);
    });

  if (resume) return <SignInForm onSignedIn={resume} />;
  if (error) {
    const retry = { label: common.retry, onPress: refetch };
    return <EmptyState icon={KeyRound} title={common.failures[failureOf(error).kind]} action={retry} />;
  }
  return (
    <>
      <PasskeyList passkeys={passkeys} onRemove={remove} />
      {hasRemoved && (
        <Banner message={phrases.passkeyRemoved} action={{ label: phrases.signOutOthers, onPress: signOutOthers }} />
      )}
      {problem && <Banner tone="danger" message={problem} />}
      {canUsePasskeys && <Button label={phrases.addPasskey} icon={Plus} busy={isBusy} onPress={add} />}
    </>
  );
}
