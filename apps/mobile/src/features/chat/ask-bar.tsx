import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectIsListening } from '../../state/voice';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FLOATING_SHADOW, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-layout';
import { Pill } from './pill';
import { ListeningStatus } from './voice/listening-status';
import { MicrophoneButton } from './voice/microphone-button';

/** A question can be spoken right here. Chat opens once the finger has left the microphone. */
export function AskBar({ onOpen, onListen }: { onOpen(): void; onListen(): Promise<void> }) {
  const { chat } = usePhrases();
  const label = useHasLargeText() ? chat.title : chat.askBar;
  const isListening = useAppSelector(selectIsListening);
  return (
    <Pill style={styles.bar}>
      {isListening ? (
        <ListeningStatus />
      ) : (
        <Touchable aria-label={chat.askBar} onPress={onOpen} style={styles.prompt}>
          <Icon icon={MessageCircle} />
          <Text color="muted" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      )}
      <MicrophoneButton onListen={onListen} onLetGo={onOpen} />
    </Pill>
  );
}

const styles = StyleSheet.create({
  bar: { boxShadow: FLOATING_SHADOW },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    borderRadius: radius.card,
  },
  label: { flex: 1 },
});
