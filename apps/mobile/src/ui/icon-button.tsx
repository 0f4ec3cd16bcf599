import { StyleSheet } from 'react-native';
import { type ButtonVariant, useButtonColors } from './button-variants';
import { Icon, type IconType } from './icon';
import { Spinner } from './spinner';
import { radius, TOUCH_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconType;
  variant?: ButtonVariant;
  size?: number;
  mirror?: boolean;
  filled?: boolean;
  busy?: boolean;
}

export function IconButton(props: Props) {
  const { label, icon, variant = 'plain', size = TOUCH_SIZE, mirror, filled, busy, onPress, style, ...rest } = props;
  const { backgroundColor, content } = useButtonColors(variant);
  const color = variant === 'plain' ? 'muted' : content;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...rest}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        <Icon icon={icon} size={size / 2} color={color} mirror={mirror} filled={filled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
