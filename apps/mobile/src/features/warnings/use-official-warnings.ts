import { canGiveAllClear, type Place, type WarningReport, warningIn, warningsBetween } from '@weather/core';
import { useNow } from '../../state/clock';
import { useLang } from '../../state/language';
import { type Saved, useWarnings } from '../../state/weather';

/** How far the list of warnings can be trusted to be complete. */
export type Coverage = 'complete' | 'notCovered' | 'missing' | 'checking';

function coverageOf({ data, failure, isOutdated }: Saved<WarningReport>, now: number): Coverage {
  if (data && !data.covered) return 'notCovered';
  if (failure) return 'missing';
  if (data && canGiveAllClear(data, now)) return 'complete';
  return isOutdated ? 'missing' : 'checking';
}

/** The place's warnings that are not over, the gravest first. */
export function useOfficialWarnings(place: Place) {
  const saved = useWarnings(place);
  const now = useNow();
  const lang = useLang();
  return {
    warnings: warningsBetween(saved.data?.warnings ?? [], now).map((warning) => warningIn(lang, warning)),
    coverage: coverageOf(saved, now),
    refresh: saved.refresh,
  };
}
