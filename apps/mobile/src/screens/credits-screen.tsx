import { StyleSheet, View } from 'react-native';
import { DATA_SOURCES } from '../features/settings/data-sources';
import { usePhrases } from '../state/language';
import { ExternalLink } from '../ui/external-link';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { space } from '../ui/theme';

export default function CreditsScreen() {
  const { settings } = usePhrases();
  return (
    <Screen title={settings.credits} columns>
      {DATA_SOURCES.map(({ topic, sources }) => (
        <Section key={topic} title={settings.creditTopics[topic]}>
          {sources.map(({ label, url, licence }) => (
            <View key={label} style={styles.source}>
              <ExternalLink label={label} url={url} />
              <ExternalLink {...licence} size="caption" color="muted" />
            </View>
          ))}
        </Section>
      ))}
      <Text size="caption" color="muted" style={styles.note}>
        {settings.creditsNote}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  note: { paddingHorizontal: space.lg },
});
