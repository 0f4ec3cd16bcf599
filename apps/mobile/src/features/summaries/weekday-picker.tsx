import { EVERY_WEEKDAY, type Weekday } from '@weather/core';
import { View } from 'react-native';
import { usePhrases } from '../../state/language';
import { Text } from '../../ui/text';
import { makeStyles, radius, space, TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-layout';

interface Props {
  label: string;
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ label, value, onChange }: Props) {
  const styles = useStyles();
  const { terms } = usePhrases();
  const hasLargeText = useHasLargeText();
  const toggle = (pressed: Weekday) =>
    onChange(EVERY_WEEKDAY.filter((day) => value.includes(day) !== (day === pressed)));
  return (
    <View role="group" aria-label={label} style={[styles.week, hasLargeText && styles.spaced]}>
      {EVERY_WEEKDAY.map((day) => {
        const isOn = value.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={terms.weekdays[day]}
            aria-checked={isOn}
            onPress={() => toggle(day)}
            style={[styles.day, isOn && styles.on]}
          >
            <Text size="caption" weight={isOn ? 'medium' : 'regular'} align="center" color={isOn ? 'link' : 'muted'}>
              {terms.shortWeekdays[day]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Seven full-size targets just fit one line on a phone 375 points wide.
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: space.xs,
    padding: space.sm,
    paddingVertical: space.md,
  },
  spaced: { justifyContent: 'center', columnGap: space.md, rowGap: space.md },
  day: {
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  on: { borderColor: colors.link, backgroundColor: colors.selected },
}));
