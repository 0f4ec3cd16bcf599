import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, useIsWide } from './use-layout';

/** One column on phones, two where they fit. The order of reading is the same in both. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  const column = [styles.stack, isWide && styles.half];
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GUTTER },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
