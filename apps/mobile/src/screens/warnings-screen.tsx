import { WarningCoverage } from '../features/warnings/warning-coverage';
import { WarningList } from '../features/warnings/warning-list';
import { useActivePlace, usePlaceName } from '../state/active-place';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';

export default function WarningsScreen() {
  const { warnings: phrases } = usePhrases();
  const place = useActivePlace();
  const nameOf = usePlaceName();
  return (
    <Screen title={phrases.title} subtitle={nameOf(place)} textOnly>
      <WarningCoverage place={place} />
      <WarningList place={place} />
    </Screen>
  );
}
