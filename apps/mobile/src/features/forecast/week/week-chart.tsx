import type { Day, LocalDate, Units } from '@weather/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../state/language';
import { useTextScale } from '../../../ui/text-scale';
import { temperatureScale } from '../plot';
import { labelRoomAt } from '../point-label';
import { columnHeadAt, DayColumn } from './day-column';
import { WeekLines } from './week-lines';

/** From the week's highest point to its lowest. */
const LINES_HEIGHT = 64;

function plotWeek(days: readonly Day[], units: Units, top: number) {
  const temperatures = days.flatMap(({ maxC, minC }) => [maxC, minC]);
  const yOf = temperatureScale(temperatures, { units, top, height: LINES_HEIGHT });
  return days.map((day) => ({ day, highY: yOf(day.maxC), lowY: yOf(day.minC) }));
}

interface Props {
  days: readonly Day[];
  today: LocalDate;
  width: number;
  chosenDate: LocalDate;
  onChoose(date: LocalDate): void;
}

/** A button for each day, with the lines of highs and lows laid over them. */
export function WeekChart({ days, today, width, chosenDate, onChoose }: Props) {
  const { units } = useFormatter().measures;
  const textScale = useTextScale();
  const labelRoom = labelRoomAt(textScale);
  const plotHeight = LINES_HEIGHT + 2 * labelRoom;
  const columns = useMemo(() => plotWeek(days, units, labelRoom), [days, units, labelRoom]);
  return (
    <View style={styles.chart}>
      {columns.map((column) => (
        <DayColumn
          key={column.day.date}
          {...column}
          today={today}
          plotHeight={plotHeight}
          isChosen={column.day.date === chosenDate}
          onChoose={onChoose}
        />
      ))}
      <WeekLines columns={columns} top={columnHeadAt(textScale)} width={width} height={plotHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flexDirection: 'row' } });
