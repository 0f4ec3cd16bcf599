import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { usePhrases } from '../state/language';
import { EmptyState } from '../ui/empty-state';
import { ErrorBoundary } from '../ui/error-boundary';
import { Screen } from '../ui/screen';

/** Keeps one screen's failure from the others. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { common } = usePhrases();
  const failed = (retry: () => void) => (
    <Screen title={common.appName}>
      <EmptyState icon={CloudAlert} title={common.cannotShow} action={{ label: common.retry, onPress: retry }} />
    </Screen>
  );
  return <ErrorBoundary fallback={failed}>{children}</ErrorBoundary>;
}
