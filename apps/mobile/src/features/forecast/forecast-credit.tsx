import type { Place } from '@weather/core';
import { usePhrases } from '../../state/language';
import { useForecast } from '../../state/weather';
import { Card } from '../../ui/card';
import { CreditLine } from '../../ui/credit-line';
import { Text } from '../../ui/text';

/** The sources' licences ask for a link beside their data, and to be told what was changed. */
export function ForecastCredit({ place }: { place: Place }) {
  const { forecast: phrases } = usePhrases();
  const credit = useForecast(place).data?.credit;
  if (!credit) return null;
  return (
    <Card testID="forecast-credit">
      <CreditLine label={phrases.source} credit={credit} />
      <Text size="caption" color="muted">
        {phrases.derived}
      </Text>
    </Card>
  );
}
