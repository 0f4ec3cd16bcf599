import type { Place } from '@weather/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { usePhrases } from '../../state/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useOfficialWarnings } from './use-official-warnings';

/** Says what the absence of a warning means here, and when those shown may be out of date. */
export function WarningCoverage({ place }: { place: Place }) {
  const { warnings: phrases } = usePhrases();
  const { warnings, coverage, refresh } = useOfficialWarnings(place);
  if (warnings.length > 0 && coverage !== 'missing') return null;

  const isAllClear = coverage === 'complete';
  return (
    <Card testID="warning-coverage" title={phrases.title} icon={isAllClear ? ShieldCheck : ShieldQuestionMark}>
      <Text color={isAllClear ? 'text' : 'muted'}>{isAllClear ? phrases.none : phrases[coverage]}</Text>
      {coverage === 'missing' && <Button variant="secondary" label={phrases.checkAgain} onPress={refresh} />}
    </Card>
  );
}
