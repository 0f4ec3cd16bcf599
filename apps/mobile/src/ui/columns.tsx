import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, useIsWide } from './use-layout';

/** One column on phones. Where two fit, the later half of the children takes the second, so the order stays the same. */
export function Columns({ gap = GUTTER, children }: PropsWithChildren<{ gap?: number }>) {
  const isWide = useIsWide();
  const items = Children.toArray(children);
  const half = Math.ceil(items.length / 2);
  const column = [{ gap }, isWide && styles.half];
  return (
    <View style={[{ gap }, isWide && styles.sideBySide]}>
      <View style={column}>{items.slice(0, half)}</View>
      <View style={column}>{items.slice(half)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
