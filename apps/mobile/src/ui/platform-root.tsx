import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { TOAST_TOP } from './toast';

export function PlatformRoot({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {children}
        <Toaster position="top-center" offset={top + TOAST_TOP} theme="system" invert />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
