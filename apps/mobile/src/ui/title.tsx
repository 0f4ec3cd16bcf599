import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from './text';
import { TextScaleContext, useTextScale } from './text-scale';
import { TYPE_SIZES } from './theme';

const LETTER_WIDTH = 0.6 * TYPE_SIZES.title.fontSize;

interface Props extends TextProps {
  children: string;
  /** How much of the window's width is taken by what stands beside it. */
  beside: number;
}

/** A screen's title. It grows with the reader's text size only as far as its longest word stays whole. */
export function Title({ beside, ...props }: Props) {
  const room = useWindowDimensions().width - beside;
  const longestWord = Math.max(...props.children.split(/[ -]/).map((word) => word.length));
  const maxScale = Math.min(TYPE_SIZES.title.maxScale, Math.max(1, room / (longestWord * LETTER_WIDTH)));
  return (
    <TextScaleContext value={Math.min(useTextScale(), maxScale)}>
      <Text size="title" maxFontSizeMultiplier={maxScale} {...props} />
    </TextScaleContext>
  );
}
