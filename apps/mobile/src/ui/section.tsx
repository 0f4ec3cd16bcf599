import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Text } from './text';
import { makeStyles, space } from './theme';

interface Props {
  title?: string;
  footer?: string;
}

/** A group of rows on one card. */
export function Section({ title, footer, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <Text size="caption" weight="medium" color="muted" heading={2} style={styles.note}>
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Text size="caption" color="muted" style={styles.note}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm },
  note: { paddingHorizontal: space.lg },
  divider: { height: StyleSheet.hairlineWidth, marginStart: space.lg, backgroundColor: colors.border },
}));
