import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { usePhrases } from '../../state/language';
import { selectIsListening, voiceChanged } from '../../state/voice';
import { IconButton } from '../../ui/icon-button';
import { Composer } from './composer';
import { FollowUps } from './follow-ups';
import { ListeningLanguageButton, ListeningLanguages } from './voice/listening-language';
import { VoiceNotice } from './voice/voice-notice';

function BesideMicrophone(props: { isOpen: boolean; onPress(): void }) {
  const dispatch = useAppDispatch();
  const { common } = usePhrases();
  const isListening = useAppSelector(selectIsListening);
  const isHandsFree = useAppSelector((state) => state.voice.grip === 'free');
  const cancel = () => dispatch(voiceChanged({ microphone: 'off' }));
  if (!isListening) return <ListeningLanguageButton {...props} />;
  return isHandsFree && <IconButton icon={X} label={common.cancel} onPress={cancel} />;
}

export function ChatFooter() {
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const toggle = () => setChoosingLanguage(!isChoosingLanguage);
  return (
    <>
      <VoiceNotice otherwise={!isChoosingLanguage && <FollowUps at="composer" />} />
      {isChoosingLanguage && <ListeningLanguages onChosen={toggle} />}
      <Composer besideMicrophone={<BesideMicrophone isOpen={isChoosingLanguage} onPress={toggle} />} />
    </>
  );
}
