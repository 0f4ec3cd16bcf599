import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import type { Routes } from '../screens/routes';
import { selectActivePlace } from '../state/active-place';
import { useAppSelector, useServices } from '../state/hooks';
import { usePhrases } from '../state/language';
import { useTheme } from '../ui/theme';
import { useDirection } from '../ui/ui-context';
import { Background } from './background';
import { createLinking } from './linking';
import { PlaceGate } from './place-gate';
import { ScreenBoundary } from './screen-boundary';
import { SCREENS } from './screens';
import { Stack } from './stack';

const NAMES = Object.keys(SCREENS) as (keyof Routes)[];

const screenLayout = ({ route, children }: { route: { name: keyof Routes }; children: ReactNode }) => (
  <ScreenBoundary>{SCREENS[route.name].needsPlace ? <PlaceGate>{children}</PlaceGate> : children}</ScreenBoundary>
);

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [dark, colors],
  );
}

export function Navigation() {
  const { serverUrl } = useServices();
  const phrases = usePhrases();
  const placeName = useAppSelector((state) => selectActivePlace(state)?.name);
  const linking = useMemo(() => createLinking(serverUrl), [serverUrl]);
  const titleOf = (name: keyof Routes) =>
    [SCREENS[name].title?.(phrases) ?? placeName, phrases.common.appName].filter(Boolean).join(' · ');

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      direction={useDirection()}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        {NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name].component as ComponentType}
            options={{ title: titleOf(name) }}
          />
        ))}
      </Stack.Navigator>
      <Background />
    </NavigationContainer>
  );
}
