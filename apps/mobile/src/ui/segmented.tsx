import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Text } from './text';
import { makeStyles, radius, space, TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

const INSET = 2;

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text weight="medium" color={isChosen ? 'onAccent' : 'text'} align="center" lang={option.lang}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - INSET,
  },
  chosen: { backgroundColor: colors.accent },
}));
