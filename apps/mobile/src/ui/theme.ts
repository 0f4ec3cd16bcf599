import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  background: '#EDF3FB',
  card: '#FBFDFF',
  fill: '#E1EAF6',
  selected: '#DEEBFC',
  border: '#D8E2EF',
  outline: '#76859B',
  text: '#111C2E',
  muted: '#526077',
  accent: '#1767CE',
  onAccent: '#FFFFFF',
  link: '#135FC2',
  danger: '#B3201B',
  dangerFill: '#FDE6E3',
  caution: '#6F4300',
  cautionFill: '#FFE3B0',
  success: '#15703F',
  high: '#D9610A',
  low: '#1D6FD6',
  rain: '#135FC2',
  rainBar: '#4A8CDD',
  scrim: 'rgba(9, 15, 28, 0.78)',
  onScrim: '#FFFFFF',
  onSky: '#FFFFFF',
  skyPanel: 'rgba(6, 22, 56, 0.2)',
  skyLine: 'rgba(255, 255, 255, 0.16)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0B1226',
  card: '#1A243F',
  fill: '#283556',
  selected: '#27395F',
  border: '#2E3B5C',
  outline: '#7C8BAB',
  text: '#F1F5FC',
  muted: '#A9B6CE',
  accent: '#2470D8',
  onAccent: '#FFFFFF',
  link: '#8DBEFF',
  danger: '#FFABA3',
  dangerFill: '#4E1E24',
  caution: '#FFD591',
  cautionFill: '#4D3308',
  success: '#6FDCA0',
  high: '#FFA95C',
  low: '#6FB0FF',
  rain: '#8DBEFF',
  rainBar: '#5590D9',
  scrim: 'rgba(9, 15, 28, 0.78)',
  onScrim: '#FFFFFF',
  onSky: '#FFFFFF',
  skyPanel: 'rgba(255, 255, 255, 0.06)',
  skyLine: 'rgba(255, 255, 255, 0.12)',
};

export type Sky = 'clear' | 'cloudy' | 'rain' | 'snow' | 'storm' | 'night' | 'cloudyNight';
type Gradient = readonly [top: string, bottom: string];

/** White text keeps 4.5:1 at both ends, since large text can push it anywhere on the sky. */
const LIGHT_SKIES: Record<Sky, Gradient> = {
  clear: ['#1150AE', '#2A75D2'],
  cloudy: ['#3C5679', '#5B7598'],
  rain: ['#273F5E', '#4A6A8E'],
  snow: ['#41608E', '#5A74A4'],
  storm: ['#272A4A', '#52567E'],
  night: ['#0C1740', '#2C418A'],
  cloudyNight: ['#161F38', '#394869'],
};

const DARK_SKIES: Record<Sky, Gradient> = {
  clear: ['#10397A', '#08122B'],
  cloudy: ['#25354F', '#0A1122'],
  rain: ['#172C47', '#080F20'],
  snow: ['#283B5E', '#0A1226'],
  storm: ['#221F42', '#0A0B1E'],
  night: ['#050A1E', '#0C1534'],
  cloudyNight: ['#0A0F1D', '#0F162A'],
};

const LIGHT_SYMBOL = {
  sun: '#F8AF18',
  moon: '#62A9CE',
  cloud: '#F1F6FE',
  cloudEdge: '#8FA3C0',
  backCloud: '#A3B3CB',
  drop: '#1767CE',
  flake: '#3E94C4',
  mist: '#8094B2',
  bolt: '#F39C0B',
};

export type SymbolColors = typeof LIGHT_SYMBOL;

const DARK_SYMBOL: SymbolColors = {
  ...LIGHT_SYMBOL,
  sun: '#FFBE2E',
  moon: '#A9D6EC',
  cloudEdge: '#F1F6FE',
  drop: '#8CC4FF',
  flake: '#C4E6F7',
  mist: '#C3CFE2',
};

/** Gauges of harm, such as UV and air quality, from none to extreme. */
export const HARM_SCALE = ['#3DBB7E', '#E9C83C', '#F28C38', '#E0475B', '#9B4FC7'] as const;

export const LIGHT = { dark: false, colors: LIGHT_COLORS, skies: LIGHT_SKIES, symbol: LIGHT_SYMBOL };
export type Theme = typeof LIGHT;
export const DARK: Theme = { dark: true, colors: DARK_COLORS, skies: DARK_SKIES, symbol: DARK_SYMBOL };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 14, card: 22, pill: 999 } as const;
export const TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 20px rgba(4, 14, 38, 0.28)';

/** `maxScale` is how far a size follows the reader's text setting: what is large already grows less. */
export const TYPE_SIZES = {
  caption: { fontSize: 13, lineHeight: 18, maxScale: 3 },
  body: { fontSize: 16, lineHeight: 22, maxScale: 3 },
  heading: { fontSize: 19, lineHeight: 26, maxScale: 2 },
  title: { fontSize: 23, lineHeight: 30, maxScale: 1.7 },
  display: { fontSize: 88, lineHeight: 92, maxScale: 1.1 },
} as const;
export const WEIGHTS = { light: '200', regular: '400', medium: '600', bold: '700' } as const;
export const FONT_FAMILY = Platform.select({ web: 'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif' });

export const ThemeContext = createContext(LIGHT);
export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  // biome-ignore lint/correctness/noComponentHookFactories: each hook is made once, when its module loads.
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}
