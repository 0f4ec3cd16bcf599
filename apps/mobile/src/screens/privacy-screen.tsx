import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { usePhrases } from '../state/language';
import { Card } from '../ui/card';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const TOPICS = [
  ['tracking', EyeOff],
  ['location', MapPin],
  ['questions', MessageCircle],
  ['summaries', Bell],
  ['account', UserRound],
] as const;

export default function PrivacyScreen() {
  const { privacy, privacyTopics } = usePhrases().account;
  return (
    <Screen title={privacy} textOnly columns>
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic} title={privacyTopics[topic].title} icon={icon}>
          <Text>{privacyTopics[topic].text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
