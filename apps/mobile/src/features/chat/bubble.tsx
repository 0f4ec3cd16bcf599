import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../../ui/theme';

export function Bubble({ kind, style, ...props }: ViewProps & { kind: 'question' | 'reply' | 'error' }) {
  const styles = useStyles();
  return <View testID={kind} style={[styles.bubble, styles[kind], style]} {...props} />;
}

const TAIL = 6;

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  question: { alignSelf: 'flex-end', maxWidth: '86%', borderBottomEndRadius: TAIL, backgroundColor: colors.accent },
  reply: { borderBottomStartRadius: TAIL, backgroundColor: colors.card },
  error: { borderBottomStartRadius: TAIL, backgroundColor: colors.dangerFill },
}));
