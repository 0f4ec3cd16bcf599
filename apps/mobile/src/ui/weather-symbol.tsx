import { type Condition, conditionOf } from '@weather/core';
import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import { BackCloud, Bolt, Cloud, Fall, type FallKind, Moon, Sun, Unknown } from './symbol-parts';
import { DARK, type SymbolColors, useTheme } from './theme';

interface CloudScene {
  behind?: 'sunOrMoon' | 'cloud';
  fall?: FallKind;
  hasBolt?: boolean;
}

const CLOUD_SCENES: Record<Exclude<Condition, 'unknown' | 'clear' | 'mainlyClear'>, CloudScene> = {
  partlyCloudy: { behind: 'sunOrMoon' },
  overcast: { behind: 'cloud' },
  fog: { fall: 'fog' },
  drizzle: { fall: 'drizzle' },
  lightRain: { fall: 'lightRain' },
  showers: { behind: 'sunOrMoon', fall: 'rain' },
  rain: { fall: 'rain' },
  heavyShowers: { behind: 'sunOrMoon', fall: 'heavyRain' },
  heavyRain: { behind: 'cloud', fall: 'heavyRain' },
  sleet: { fall: 'sleet' },
  lightSnow: { fall: 'lightSnow' },
  snowShowers: { behind: 'sunOrMoon', fall: 'snow' },
  snow: { fall: 'snow' },
  heavySnow: { behind: 'cloud', fall: 'heavySnow' },
  freezingDrizzle: { fall: 'ice' },
  freezingRain: { behind: 'cloud', fall: 'ice' },
  thunderstorm: { fall: 'stormRain', hasBolt: true },
  heavyThunderstorm: { behind: 'cloud', fall: 'stormRain', hasBolt: true },
};

function Scene({ condition, night, colors }: { condition: Condition; night: boolean; colors: SymbolColors }) {
  const SunOrMoon = night ? Moon : Sun;
  if (condition === 'unknown') return <Unknown colors={colors} />;
  if (condition === 'clear') return <SunOrMoon colors={colors} />;
  if (condition === 'mainlyClear') {
    return (
      <>
        <SunOrMoon colors={colors} transform="translate(2 4) scale(0.88)" />
        <Cloud colors={colors} transform="translate(39 39) scale(0.66)" />
      </>
    );
  }

  const { behind, fall, hasBolt } = CLOUD_SCENES[condition];
  return (
    <>
      <G transform={fall ? 'translate(0 -7)' : 'translate(0 5)'}>
        {behind === 'sunOrMoon' && <SunOrMoon colors={colors} transform="translate(2 14) scale(0.62)" />}
        {behind === 'cloud' && <BackCloud colors={colors} />}
        <Cloud colors={colors} transform={behind === 'sunOrMoon' ? 'translate(15 11) scale(0.88)' : undefined} />
      </G>
      {fall && <Fall colors={colors} kind={fall} />}
      {hasBolt && <Bolt colors={colors} />}
    </>
  );
}

interface Props {
  code: number | null;
  size: number;
  night?: boolean;
  onSky?: boolean;
}

/** Hidden from screen readers: the condition's name belongs in the label of whatever holds it. */
export const WeatherSymbol = memo(function WeatherSymbol({ code, size, night = false, onSky }: Props) {
  const theme = useTheme();
  const condition = conditionOf(code);
  const testID = `symbol-${condition}-${night ? 'night' : 'day'}`;
  return (
    <Svg aria-hidden testID={testID} width={size} height={size} viewBox="14 14 100 100">
      <Scene condition={condition} night={night} colors={onSky ? DARK.symbol : theme.symbol} />
    </Svg>
  );
});
