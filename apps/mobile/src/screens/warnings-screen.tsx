import { useOfficialWarnings } from '../features/warnings/use-official-warnings';
import { WarningCard } from '../features/warnings/warning-card';
import { WarningCoverage } from '../features/warnings/warning-coverage';
import { useActivePlace, usePlaceName } from '../state/active-place';
import { usePhrases } from '../state/language';
import { Screen } from '../ui/screen';

export default function WarningsScreen() {
  const { warnings: phrases } = usePhrases();
  const place = useActivePlace();
  const nameOf = usePlaceName();
  const { warnings } = useOfficialWarnings(place);
  return (
    <Screen title={phrases.title} subtitle={nameOf(place)} textOnly columns={warnings.length > 1}>
      <WarningCoverage place={place} />
      {warnings.map((warning) => (
        <WarningCard key={warning.id} warning={warning} place={place} />
      ))}
    </Screen>
  );
}
