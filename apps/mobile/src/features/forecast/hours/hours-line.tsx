import { spellsOf } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { useDirection } from '../../../ui/ui-context';
import { curveThrough, LINE_WIDTH, type Point } from '../plot';
import { type HourColumnLayout, type HoursLayout, isSpan } from './hours-layout';

/** An hour is a point in the middle of its column, and a longer row a level stretch. */
function pointsOf({ row, offset, width, y }: HourColumnLayout): Point[] {
  const shares = isSpan(row) ? [0.25, 0.75] : [0.5];
  return shares.map((share) => ({ x: offset + width * share, y: y ?? 0 }));
}

/** The temperature through the hours, broken where it is unknown. */
export function HoursLine({ columns, stripWidth, bands }: HoursLayout) {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  const path = spellsOf(columns, ({ y }) => y !== null)
    .map((run) => `M${curveThrough(run.flatMap(pointsOf))}`)
    .join('');
  return (
    <View aria-hidden style={[styles.line, isMirrored && styles.mirrored, { top: bands.time + bands.symbol }]}>
      <Svg width={stripWidth} height={bands.temperature}>
        <Path d={path} fill="none" stroke={colors.high} strokeWidth={LINE_WIDTH} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', start: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
