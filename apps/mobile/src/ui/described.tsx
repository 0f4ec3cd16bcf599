import { Platform, View, type ViewProps } from 'react-native';

/** Browsers only take a label in place of an element's content from an image. Phones would call it one. */
const ROLE = Platform.OS === 'web' ? 'img' : undefined;

/** Makes a group of figures or a drawing one element, which screen readers read as `label`. */
export function Described({ label, ...props }: ViewProps & { label: string }) {
  return <View accessible role={ROLE} aria-label={label} {...props} />;
}
