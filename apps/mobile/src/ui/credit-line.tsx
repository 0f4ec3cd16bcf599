import type { Credit } from '@weather/core';
import { StyleSheet, View } from 'react-native';
import { ExternalLink } from './external-link';
import { Text } from './text';
import { space } from './theme';

/** A source and its licence, each linked where it has an address. */
export function CreditLine({ label, credit }: { label?: string; credit: Credit }) {
  return (
    <View style={styles.line}>
      {label ? (
        <Text size="caption" color="muted">
          {label}
        </Text>
      ) : null}
      <ExternalLink size="caption" label={credit.name} url={credit.url} />
      {credit.licence ? <ExternalLink size="caption" label={credit.licence} url={credit.licenceUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
