import { STRONG_WIND_FORCE } from '@weather/core';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { makeStyles, radius, space } from '../../ui/theme';
import { WindArrow } from '../../ui/wind-arrow';
import { GAP } from './wording';

const ARROW_SIZE = 13;

/** The Beaufort force and the way that the wind blows, on amber when it is strong. */
export function WindForce({ force, fromDeg }: { force: number | null; fromDeg: number | null }) {
  const styles = useStyles();
  const arrowSize = ARROW_SIZE * useTextScale();
  const isStrong = force !== null && force >= STRONG_WIND_FORCE;
  const color = isStrong ? 'caution' : 'text';
  return (
    <View style={[styles.pill, isStrong && styles.strong]}>
      {force && fromDeg !== null ? <WindArrow fromDeg={fromDeg} size={arrowSize} color={color} /> : null}
      <Text size="caption" weight="medium" color={color}>
        {force ?? GAP}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: space.xs + 1,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  strong: { backgroundColor: colors.cautionFill },
}));
