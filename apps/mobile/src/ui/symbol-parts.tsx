import { Circle, G, Path } from 'react-native-svg';
import type { SymbolColors } from './theme';

// The cloud, moon and bolt are Meteocons' (MIT, Bas Milius: assets/meteocons-licence.txt), on its grid of 128.
const CLOUD =
  'M90.4 63.1C92.7 53.9 87.7 44.1 79 40.5C70.3 36.8 59.8 40.1 54.8 48.2C50.5 45.6 45 45.8 40.8 48.6C36.7 51.4 34.5 56.5 35.3 61.5C28.4 62.8 23.4 69.3 24.1 76.4C24.7 83.5 30.9 89 38 89H91C98 89 104 83.1 104 76C104 68.7 97.7 62.8 90.4 63.1Z';
const MOON =
  'M61 32C44.7 33.8 32 47.4 32 63.9C32 81.6 46.6 96 64.5 96C79.7 96 92.4 85.8 96 71.9C74.4 74.3 55.3 53.5 61 32Z';
const BOLT = 'M60 68L52 90.9H60L56 110L76 83.3H64L72 68H60Z';
const RAYS = 'M64 22v11M64 95v11M22 64h11M95 64h11M34 34l8 8M86 86l8 8M94 34l-8 8M42 86l-8 8';

const drop = (x: number, y: number, length: number) => `M${x} ${y}l${-length / 4} ${length}`;
const flake = (x: number, y: number) => `M${x} ${y - 7}v14M${x - 6} ${y - 3.5}l12 7M${x + 6} ${y - 3.5}l-12 7`;

const STROKE_WIDTHS = { drop: 5, flake: 2.8, mist: 4.5 };
type Stroke = [kind: keyof typeof STROKE_WIDTHS, path: string];

/** What falls from the cloud or lies under it. More of it means heavier weather. */
const FALLS = {
  drizzle: [['drop', drop(46, 91, 2) + drop(58, 100, 2) + drop(70, 91, 2) + drop(82, 100, 2)]],
  lightRain: [['drop', drop(56, 91, 12) + drop(74, 91, 12)]],
  rain: [['drop', drop(49, 91, 14) + drop(65, 91, 14) + drop(81, 91, 14)]],
  heavyRain: [['drop', [41, 54, 67, 80, 93].map((x) => drop(x, 89, 19)).join('')]],
  stormRain: [['drop', drop(42, 91, 13) + drop(87, 91, 13)]],
  lightSnow: [['flake', flake(53, 97) + flake(75, 97)]],
  snow: [['flake', flake(43, 94) + flake(64, 101) + flake(85, 94)]],
  heavySnow: [['flake', flake(37, 94) + flake(55, 102) + flake(73, 94) + flake(91, 102)]],
  sleet: [
    ['drop', drop(46, 91, 12) + drop(85, 91, 12)],
    ['flake', flake(64, 97)],
  ],
  ice: [
    ['drop', drop(49, 89, 8) + drop(65, 89, 8) + drop(81, 89, 8)],
    ['mist', 'M38 107h52'],
  ],
  fog: [['mist', 'M32 92h56M42 103h54']],
} satisfies Record<string, Stroke[]>;

export type FallKind = keyof typeof FALLS;

interface PartProps {
  colors: SymbolColors;
  transform?: string;
}

export function Sun({ colors, transform }: PartProps) {
  return (
    <G transform={transform}>
      <Circle cx={64} cy={64} r={21} fill={colors.sun} />
      <Path d={RAYS} stroke={colors.sun} strokeWidth={6} strokeLinecap="round" />
    </G>
  );
}

export const Moon = ({ colors, transform }: PartProps) => <Path d={MOON} fill={colors.moon} transform={transform} />;

export const Bolt = ({ colors }: PartProps) => <Path d={BOLT} fill={colors.bolt} />;

export function Cloud({ colors, transform }: PartProps) {
  return <Path d={CLOUD} fill={colors.cloud} stroke={colors.cloudEdge} strokeWidth={3} transform={transform} />;
}

export function BackCloud({ colors }: PartProps) {
  return <Path d={CLOUD} fill={colors.backCloud} transform="translate(44 8) scale(0.64)" />;
}

export function Fall({ colors, kind }: PartProps & { kind: FallKind }) {
  return FALLS[kind].map(([stroke, path]) => (
    <Path key={stroke} d={path} stroke={colors[stroke]} strokeWidth={STROKE_WIDTHS[stroke]} strokeLinecap="round" />
  ));
}

/** An empty outline, for weather that the forecast does not name. */
export function Unknown({ colors }: PartProps) {
  return <Path d={CLOUD} fill="none" stroke={colors.mist} strokeWidth={3} strokeDasharray="6 7" />;
}
