import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from './text-scale';
import { space } from './theme';

export const PAGE_MAX_WIDTH = 1080;
/** Around and between the cards of a page. */
export const GUTTER = space.md;

const TWO_COLUMNS_FROM = 720;
const LARGE_TEXT_FROM = 1.4;
const FULL_MARGINS_FROM = 344;

/** Whether two columns fit at the reader's text size. */
export function useIsWide(): boolean {
  const scale = Math.max(useTextScale(), 1);
  return Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) >= TWO_COLUMNS_FROM * scale;
}

/** Whether text is so large that what stands side by side should be stacked. */
export const useHasLargeText = () => useTextScale() >= LARGE_TEXT_FROM;

/** The narrowest phones give up margin, so that seven full-size targets fit across a card. */
export const usePageMargin = () => (useWindowDimensions().width < FULL_MARGINS_FROM ? space.xs : GUTTER);

/** The width of a card in `Columns`. It is worked out, not measured, so that a chart is right in its first frame. */
export function useCardWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const page = Math.min(useWindowDimensions().width - left - right, PAGE_MAX_WIDTH) - 2 * usePageMargin();
  return useIsWide() ? (page - GUTTER) / 2 : page;
}
