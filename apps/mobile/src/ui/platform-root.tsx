import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';

export function PlatformRoot({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {children}
        <Toaster position="top-center" theme="system" />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
