import { EVERY_WEEKDAY, type Weekday } from '@weather/core';
import { View } from 'react-native';
import { usePhrases } from '../../state/language';
import { Text } from '../../ui/text';
import { makeStyles, radius, space, TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  label: string;
  value: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ label, value, onChange }: Props) {
  const styles = useStyles();
  const { terms } = usePhrases();
  const toggle = (pressed: Weekday) =>
    onChange(EVERY_WEEKDAY.filter((day) => value.includes(day) !== (day === pressed)));
  return (
    <View role="group" aria-label={label} style={styles.week}>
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
            <Text size="caption" weight="medium" align="center" color={isOn ? 'onAccent' : 'muted'}>
              {terms.shortWeekdays[day]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, paddingHorizontal: space.md, paddingVertical: space.md },
  day: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  on: { backgroundColor: colors.accent },
}));
