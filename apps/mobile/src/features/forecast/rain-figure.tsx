import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';

export function RainFigure({ text }: { text: string }) {
  return (
    <Text size="caption" weight="medium" color="rain" align="center" style={styles.tight}>
      {text}
    </Text>
  );
}

// "0.4 mm" has to fit a day's column.
const styles = StyleSheet.create({ tight: { letterSpacing: -0.4 } });
