import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { GestureResponderEvent, ViewStyle } from 'react-native';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { microphoneOpened, selectIsListening, type Voice, voiceChanged } from '../../../state/voice';
import { IconButton } from '../../../ui/icon-button';

const SHORTEST_HOLD_MS = 400;
const CANCEL_DISTANCE = 80;
/** A touch that has just ended is also reported as a press. */
const ECHO_MS = 300;
const ANYWHERE = 10_000;
const NO_PANNING = { touchAction: 'none' } as ViewStyle;

/** Shared, since the press that follows a tap on Main's button can land on Chat's, in the same spot. */
const touch = { x: 0, y: 0, endedAt: Number.NEGATIVE_INFINITY };

interface Props {
  onListen(): Promise<void>;
  /** The finger has left without cancelling. */
  onLetGo?(): void;
}

/** Hold to talk, or tap to have it listen until a pause or the next tap. */
export function MicrophoneButton({ onListen, onLetGo }: Props) {
  const phrases = usePhrases();
  const { dispatch, getState } = useAppStore();
  const isListening = useAppSelector(selectIsListening);
  const isHandsFree = useAppSelector(({ voice }) => voice.microphone === 'recording' && voice.grip === 'free');
  const change = (changes: Partial<Voice>) => dispatch(voiceChanged(changes));

  function toggle(grip: Voice['grip']) {
    const { microphone } = getState().voice;
    if (microphone === 'recording') change({ microphone: 'transcribing' });
    if (microphone !== 'off') return;
    dispatch(microphoneOpened(grip));
    onListen().catch(() => change({ microphone: 'off', notice: { kind: 'offline' } }));
  }

  function onPressIn({ nativeEvent }: GestureResponderEvent) {
    Object.assign(touch, { x: nativeEvent.pageX, y: nativeEvent.pageY, endedAt: Number.POSITIVE_INFINITY });
    toggle('held');
  }

  function onPressMove({ nativeEvent }: GestureResponderEvent) {
    const distance = Math.hypot(nativeEvent.pageX - touch.x, nativeEvent.pageY - touch.y);
    if (getState().voice.grip !== 'free') change({ grip: distance > CANCEL_DISTANCE ? 'leaving' : 'held' });
  }

  function onPressOut() {
    touch.endedAt = performance.now();
    const { microphone, grip, recordedMs } = getState().voice;
    change({ grip: 'free' });
    if (grip === 'leaving') return change({ microphone: 'off' });
    // A finger that lifts to answer the permission prompt has recorded nothing, so it counts as a tap.
    if (microphone === 'recording' && recordedMs >= SHORTEST_HOLD_MS) change({ microphone: 'transcribing' });
    onLetGo?.();
  }

  /** Screen readers press without touching. */
  function onPress() {
    if (performance.now() - touch.endedAt < ECHO_MS) return;
    toggle('free');
    onLetGo?.();
  }

  return (
    <IconButton
      variant="primary"
      icon={isHandsFree ? Square : Mic}
      filled={isHandsFree}
      // A screen reader would read a changed label into the recording.
      label={phrases.voice.ask}
      accessibilityHint={phrases.voice.askHint}
      aria-pressed={isListening}
      cancelable={false}
      pressRetentionOffset={ANYWHERE}
      style={NO_PANNING}
      onPressIn={onPressIn}
      onPressMove={onPressMove}
      onPressOut={onPressOut}
      onPress={onPress}
      // Without a handler, a browser opens its menu under a held finger.
      onLongPress={() => {}}
    />
  );
}
