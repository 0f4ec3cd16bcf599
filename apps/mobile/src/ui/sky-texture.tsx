import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Sky, useTheme } from './theme';

const WIDTH = 1200;
const HEIGHT = 300;
const COUNT = 110;

/** The same scatter on every run, so that the stars stay where they were. */
const scatter = (seed: number) => Math.abs(Math.sin(seed) * 10_000) % 1;

function scattered(stroke: string): string {
  const markAt = (index: number) =>
    `M${Math.round(scatter(index + 1) * WIDTH)} ${Math.round(scatter(index + COUNT) * HEIGHT)}${stroke}`;
  return Array.from({ length: COUNT }, (_, index) => markAt(index)).join('');
}

const STREAKS = { stroke: 'l-5 20', strokeWidth: 1.5, opacity: 0.1 };

const TEXTURES: Partial<Record<Sky, typeof STREAKS>> = {
  night: { stroke: 'h0.1', strokeWidth: 1.6, opacity: 0.35 },
  snow: { stroke: 'h0.1', strokeWidth: 5, opacity: 0.14 },
  rain: STREAKS,
  storm: STREAKS,
};

/** Faint stars, rain or snow at the top of the sky. Nothing moves. */
export const SkyTexture = memo(function SkyTexture({ sky }: { sky: Sky }) {
  const { colors } = useTheme();
  const texture = TEXTURES[sky];
  if (!texture) return null;
  const { stroke, ...look } = texture;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMin slice">
        <Path d={scattered(stroke)} stroke={colors.onSky} strokeLinecap="round" {...look} />
      </Svg>
    </View>
  );
});
