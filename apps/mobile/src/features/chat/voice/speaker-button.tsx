import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { selectIsListening } from '../../../state/voice';
import { IconButton } from '../../../ui/icon-button';
import { type Line, readReply, stopReading } from './read-aloud';

export function SpeakerButton(line: Line) {
  const dispatch = useAppDispatch();
  const { voice } = usePhrases();
  const isReading = useAppSelector((state) => state.voice.reading?.id === line.id);
  const isListening = useAppSelector(selectIsListening);
  return isReading ? (
    <IconButton icon={Square} filled label={voice.stopReading} onPress={() => dispatch(stopReading())} />
  ) : (
    <IconButton
      icon={Volume2}
      mirror
      label={voice.read}
      disabled={isListening}
      onPress={() => dispatch(readReply(line))}
    />
  );
}
