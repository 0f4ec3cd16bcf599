import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { useDirection } from '../../ui/ui-context';

const WIDTH = 144;
const HEIGHT = 34;
const SUN_RADIUS = 6;
const HORIZON = HEIGHT - SUN_RADIUS;
const RISE = HORIZON - SUN_RADIUS;
const SPAN = WIDTH - 2 * SUN_RADIUS;
const ARC = `M${SUN_RADIUS} ${HORIZON}q${SPAN / 2} ${-2 * RISE} ${SPAN} 0`;

/** The sun on its arc. `progress` runs from 0 at sunrise to 1 at sunset, and outside that no sun is drawn. */
export function SunPath({ progress }: { progress: number }) {
  const { colors, symbol } = useTheme();
  const fromLeft = useDirection() === 'rtl' ? 1 - progress : progress;
  const height = 4 * progress * (1 - progress);
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path
        d={ARC}
        fill={symbol.sun}
        fillOpacity={0.14}
        stroke={colors.outline}
        strokeDasharray="2 4"
        strokeLinecap="round"
      />
      <Path d={`M0 ${HORIZON}H${WIDTH}`} stroke={colors.outline} />
      {height >= 0 && (
        <Circle cx={SUN_RADIUS + SPAN * fromLeft} cy={HORIZON - RISE * height} r={SUN_RADIUS} fill={symbol.sun} />
      )}
    </Svg>
  );
}
