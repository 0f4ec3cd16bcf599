import { View, type ViewProps } from 'react-native';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { makeStyles, radius, space } from './theme';

interface HeaderProps {
  title: string;
  icon?: IconType;
  detail?: string;
}

interface Props extends ViewProps, Partial<HeaderProps> {
  padded?: boolean;
}

function CardHeader({ title, icon, detail }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {icon && <Icon icon={icon} size={18} />}
        <Text weight="medium" heading={2} style={styles.shrinking}>
          {title}
        </Text>
      </View>
      {detail ? (
        <Text size="caption" color="muted" style={styles.shrinking}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function Card({ title, icon, detail, padded = true, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]} {...props}>
      {title ? (
        <View style={!padded && styles.headerInset}>
          <CardHeader title={title} icon={icon} detail={detail} />
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
  headerInset: { padding: space.lg, paddingBottom: space.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
}));
