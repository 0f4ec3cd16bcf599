import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { FONT_FAMILY, TYPE_SIZES } from './theme';

export type TypeSize = keyof typeof TYPE_SIZES;

export const TextScaleContext = createContext(1);

/** How much larger than usual text of this size is drawn, for layouts that must make room for it. */
export const useTextScale = (size: TypeSize = 'body') =>
  Math.min(useContext(TextScaleContext), TYPE_SIZES[size].maxScale);

export function useFont(size: TypeSize) {
  const readerScale = useTextScale(size);
  // Phones enlarge text themselves. Browsers leave sizes in pixels alone.
  const scale = Platform.OS === 'web' ? readerScale : 1;
  const { fontSize, lineHeight } = TYPE_SIZES[size];
  return { fontFamily: FONT_FAMILY, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
