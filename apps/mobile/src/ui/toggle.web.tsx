import { View } from 'react-native';
import { makeStyles, radius } from './theme';

/** react-native-web's Switch holds an input, which would be a second control inside the row. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));
