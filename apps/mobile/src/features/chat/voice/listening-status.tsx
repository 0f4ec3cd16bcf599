import { twoDigits } from '@weather/core';
import { View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { LONGEST_RECORDING_MS } from '../../../state/voice';
import { Text } from '../../../ui/text';
import { makeStyles, radius, space } from '../../../ui/theme';

/** Each bar's share of the level. */
const BARS = [0.45, 0.8, 1, 0.7, 0.35];
const BAR_WIDTH = 3;
const BAR_RISE = 22;
const METERED_DB = 60;

export function ListeningStatus() {
  const styles = useStyles();
  const { status } = usePhrases().voice;
  const { microphone, grip, recordedMs, level } = useAppSelector((state) => state.voice);
  const isRecording = microphone === 'recording';
  const isLeaving = grip === 'leaving';
  const loudness = isRecording && level !== undefined ? Math.max(0, 1 + level / METERED_DB) : 0;
  const secondsLeft = Math.max(0, Math.ceil((LONGEST_RECORDING_MS - recordedMs) / 1000));
  return (
    <View testID="listening" style={styles.status}>
      <View aria-hidden style={styles.meter}>
        {BARS.map((share) => (
          <View key={share} style={[styles.bar, { height: BAR_WIDTH + share * loudness * BAR_RISE }]} />
        ))}
      </View>
      <Text color={isLeaving ? 'danger' : 'muted'} style={styles.words}>
        {status[isRecording || isLeaving || microphone === 'off' ? grip : microphone]}
      </Text>
      {isRecording && <Text weight="medium" style={styles.time}>{`0:${twoDigits(secondsLeft)}`}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xs,
    userSelect: 'none',
  },
  meter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.link },
  words: { flexGrow: 1, flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
}));
