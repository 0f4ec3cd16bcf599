import { AccountGate } from '../features/account/account-gate';
import { PasskeyManager } from '../features/account/passkey-manager';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';

export default function PasskeysScreen() {
  return (
    <Screen title={usePhrases().account.passkeys}>
      <AccountGate>{({ userId }) => <PasskeyManager key={userId} />}</AccountGate>
    </Screen>
  );
}
