import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

/** A title with a time control beside it, or below it when the text is large. */
export function InlineTimeRow({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.row}>
      <Icon icon={Clock} color="link" />
      <Text aria-hidden style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flexGrow: 1 },
});
