import type { ReactNode } from 'react';
import { ActivePlaceContext, selectActivePlace } from '../state/active-place';
import { useAppSelector } from '../state/hooks';
import { lazy } from './lazy';

const OnboardingScreen = lazy(() => import('../screens/onboarding-screen'));

export function PlaceGate({ children }: { children: ReactNode }) {
  const place = useAppSelector(selectActivePlace);
  return place ? <ActivePlaceContext value={place}>{children}</ActivePlaceContext> : <OnboardingScreen />;
}
