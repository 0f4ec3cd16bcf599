import {
  type Day,
  HOUR,
  type Hour,
  hourOf,
  type LocalDate,
  rowsAhead,
  rowsOn,
  startOf,
  summarise,
} from '@weather/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { Deferred } from '../../../ui/deferred';
import { Text } from '../../../ui/text';
import { useTextScale } from '../../../ui/text-scale';
import { isDry } from '../is-dry';
import { useWording } from '../wording';
import { HourColumn } from './hour-column';
import { HoursKey, HoursMargin, MARGIN_WIDTH } from './hours-key';
import { isSpan, layOutHours } from './hours-layout';
import { HoursLine } from './hours-line';
import { HoursScroller } from './hours-scroller';

const MORNING_HOUR = 7;
/** Late in the day, today's hours run on into the night. */
const LEAST_AHEAD_MS = 12 * HOUR;

interface Props {
  day: Day;
  hourly: readonly Hour[];
  today: LocalDate;
  now: number;
  width: number;
}

const reachesMorning = (row: Hour) => isSpan(row) || hourOf(row.time) >= MORNING_HOUR;

export const HoursCard = memo(function HoursCard({ day, hourly, today, now, width }: Props) {
  const { format, phrases, dayName, rainIn } = useWording();
  const textScale = useTextScale();
  const ahead = rowsAhead(hourly, now);
  const ownRows = rowsOn(ahead, day.date);
  const title = dayName(day, today);

  if (ownRows.length === 0) {
    return (
      <Card testID="hours" title={title}>
        <Text color="muted">{phrases.noHours}</Text>
      </Card>
    );
  }

  const isToday = day.date === today;
  const nightRows = isToday ? ahead.slice(ownRows.length).filter((row) => startOf(row) < now + LEAST_AHEAD_MS) : [];
  const rows = [...ownRows, ...nightRows];
  const rain = isDry(summarise(rows)) ? phrases.dry : rainIn(ownRows);
  const viewWidth = width - MARGIN_WIDTH;
  const layout = layOutHours(rows, { viewWidth, textScale, measures: format.measures });
  const opening = isToday ? undefined : layout.columns.find(({ row }) => reachesMorning(row));
  const openAt = opening?.offset ?? 0;
  return (
    <Card testID="hours" title={title} detail={rain} padded={false}>
      <View style={styles.table}>
        <HoursMargin bands={layout.bands} />
        <HoursScroller
          label={phrases.hours}
          subject={day.date}
          openAt={openAt}
          furthest={layout.stripWidth - viewWidth}
        >
          <HoursLine {...layout} />
          {layout.columns.map((column) => (
            // Keyed by position, so that another day fills the same columns instead of building new ones.
            <Deferred key={column.offset} startsInView={column.offset < openAt + viewWidth}>
              <HourColumn {...column} bands={layout.bands} date={day.date} opensNextDay={column.row === nightRows[0]} />
            </Deferred>
          ))}
        </HoursScroller>
      </View>
      <HoursKey />
    </Card>
  );
});

const styles = StyleSheet.create({ table: { flexDirection: 'row', alignItems: 'flex-start' } });
