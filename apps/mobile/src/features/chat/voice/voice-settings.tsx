import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Speech from 'lucide-react-native/icons/speech';
import { useCapabilities } from '../../../state/capabilities';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { usePhrases } from '../../../state/language';
import { voiceSettingsEdited } from '../../../state/voice';
import { Section } from '../../../ui/section';
import { SwitchRow } from '../../../ui/switch-row';

export function VoiceSettings() {
  const dispatch = useAppDispatch();
  const { voice } = usePhrases();
  const settings = useAppSelector((state) => state.voiceSettings);
  const usesRecogniser = useCapabilities()?.transcription === false;
  return (
    <Section>
      <SwitchRow
        icon={Speech}
        title={voice.spokenReplies}
        subtitle={voice.spokenRepliesHint}
        value={settings.speaksReplies}
        onChange={(speaksReplies) => dispatch(voiceSettingsEdited({ speaksReplies }))}
      />
      {usesRecogniser && (
        <SwitchRow
          icon={CloudUpload}
          title={voice.onlineRecognition}
          subtitle={voice.notices.needsConsent}
          value={settings.allowsOnlineRecognition}
          onChange={(allowsOnlineRecognition) => dispatch(voiceSettingsEdited({ allowsOnlineRecognition }))}
        />
      )}
    </Section>
  );
}
