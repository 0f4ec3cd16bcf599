import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { type ColorName, useTheme } from './theme';
import { useDirection } from './ui-context';

export type IconType = LucideIcon;

interface Props {
  icon: IconType;
  size?: number;
  color?: ColorName;
  /** For icons that point along the line of reading, such as "back" and "send". */
  mirror?: boolean;
  filled?: boolean;
}

export function Icon({ icon: Drawing, size = 20, color = 'muted', mirror, filled }: Props) {
  const paint = useTheme().colors[color];
  const isMirrored = useDirection() === 'rtl' && mirror;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Drawing size={size} color={paint} fill={filled ? paint : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
