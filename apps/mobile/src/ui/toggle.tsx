import { Switch } from 'react-native';
import { useTheme } from './theme';

/** Only the picture of a switch: its row takes the press. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <Switch value={isOn} trackColor={{ true: colors.accent, false: colors.outline }} thumbColor={colors.onAccent} />
  );
}
