import { Linking, Platform, StyleSheet } from 'react-native';
import { Text, type TextProps } from './text';
import { TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

interface Props extends Pick<TextProps, 'size' | 'color'> {
  url: string | null;
  label: string;
}

/** Addresses can come from outside services, so any other scheme stays plain text. */
const OPENABLE = /^(https?:\/\/|mailto:)/i;

function opening(url: string) {
  if (Platform.OS === 'web') return { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return { onPress: () => Linking.openURL(url) };
}

export function ExternalLink({ url, label, size, color = 'link' }: Props) {
  if (url === null || !OPENABLE.test(url)) {
    return (
      <Text size={size} color="muted">
        {label}
      </Text>
    );
  }
  return (
    <Touchable role="link" style={styles.link} {...opening(url)}>
      <Text size={size} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minWidth: TOUCH_SIZE, maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
