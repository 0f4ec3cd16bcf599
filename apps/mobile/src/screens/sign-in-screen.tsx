import { SignInFlow } from '../features/account/sign-in-flow';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';
import type { ScreenProps } from './routes';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return (
    <Screen title={usePhrases().account.signIn}>
      <SignInFlow onDone={() => navigation.isFocused() && navigation.goBack()} />
    </Screen>
  );
}
