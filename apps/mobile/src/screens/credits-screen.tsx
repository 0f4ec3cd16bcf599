import { StyleSheet, View } from 'react-native';
import { DATA_SOURCES } from '../features/settings/data-sources';
import { usePhrases } from '../state/language';
import { Card } from '../ui/card';
import { ExternalLink } from '../ui/external-link';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

export default function CreditsScreen() {
  const { settings } = usePhrases();
  return (
    <Screen title={settings.credits}>
      {DATA_SOURCES.map(({ topic, links }) => (
        <Card key={topic} title={settings.creditTopics[topic]} style={styles.card}>
          <View style={styles.links}>
            {links.map(({ name, url }) => (
              <ExternalLink key={name} label={name} url={url} />
            ))}
          </View>
        </Card>
      ))}
      <Text size="caption" color="muted" style={styles.note}>
        {settings.creditsNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  note: { paddingHorizontal: space.lg },
});
