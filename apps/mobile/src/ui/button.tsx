import { StyleSheet } from 'react-native';
import { type ButtonVariant, useButtonColors } from './button-variants';
import { Icon, type IconType } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { space } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useHasLargeText } from './use-layout';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconType;
  /** Ignores presses but, unlike `disabled`, keeps the keyboard's focus. */
  busy?: boolean;
}

const HEIGHT = 48;

export function Button({ label, variant = 'primary', icon, busy, onPress, style, ...props }: Props) {
  const { backgroundColor, content } = useButtonColors(variant);
  const hasLargeText = useHasLargeText();
  const picture = icon && !hasLargeText && <Icon icon={icon} color={content} />;
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {busy ? <Spinner color={content} /> : picture}
      <Text weight="medium" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.sm,
    borderRadius: HEIGHT / 2,
  },
  label: { flexShrink: 1 },
});
