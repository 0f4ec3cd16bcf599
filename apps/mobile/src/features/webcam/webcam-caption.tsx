import type { Webcam } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { useFormatter, usePhrases } from '../../state/language';
import { dotted } from '../../ui/dotted';
import { ExternalLink } from '../../ui/external-link';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

const WINDY = 'https://www.windy.com/';

/** A credit keeps its own direction, or its last bracket would move inside right-to-left text. */
const isolated = (text: string) => `\u2068${text}\u2069`;

export function WebcamCaption({ webcam: { title, distanceKm, credit, windy } }: { webcam: Webcam }) {
  const { webcam: phrases } = usePhrases();
  const format = useFormatter();
  return (
    <View style={styles.caption}>
      <View style={styles.line}>
        <Text weight="medium" heading={2} style={styles.shrinking}>
          {title}
        </Text>
        <Text size="caption" color="muted" style={styles.shrinking}>
          {dotted(phrases.away(format.distance(distanceKm)), !windy && credit && isolated(credit))}
        </Text>
      </View>
      {windy && credit ? (
        <View style={styles.line}>
          <ExternalLink size="caption" label={credit} url={WINDY} />
          <ExternalLink size="caption" label={phrases.addWebcam} url={`${WINDY}webcams/add`} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
});
