import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from './ui-context';

/** Lays its children out in a direction of its own, which browsers read from `dir` and phones from the style. */
export function DirectedView({ direction, style, ...props }: ViewProps & { direction: Direction }) {
  return <View dir={direction} style={[Platform.OS !== 'web' && { direction }, style]} {...props} />;
}
