import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhrases } from '../../../state/language';
import { DirectedView } from '../../../ui/directed-view';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { PictureStack } from '../picture-stack';
import { useCaptureTime } from '../use-capture-time';
import { Scrubber } from './scrubber';
import { STAGE } from './stage';
import { type Frames, usePlayback } from './use-playback';

interface Props {
  frames: Frames;
  label: string;
  /** Shown in the player's place when no frame would load. */
  failure: ReactElement;
}

const BUTTON_SIZE = 56;

export function FramePlayer({ frames, label, failure }: Props) {
  const { webcam: phrases } = usePhrases();
  const timeOf = useCaptureTime();
  const { stack, shown, wanted, position, isPlaying, hasFailed, toggle, seek } = usePlayback(frames);
  if (hasFailed) return failure;

  const [first] = frames;
  const last = frames.at(-1) ?? first;
  return (
    <>
      <PictureStack stack={stack} label={label} style={STAGE} />
      <Text testID="frame-time" size="heading" color="onScrim" align="center" style={styles.time}>
        {timeOf((shown ?? wanted).capturedAt)}
      </Text>
      {/* Both platforms' guidelines keep playback controls left to right in every language. */}
      <DirectedView direction="ltr" style={styles.controls}>
        <IconButton
          variant="primary"
          size={BUTTON_SIZE}
          filled
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? phrases.pause : phrases.play}
          onPress={toggle}
        />
        <View style={styles.timeline}>
          <Scrubber
            label={phrases.scrubber}
            position={position}
            last={frames.length - 1}
            valueText={timeOf(wanted.capturedAt)}
            onSeek={seek}
          />
          <View testID="frame-range" style={styles.range}>
            <Text size="caption" color="muted" style={styles.end}>
              {timeOf(first.capturedAt)}
            </Text>
            <Text size="caption" color="muted" style={styles.end}>
              {timeOf(last.capturedAt)}
            </Text>
          </View>
        </View>
      </DirectedView>
    </>
  );
}

const styles = StyleSheet.create({
  time: { padding: space.md, backgroundColor: STAGE.backgroundColor, fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, paddingBottom: space.xs },
  timeline: { flex: 1 },
  range: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  end: { flexShrink: 1, maxWidth: '60%' },
});
