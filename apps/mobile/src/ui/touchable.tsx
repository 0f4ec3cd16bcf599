import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export interface Action {
  label: string;
  onPress(): void;
}

/** react-native-web gives the space bar to buttons only. */
const PRESSED_BY_SPACE = ['switch', 'radio', 'checkbox'];

export function Touchable({ role = 'button', style, disabled, onPress, ...props }: TouchableProps) {
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress?.();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={PRESSED_BY_SPACE.includes(role) ? pressOnSpace : undefined}
      {...props}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where a card's rounded edge cannot cut it off.
  target: { minHeight: TOUCH_SIZE, outlineOffset: -2 },
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
