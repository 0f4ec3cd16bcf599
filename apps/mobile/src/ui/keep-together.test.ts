import { keepTogether } from './keep-together';

test.each([
  ['Gusts reach 73 km/h (force 7).', 'Gusts reach 73_km/h (force_7).'],
  ['Likely (80%), from 13:00 to 17:00, about 0.6 mm.', 'Likely (80%), from 13:00_to 17:00, about 0.6_mm.'],
  ['Up to 9° at 10:30 AM, with 5 m/s.', 'Up to 9° at 10:30_AM, with 5_m/s.'],
  ['Regen (80 %) bei Windstärke 12.', 'Regen (80_%) bei Windstärke_12.'],
  ['झोंके 73 किमी/घंटा तक', 'झोंके 73_किमी/+घंटा तक'],
  ['هبات حتى 73 كم/س.', 'هبات حتى 73_كم/+س.'],
  ['约6毫米，阵风73公里/时。', '约6+毫+米，阵风73+公+里+/+时。'],
])('a number stays with its unit in "%s"', (text, joined) => {
  expect(keepTogether(text).replaceAll('\u00a0', '_').replaceAll('\u2060', '+')).toBe(joined);
});
