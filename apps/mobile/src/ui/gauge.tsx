import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Text } from './text';
import { HARM_SCALE, makeStyles, radius, space } from './theme';
import { useDirection } from './ui-context';

interface Props {
  value: string;
  /** The value in a word, so that its colour is never the only clue. */
  verdict: string;
  /** From 0, harmless, to 1. */
  share: number;
}

const MARKER = 14;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export function Gauge({ value, verdict, share }: Props) {
  const styles = useStyles();
  const [start, end] = useDirection() === 'rtl' ? [RIGHT, LEFT] : [LEFT, RIGHT];
  const before = Math.min(Math.max(share, 0), 1);
  return (
    <View style={styles.gauge}>
      <View accessible style={styles.reading}>
        <Text size="title">{value}</Text>
        <Text style={styles.verdict}>{verdict}</Text>
      </View>
      <View style={styles.scale}>
        <LinearGradient colors={HARM_SCALE} start={start} end={end} style={styles.track} />
        <View style={{ flexGrow: before }} />
        <View style={styles.marker} />
        <View style={{ flexGrow: 1 - before }} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gauge: { gap: space.xs },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  verdict: { flexShrink: 1 },
  scale: { flexDirection: 'row', alignItems: 'center' },
  track: { position: 'absolute', width: '100%', height: 6, borderRadius: radius.pill },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
