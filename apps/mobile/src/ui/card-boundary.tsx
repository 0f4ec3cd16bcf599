import { Children, type PropsWithChildren } from 'react';
import { Banner } from './banner';
import { ErrorBoundary } from './error-boundary';
import { useUiLabels } from './ui-context';

/** Keeps a card that fails to draw from taking its screen with it. */
export function CardBoundary({ children }: PropsWithChildren) {
  const labels = useUiLabels();
  const notice = (retry: () => void) => (
    <Banner message={labels.cardFailed} action={{ label: labels.retry, onPress: retry }} />
  );
  return <ErrorBoundary fallback={notice}>{children}</ErrorBoundary>;
}

/** Gives each child a boundary of its own. */
export const CardBoundaries = ({ children }: PropsWithChildren) =>
  Children.map(children, (card) => <CardBoundary>{card}</CardBoundary>);
