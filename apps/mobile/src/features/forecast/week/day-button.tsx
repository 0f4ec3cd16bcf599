import type { Day, LocalDate } from '@weather/core';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, radius } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useWording } from '../wording';

/** Between the card's edge and its days. */
export const WEEK_INSET = 5;

export interface DayProps {
  day: Day;
  today: LocalDate;
  isChosen: boolean;
  onChoose(date: LocalDate): void;
}

type Props = PropsWithChildren<DayProps & { style: StyleProp<ViewStyle> }>;

/** A day is one button, which says all of its figures. */
export function DayButton({ day, today, isChosen, onChoose, style, children }: Props) {
  const styles = useStyles();
  const { format, listed, dayName, describe } = useWording();
  return (
    <Touchable
      aria-label={listed(dayName(day, today), format.date(day.date), describe(day))}
      // Phones call a chosen button selected, and browsers call it pressed.
      accessibilityState={{ selected: isChosen }}
      aria-pressed={isChosen}
      onPress={() => onChoose(day.date)}
      style={[styles.day, style, isChosen && styles.chosen]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: { borderRadius: radius.card - WEEK_INSET },
  chosen: { backgroundColor: colors.selected },
}));
