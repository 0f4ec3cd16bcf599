import { freshnessOf, type LocalTime, MINUTE } from '@weather/core';
import { useNow } from '../../state/clock';
import { useFormatter, usePhrases } from '../../state/language';
import { Badge } from '../../ui/badge';
import { useCaptureTime } from './use-capture-time';

const AGEING_STEP_MS = 10_000;

export function FreshnessBadge({ capturedAt }: { capturedAt: LocalTime | null }) {
  const { webcam: phrases } = usePhrases();
  const format = useFormatter();
  const timeOf = useCaptureTime();
  const now = useNow(AGEING_STEP_MS);
  if (capturedAt === null) return <Badge label={phrases.timeUnknown} dot="muted" />;

  const instant = Date.parse(capturedAt);
  switch (freshnessOf(instant, now)) {
    case 'live':
      return <Badge label={phrases.live} dot="success" />;
    case 'recent':
      return <Badge label={format.count(Math.floor((now - instant) / MINUTE), phrases.updatedAgo)} />;
    case 'stale':
      return <Badge label={phrases.stale(timeOf(capturedAt))} dot="muted" />;
    case 'unknown':
      return <Badge label={phrases.timeUnknown} dot="muted" />;
  }
}
