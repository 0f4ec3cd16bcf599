import Svg, { Path } from 'react-native-svg';
import { type ColorName, useTheme } from './theme';

interface Props {
  fromDeg: number;
  size?: number;
  color?: ColorName;
}

const POINTING_SOUTH = 'M12 23 4.5 4.5 12 8.5l7.5-4Z';

/** Points where the wind blows to. North is up in every language, so it is never mirrored. */
export function WindArrow({ fromDeg, size = 12, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path testID="wind-arrow" d={POINTING_SOUTH} fill={colors[color]} transform={`rotate(${fromDeg} 12 12)`} />
    </Svg>
  );
}
