import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Each screen and its parameters. On the web these show in the address, so none may be personal. */
export type Routes = {
  Main: { date?: string } | undefined;
  PlaceLink: { id: string; date?: string };
  Places: undefined;
  Chat: undefined;
  Settings: undefined;
  Notifications: undefined;
  Language: undefined;
  Credits: undefined;
  Warnings: undefined;
  Timelapse: undefined;
  SignIn: undefined;
  Passkeys: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
