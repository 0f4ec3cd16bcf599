import { View, type ViewProps } from 'react-native';
import { makeStyles, space } from '../../ui/theme';

/** The shape that Main's ask bar and Chat's composer share. */
export function Pill({ style, ...props }: ViewProps) {
  return <View style={[useStyles().pill, style]} {...props} />;
}

const useStyles = makeStyles(({ dark, colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 28,
    backgroundColor: dark ? colors.fill : colors.card,
  },
}));
