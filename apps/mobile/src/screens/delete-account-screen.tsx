import { AccountGate } from '../features/account/account-gate';
import { DeletionForm } from '../features/account/deletion-form';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';
import type { ScreenProps } from './routes';

export default function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  return (
    <Screen title={usePhrases().account.deleteAccount}>
      <AccountGate>{(account) => <DeletionForm account={account} onDeleted={navigation.popToTop} />}</AccountGate>
    </Screen>
  );
}
