import { View } from 'react-native';
import { Text } from './text';
import { DARK, makeStyles, radius, space } from './theme';

/** A label for the corner of a picture. It is dark in both themes. */
export function Badge({ label, dot }: { label: string; dot?: 'success' | 'muted' }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {dot && <View style={[styles.dot, { backgroundColor: DARK.colors[dot] }]} />}
      <Text size="caption" weight="medium" color="onScrim" style={[styles.label, dot === 'muted' && styles.grey]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  grey: { color: DARK.colors.muted },
}));
