import { currentAt, type LocalDate, type Place, todayAt, weekAt } from '@weather/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useMemo } from 'react';
import { useNow } from '../../state/clock';
import { usePhrases } from '../../state/language';
import { useForecast } from '../../state/weather';
import { Card } from '../../ui/card';
import { CardBoundary } from '../../ui/card-boundary';
import { EmptyState } from '../../ui/empty-state';
import { ForecastSkeleton } from './forecast-skeleton';
import { CurrentWeather } from './now/current-weather';
import { Outlook } from './now/outlook';
import { SavedBanner } from './saved-banner';
import { Week } from './week/week';

function NoForecast({ place }: { place: Place }) {
  const { common, forecast: phrases } = usePhrases();
  const { data, failure, isOutdated, isRefreshing, refresh } = useForecast(place);
  if (!failure && !isOutdated) return <ForecastSkeleton />;
  return (
    <Card testID="no-forecast">
      <EmptyState
        icon={CloudOff}
        title={data ? phrases.expired : phrases.failed}
        message={failure && common.failures[failure.kind]}
        action={{ label: common.retry, onPress: refresh, busy: isRefreshing }}
      />
    </Card>
  );
}

interface Props {
  place: Place;
  /** The day to open on, in place of today. */
  date?: LocalDate;
  /** What must not wait for a scroll. It shows even when there is no forecast. */
  urgent: ReactNode;
}

/** The weather now, the week, and the chosen day's hours. */
export function Forecast({ place, date, urgent }: Props) {
  const { data: forecast, isOutdated } = useForecast(place);
  const now = useNow();
  const days = useMemo(() => (forecast ? weekAt(forecast, now) : []), [forecast, now]);

  if (!forecast || days.length === 0) {
    return (
      <>
        {urgent}
        <NoForecast place={place} />
      </>
    );
  }

  const current = currentAt(forecast, now);
  return (
    <>
      {isOutdated && <SavedBanner forecast={forecast} now={now} />}
      {current && (
        <CardBoundary>
          <CurrentWeather current={current} outlook={<Outlook place={place} forecast={forecast} now={now} />} />
        </CardBoundary>
      )}
      {urgent}
      <CardBoundary>
        <Week
          key={date}
          days={days}
          hourly={forecast.hourly}
          today={todayAt(forecast.hourly, now)}
          now={now}
          openOn={date}
        />
      </CardBoundary>
    </>
  );
}
