import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconType } from './icon';
import { Text } from './text';
import { makeStyles, radius, space } from './theme';
import type { Action } from './touchable';

interface Props {
  icon: IconType;
  title: string;
  message?: string;
  action?: Action & { busy?: boolean };
}

/** Stands where content is empty, denied or failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} color="link" />
      </View>
      <View role="status" style={styles.texts}>
        <Text size="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xl },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.selected },
  texts: { gap: space.xs, width: '100%', maxWidth: 420 },
}));
