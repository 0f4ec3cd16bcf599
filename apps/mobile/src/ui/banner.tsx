import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { radius, space, TOUCH_SIZE, useTheme } from './theme';
import { type Action, Touchable } from './touchable';
import { useHasLargeText } from './use-layout';
import { useVoicedError } from './use-voiced-error';

const TONES = {
  info: { fill: 'selected', accent: 'link', icon: Info, role: 'status' },
  caution: { fill: 'cautionFill', accent: 'caution', icon: CircleAlert, role: 'status' },
  danger: { fill: 'dangerFill', accent: 'danger', icon: CircleAlert, role: 'alert' },
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconType;
  action?: Action;
  dismiss?: Action;
}

export function Banner({ message, title, tone = 'info', icon, action, dismiss }: Props) {
  useVoicedError(tone === 'danger' ? message : undefined);
  const hasLargeText = useHasLargeText();
  const look = TONES[tone];
  const backgroundColor = useTheme().colors[look.fill];
  return (
    <View role={look.role} style={[styles.banner, { backgroundColor }]}>
      {!hasLargeText && (
        <View style={styles.icon}>
          <Icon icon={icon ?? look.icon} color={look.accent} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? <Text weight="medium">{title}</Text> : null}
          <Text size={title ? 'caption' : 'body'}>{message}</Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text weight="medium" color={look.accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {dismiss && <IconButton icon={X} {...dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  icon: { paddingStart: space.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.sm,
    padding: space.md,
  },
  texts: { flexShrink: 1 },
  // The target reaches into the padding, so that an action adds no height to a one-line banner.
  action: { flexShrink: 1, justifyContent: 'center', minWidth: TOUCH_SIZE, marginVertical: -space.sm },
});
