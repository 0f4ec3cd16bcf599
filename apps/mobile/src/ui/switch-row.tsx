import { StyleSheet, View } from 'react-native';
import type { IconType } from './icon';
import { RowContent } from './row';
import { Toggle } from './toggle';
import { Touchable } from './touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconType;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <View aria-hidden style={styles.picture}>
          <Toggle isOn={value} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
