import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, Platform, type TextStyle } from 'react-native';
import { type TypeSize, useFont } from './text-scale';
import { type ColorName, TYPE_SIZES, useTheme, WEIGHTS } from './theme';
import { type Direction, useDirection } from './ui-context';
import { useHasLargeText } from './use-layout';

type Weight = keyof typeof WEIGHTS;
type Align = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  size?: TypeSize;
  weight?: Weight;
  color?: ColorName;
  align?: Align;
  heading?: 1 | 2 | 3;
  /** For a passage in another language than the app's. Otherwise a text's first letter decides. */
  direction?: Direction;
}

const USUAL_WEIGHTS: Record<TypeSize, Weight> = {
  caption: 'regular',
  body: 'regular',
  heading: 'bold',
  title: 'bold',
  display: 'light',
};

const IsNested = createContext(false);

function textAlignFor(align: Align, text: Direction, layout: Direction): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  // Phones swap left and right in a right-to-left layout. Browsers never do.
  const directionStartingLeft = Platform.OS === 'web' ? 'ltr' : layout;
  const startsLeft = text === directionStartingLeft;
  return startsLeft === (align === 'start') ? 'left' : 'right';
}

export function Text({ size, weight, color, align = 'start', heading, direction, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const layout = useDirection();
  const isNested = useContext(IsNested);
  const ownSize = size ?? 'body';
  const font = useFont(ownSize);
  const hasLargeText = useHasLargeText();

  if (isNested) {
    const changes = [size && font, weight && { fontWeight: WEIGHTS[weight] }, color && { color: colors[color] }];
    return <NativeText {...props} style={[changes, style]} />;
  }

  const look: TextStyle = {
    ...font,
    color: colors[color ?? 'text'],
    fontWeight: WEIGHTS[weight ?? USUAL_WEIGHTS[ownSize]],
    textAlign: textAlignFor(align, direction ?? layout, layout),
    writingDirection: direction,
    // A browser would let a long word push its way out of a row.
    minWidth: 0,
  };
  return (
    <IsNested value={true}>
      <NativeText
        role={heading && 'heading'}
        aria-level={heading}
        dir={direction}
        lineBreakStrategyIOS="hangul-word"
        android_hyphenationFrequency={hasLargeText ? 'normal' : 'none'}
        maxFontSizeMultiplier={TYPE_SIZES[ownSize].maxScale}
        {...props}
        style={[look, style]}
      />
    </IsNested>
  );
}
