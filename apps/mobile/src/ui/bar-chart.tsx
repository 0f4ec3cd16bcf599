import { StyleSheet, View } from 'react-native';
import { Described } from './described';
import { Text } from './text';
import { type ColorName, space, useTheme } from './theme';

export interface Bar {
  key: string;
  /** Of the chart's height, from 0 to 1. Null leaves a gap. */
  share: number | null;
  /** Makes the other bars pale. */
  strong?: boolean;
}

interface Props {
  /** Says in words what the chart shows. */
  label: string;
  bars: readonly Bar[];
  /** Spread evenly from the first bar to the last. */
  ticks: readonly string[];
  color?: ColorName;
}

const HEIGHT = 48;
const BASELINE = 2;

const heightOf = (share: number) => Math.max(BASELINE, Math.min(share, 1) * HEIGHT);

export function BarChart({ label, bars, ticks, color = 'low' }: Props) {
  const backgroundColor = useTheme().colors[color];
  const hasStrongBars = bars.some(({ strong }) => strong);
  return (
    <Described label={label} style={styles.chart}>
      <View style={styles.bars}>
        {bars.map(({ key, share, strong }) => (
          <View
            key={key}
            style={[
              styles.bar,
              hasStrongBars && !strong && styles.pale,
              share !== null && { height: heightOf(share), backgroundColor },
            ]}
          />
        ))}
      </View>
      <View style={styles.ticks}>
        {[...new Set(ticks)].map((tick) => (
          <Text key={tick} size="caption" color="muted" style={styles.tick}>
            {tick}
          </Text>
        ))}
      </View>
    </Described>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: HEIGHT },
  bar: { flex: 1, borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  pale: { opacity: 0.45 },
  ticks: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  tick: { flexShrink: 1 },
});
