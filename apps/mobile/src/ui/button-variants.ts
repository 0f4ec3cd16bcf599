import { type ColorName, useTheme } from './theme';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'fill', content: 'link' },
  plain: { fill: null, content: 'link' },
  danger: { fill: 'dangerFill', content: 'danger' },
  sky: { fill: 'skyLine', content: 'onSky' },
  overlay: { fill: 'scrim', content: 'onScrim' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export function useButtonColors(variant: ButtonVariant) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return { backgroundColor: fill ? colors[fill] : 'transparent', content };
}
