import type { Place } from '@weather/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { usePhrases } from '../../state/language';
import { IconButton } from '../../ui/icon-button';
import { StatusCard } from '../../ui/status-card';
import { useOfficialWarnings } from './use-official-warnings';

/** Says what the absence of a warning means here, and when those shown may be out of date. */
export function WarningCoverage({ place }: { place: Place }) {
  const { warnings: phrases } = usePhrases();
  const { warnings, coverage, refresh } = useOfficialWarnings(place);
  if (warnings.length > 0 && coverage !== 'missing') return null;

  const isAllClear = coverage === 'complete';
  return (
    <StatusCard
      testID="warning-coverage"
      icon={isAllClear ? ShieldCheck : ShieldQuestionMark}
      message={isAllClear ? phrases.none : phrases[coverage]}
      action={coverage === 'missing' && <IconButton icon={RefreshCw} label={phrases.checkAgain} onPress={refresh} />}
    />
  );
}
