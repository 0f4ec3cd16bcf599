import 'react-native';

/** Props that react-native-web reads and phones ignore. */
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    href?: string;
    hrefAttrs?: { target?: string; rel?: string };
    onKeyDown?: (event: { key: string; repeat: boolean; preventDefault(): void }) => void;
  }

  interface ViewStyle {
    scrollPaddingBottom?: number;
  }

  interface TextProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    lang?: string;
    'aria-level'?: number;
  }

  interface PressableStateCallbackType {
    readonly hovered: boolean;
  }
}
