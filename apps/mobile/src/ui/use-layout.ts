import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';

const TWO_COLUMNS_FROM = 720;

/** Whether two columns fit at the reader's text size. */
export function useIsWide(): boolean {
  const scale = Math.max(useTextScale(), 1);
  return useWindowDimensions().width >= TWO_COLUMNS_FROM * scale;
}
