import { DARK, LIGHT } from './theme';

function channels(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

/** WCAG's relative luminance of a colour laid over another. */
function luminance(color, under = '#FFFFFF') {
  const [top, bottom] = [channels(color), channels(under)];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (top[index] * top[3] + bottom[index] * (1 - top[3])) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(ink, ground, under?) {
  const [darker, lighter] = [luminance(ink), luminance(ground, under)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_, { colors, skies }) => {
  const fainterThan = (least, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds.filter((ground) => contrast(colors[ink], colors[ground]) < least).map((ground) => `${ink} on ${ground}`),
    );

  test('text has 4.5:1 on every ground that it stands on', () => {
    const inks = ['text', 'muted', 'link', 'danger', 'caution', 'success', 'rain'];
    const grounds = ['background', 'card', 'fill', 'selected', 'dangerFill', 'cautionFill'];
    expect(fainterThan(4.5, inks, grounds)).toEqual([]);
    expect(fainterThan(4.5, ['onAccent', 'onScrim'], ['accent', 'scrim'])).toEqual([]);
  });

  test('text has 4.5:1 at both ends of every sky, and on its panels', () => {
    const isFaint = (sky) => Math.min(contrast(colors.onSky, sky), contrast(colors.onSky, colors.skyPanel, sky)) < 4.5;
    expect(Object.values(skies).flat().filter(isFaint)).toEqual([]);
  });

  test('lines, bars and the edges of fields have 3:1', () => {
    expect(fainterThan(3, ['high', 'low', 'outline'], ['card', 'selected', 'background'])).toEqual([]);
    expect(fainterThan(3, ['rainBar', 'accent'], ['card'])).toEqual([]);
  });
});
