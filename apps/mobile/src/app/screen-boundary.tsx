import { reloadAppAsync } from 'expo';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactNode, Suspense } from 'react';
import { usePhrases } from '../state/language';
import { EmptyState } from '../ui/empty-state';
import { ErrorBoundary } from '../ui/error-boundary';
import { Screen } from '../ui/screen';

function ScreenFailed() {
  const { common } = usePhrases();
  // React remembers a screen whose code did not load, so only a restart tries it again.
  const restart = { label: common.retry, onPress: () => void reloadAppAsync() };
  return (
    <Screen title={common.appName}>
      <EmptyState icon={CloudAlert} title={common.cannotShow} action={restart} />
    </Screen>
  );
}

/** Waits for a screen's code, and keeps its failure from the other screens. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary fallback={() => <ScreenFailed />}>
      <Suspense>{children}</Suspense>
    </ErrorBoundary>
  );
}
