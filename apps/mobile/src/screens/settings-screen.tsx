import { LANGUAGE_NAMES } from '@weather/languages/names';
import Database from 'lucide-react-native/icons/database';
import Languages from 'lucide-react-native/icons/languages';
import { AccountRows } from '../features/account/account-rows';
import { VoiceSettings } from '../features/chat/voice/voice-settings';
import { MeasureSettings } from '../features/settings/measure-settings';
import { NotificationsRow } from '../features/summaries/notifications-row';
import { usePhrases } from '../state/language';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import type { ScreenProps } from './routes';

export default function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>) {
  const { settings, terms } = usePhrases();
  return (
    <Screen title={settings.title} columns>
      <Section>
        <NotificationsRow onPress={() => navigate('Notifications')} />
        <Row
          title={settings.language}
          value={LANGUAGE_NAMES[terms.lang]}
          icon={Languages}
          onPress={() => navigate('Language')}
        />
      </Section>
      <MeasureSettings />
      <VoiceSettings />
      <AccountRows onOpen={(screen) => navigate(screen)} />
      <Section>
        <Row title={settings.credits} icon={Database} onPress={() => navigate('Credits')} />
      </Section>
    </Screen>
  );
}
