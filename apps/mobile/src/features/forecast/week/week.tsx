import { type Day, FORECAST_DAYS, type Hour, type LocalDate } from '@weather/core';
import { Fragment, useDeferredValue, useState } from 'react';
import { usePhrases } from '../../../state/language';
import { Card } from '../../../ui/card';
import { useTextScale } from '../../../ui/text-scale';
import { TOUCH_SIZE } from '../../../ui/theme';
import { useCardWidth } from '../../../ui/use-layout';
import { HoursCard } from '../hours/hours-card';
import { WEEK_INSET } from './day-button';
import { DayRow } from './day-row';
import { WeekChart } from './week-chart';

/** The narrowest column that holds a weekday or "-25°" at the usual text size. */
const LEAST_COLUMN_WIDTH = 38;
const TIGHT_INSET = 2;

interface Props {
  days: readonly Day[];
  hourly: readonly Hour[];
  today: LocalDate;
  now: number;
  openOn?: LocalDate;
}

/** The days and the chosen one's hours. The choice is kept here, so that a tap redraws nothing else. */
export function Week({ days, hourly, today, now, openOn }: Props) {
  const { forecast: phrases } = usePhrases();
  const cardWidth = useCardWidth();
  const inset = cardWidth - 2 * WEEK_INSET >= FORECAST_DAYS * TOUCH_SIZE ? WEEK_INSET : TIGHT_INSET;
  const innerWidth = cardWidth - 2 * inset;
  const columnsFit = innerWidth / FORECAST_DAYS >= Math.max(TOUCH_SIZE, LEAST_COLUMN_WIDTH * useTextScale());
  const [chosenDate, choose] = useState(openOn);
  const chosen = days.find(({ date }) => date === chosenDate) ?? days[0];
  // The mark moves in the frame after a tap, and the hours, which take longer to draw, follow it.
  const detailed = useDeferredValue(chosen);
  if (!chosen || !detailed) return null;

  const card = {
    testID: 'week',
    role: 'group',
    'aria-label': phrases.week,
    padded: false,
    style: { padding: inset },
  } as const;
  const hours = { hourly, today, now };

  if (columnsFit) {
    return (
      <>
        <Card {...card}>
          <WeekChart days={days} today={today} width={innerWidth} chosenDate={chosen.date} onChoose={choose} />
        </Card>
        <HoursCard day={detailed} width={cardWidth} {...hours} />
      </>
    );
  }

  return (
    <Card {...card}>
      {days.map((day) => (
        <Fragment key={day.date}>
          <DayRow day={day} today={today} isChosen={day === chosen} onChoose={choose} />
          {day === chosen && <HoursCard day={day} width={innerWidth} {...hours} />}
        </Fragment>
      ))}
    </Card>
  );
}
