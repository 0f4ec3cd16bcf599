import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from './theme';

/** Hidden from screen readers: whatever holds it says that it is busy. */
export function Spinner({ color = 'muted' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
