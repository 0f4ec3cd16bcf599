import type { Account } from '@weather/core';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { usePhrases } from '../../state/language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toast';
import { deleteAccount } from './actions';
import { SignInForm } from './sign-in-form';
import { useGuardedAttempt } from './use-guarded-attempt';

const CONFIRMATION = 'DELETE';

export function DeletionForm({ account, onDeleted }: { account: Account; onDeleted(): void }) {
  const phrases = usePhrases().account;
  const [typed, setTyped] = useState('');
  const { run, isBusy, problem, resume } = useGuardedAttempt();

  function deleted() {
    toast.success(phrases.deleted);
    onDeleted();
  }

  if (resume) return <SignInForm onSignedIn={resume} />;
  return (
    <>
      <EmptyState icon={UserRoundX} title={phrases.cannotBeUndone} message={phrases.whatIsDeleted(account.email)} />
      <TextField
        label={phrases.typeToConfirm(CONFIRMATION)}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {problem && <Banner tone="danger" message={problem} />}
      <Button
        label={phrases.deleteAccount}
        variant="danger"
        disabled={typed.normalize('NFKC').trim().toUpperCase() !== CONFIRMATION}
        busy={isBusy}
        onPress={() => run(deleteAccount(), deleted)}
      />
    </>
  );
}
