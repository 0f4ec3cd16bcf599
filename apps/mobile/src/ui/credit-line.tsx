import type { Credit } from '@weather/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExternalLink } from './external-link';
import { Text } from './text';
import { space, TOUCH_SIZE } from './theme';

/** A source and its licence, each linked where it has an address. Children are further links. */
export function CreditLine({ label, credit, children }: PropsWithChildren<{ label?: string; credit: Credit }>) {
  return (
    <View style={styles.line}>
      {label ? (
        <Text size="caption" color="muted">
          {label}
        </Text>
      ) : null}
      <ExternalLink size="caption" label={credit.name} url={credit.url} />
      {credit.licence ? <ExternalLink size="caption" label={credit.licence} url={credit.licenceUrl} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' targets reach into the space around the line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: TOUCH_SIZE,
    marginVertical: -space.sm,
  },
});
