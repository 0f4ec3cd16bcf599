import { View } from 'react-native';
import { makeStyles, radius, TOUCH_SIZE } from '../../../ui/theme';
import type { ScrubberProps } from './scrubber-props';

const TRACK = 10;
const THUMB = 24;

/** The browser's own slider takes the pointer, the keys and the focus ring. Our thicker one is drawn over it. */
export function Scrubber({ label, position, last, valueText, onSeek }: ScrubberProps) {
  const styles = useStyles();
  return (
    <View>
      <input
        type="range"
        aria-label={label}
        aria-valuetext={valueText}
        max={last}
        value={position}
        onChange={({ currentTarget }) => onSeek(currentTarget.valueAsNumber)}
        style={{ appearance: 'none', background: 'none', height: TOUCH_SIZE, margin: 0, cursor: 'pointer' }}
      />
      <View style={styles.track}>
        <View style={[styles.played, { flexGrow: position }]}>
          <View style={styles.thumb} />
        </View>
        <View style={{ flexGrow: last - position }} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    position: 'absolute',
    top: (TOUCH_SIZE - TRACK) / 2,
    flexDirection: 'row',
    width: '100%',
    height: TRACK,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  played: { alignItems: 'flex-end', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.link },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.pill, backgroundColor: colors.link },
}));
