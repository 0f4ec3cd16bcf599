import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildDays, DAY, HOUR, routes } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import { Dimensions, RefreshControl } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { NOW, openApp, pass, refusal, reply, server, unreachable } from '../../test/app';
import * as airCard from '../features/air/air-card';

const HIDDEN = { includeHiddenElements: true };
const card = (name) => within(screen.getByTestId(name));
const days = () => card('week').getAllByRole('button');
const hours = () => screen.getAllByTestId('hour');

async function openMain({ forecast, change, ...options } = {}) {
  server.use(reply(routes.forecast, forecast ?? sampleForecast({ now: Date.now(), change })));
  const app = await openApp(options);
  await screen.findByTestId('week');
  return app;
}

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('the weather now', () => {
  test('acceptance 3: a wind of 30 km/h shows as force 5', async () => {
    await openMain({ change: () => ({ windKmh: 30 }) });
    expect(card('current-weather').getByLabelText(/Wind force 5/)).toHaveTextContent('Fresh breeze5Bft · 30 km/h');
  });

  test('a position outside a town is named by the nearest, with its altitude, time and source', async () => {
    await openMain({ place: { ...AMSTERDAM, near: true } });
    expect(screen.getByText('Near Amsterdam')).toBeOnTheScreen();
    expect(screen.getByText('Altitude 13 m · Updated 14:05 · Sample data')).toBeOnTheScreen();
  });

  test.each([
    [-0.3, 'metric'],
    [-17.9, 'imperial'],
  ])('%d °C in %s units is a zero with no sign', async (tempC, units) => {
    await openMain({ change: () => ({ tempC, feelsLikeC: tempC }), preferences: { units } });
    expect(card('current-weather').getAllByText('0°')).toHaveLength(2);
    expect(card('week').getAllByText('0°')).toHaveLength(14);
    expect(screen.queryAllByText(/-0°/)).toEqual([]);
  });

  test.each(['en', 'ar'])('a west wind points right in %s', async (lang) => {
    await openMain({ lang, change: () => ({ windDirDeg: 270 }) });
    const [, , acrossForEachStepDown] = card('current-weather').getByTestId('wind-arrow', HIDDEN).props.matrix;
    expect(acrossForEachStepDown).toBeCloseTo(1);
    expect(card('current-weather').getByLabelText(lang === 'en' ? /from the west/ : /غرب/)).toBeOnTheScreen();
  });

  test.each([
    ['the moon at night', false, 'symbol-clear-night', 'Clear', 'sky-night'],
    ['the midnight sun', true, 'symbol-clear-day', 'Sunny', 'sky-clear'],
  ])('a clear sky at 00:30 shows %s', async (_, isDay, symbol, condition, sky) => {
    jest.setSystemTime(Date.parse('2027-06-21T00:30:00+01:00'));
    await openMain({ change: () => ({ weatherCode: 0, isDay }) });
    expect(card('current-weather').getByTestId(symbol, HIDDEN)).toBeOnTheScreen();
    expect(card('current-weather').getByText(condition)).toBeOnTheScreen();
    expect(screen.getByTestId(sky)).toBeOnTheScreen();
  });
});

describe('the week', () => {
  test('a day is one button that says its figures and whether it is chosen', async () => {
    await openMain();
    expect(days()[2]).toHaveAccessibleName(
      'Wednesday, 13 January, Showers, High 14°, Low 8°, Chance of precipitation 55%, Wind force 4, from the west',
    );
    expect(days()[2]).not.toBeSelected();
    fireEvent.press(days()[2]);
    expect(days()[2]).toBeSelected();
  });

  test('a tap on a day redraws only the two days concerned and the hours', async () => {
    await openMain();
    await pass(5000);
    const everything = () => screen.root.findAll((node) => typeof node.type === 'string');
    const drawnBefore = new Set(everything().map((node) => node.props));

    fireEvent.press(days()[3]);

    const concerned = [days()[0], days()[3], screen.getByTestId('hours')];
    const expected = new Set(concerned.flatMap((part) => part.findAll(() => true)));
    const redrawn = everything().filter((node) => !drawnBefore.has(node.props) && !expected.has(node));
    const isFrame = (node) => node.findAll((inner) => inner === concerned[0]).length > 0;
    expect(redrawn.filter((node) => !isFrame(node)).map((node) => node.type)).toEqual([]);
    expect(card('hours').getByRole('heading')).toHaveTextContent('Thursday');
  });

  test.each([
    [-25, -12],
    [-3, 4],
    [20, 20],
  ])('a week from %d° to %d° has true labels and every point inside the same height', async (low, high) => {
    await openMain({ change: (_, hour) => ({ tempC: hour < 12 ? low : high }) });
    const { data, data2, height } = screen.UNSAFE_getByType(LineChart).props;
    expect(height).toBe(118);
    expect([...data, ...data2].filter(({ value }) => value > 0 && value < height)).toHaveLength(14);
    expect(days()[4]).toHaveTextContent(new RegExp(`^Fri15${high}°${low}°`));
  });

  test('times are right on a phone whose Intl refuses the zone', async () => {
    const formats = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid time zone');
    });
    const place = { ...AMSTERDAM, timezone: 'US/Eastern' };
    await openMain({ place, forecast: sampleForecast({ now: NOW, place, offsetMinutes: -300 }) });
    formats.mockRestore();
    expect(screen.getByText(/^Updated 08:05/)).toBeOnTheScreen();
    expect(hours()[0]).toHaveTextContent(/^08:00/);
  });

  test('a link can name the day to open on', async () => {
    await openMain({ link: '/?date=2027-01-12' });
    expect(card('hours').getByRole('heading')).toHaveTextContent('Tuesday');
    expect(card('hours').getByText('Rain 13:00–17:00 · 6 mm')).toBeOnTheScreen();
  });
});

describe('the hours', () => {
  test('what the source lacks is a gap, and an amount stands in for a chance', async () => {
    const lacking = { tempC: null, weatherCode: null, precipMm: null, windKmh: null, gustKmh: null, humidity: null };
    await openMain({ change: (day, hour) => ({ precipProb: null, ...((day === 3 || hour === 15) && lacking) }) });
    expect(hours()[1]).toHaveTextContent('15:00–––––');
    expect(hours()[1]).toHaveAccessibleName('15:00, Conditions unknown');
    expect(hours()[4]).toHaveTextContent(/0\.2 mm/);
    expect(days()[2]).toHaveTextContent(/2 mm/);
    expect(days()[3]).toHaveTextContent('Thu14–––');
  });

  test('a today that begins now is "the rest of today", and six-hour rows are spans', async () => {
    const sample = sampleForecast({ now: NOW });
    const spans = sample.hourly.filter((_, index) => index >= 48 && index % 6 === 0);
    const hourly = [...sample.hourly.slice(14, 48), ...spans.map((row) => ({ ...row, hours: 6, maxC: 14, minC: 9 }))];
    await openMain({ forecast: { ...sample, hourly, daily: buildDays(hourly, () => sample.daily[0], NOW) } });
    expect(card('hours').getByRole('heading')).toHaveTextContent('Rest of today');

    fireEvent.press(days()[4]);
    expect(hours()).toHaveLength(4);
    expect(hours()[1]).toHaveAccessibleName(/^06:00–12:00, Sunny, High 14°, Low 9°/);
  });

  test('a wet day and a frost at both its ends are not given as midnight to midnight', async () => {
    const change = (day, hour) => day === 1 && { precipProb: 90, precipMm: 1, tempC: hour < 5 || hour > 21 ? -1 : 4 };
    await openMain({ change });
    fireEvent.press(days()[1]);
    expect(card('hours').getByText('Rain all day · 24 mm')).toBeOnTheScreen();
    expect(card('hazards').getByText('Tuesday 00:00–05:00, 22:00–00:00')).toBeOnTheScreen();
  });

  test('a dry evening is not called dry above a wet night', async () => {
    jest.setSystemTime(Date.parse('2027-01-11T22:30:00+01:00'));
    await openMain({ change: (day) => ({ precipProb: day === 0 ? 0 : 70 }) });
    expect(hours()[2]).toHaveTextContent(/70%/);
    expect(card('hours').queryByText('Dry')).toBeNull();
  });

  test('late in the evening they run on into the night, and at midnight the week moves on', async () => {
    jest.setSystemTime(Date.parse('2027-01-11T23:59:00+01:00'));
    await openMain();
    expect(hours()[1]).toHaveAccessibleName(/^Tuesday, 00:00/);
    await pass(61_000);
    expect(days()[0]).toHaveAccessibleName(/^Today, 12 January/);
  });
});

describe('when something fails', () => {
  const savedAgo = (age) => ({ weather: { forecast: sampleForecast({ now: NOW - age }) } });

  test('a forecast saved two days ago starts at today under its date, and a week later has run out', async () => {
    server.use(unreachable());
    const { comeBack } = await openApp(savedAgo(2 * DAY));
    expect(await screen.findByText('Forecast saved on 9 January at 14:05')).toBeOnTheScreen();
    expect(days()).toHaveLength(5);
    expect(days()[0]).toHaveAccessibleName(/^Today, 11 January/);
    expect(card('current-weather').getByLabelText(/^Now, 14°/)).toBeOnTheScreen();

    await comeBack(7 * DAY);
    await pass();
    expect(screen.getByText('The saved forecast has run out')).toBeOnTheScreen();
    expect(screen.queryByTestId('current-weather')).toBeNull();

    server.resetHandlers();
    fireEvent.press(await card('no-forecast').findByRole('button', { name: 'Try again', busy: false }));
    expect(await screen.findByLabelText(/^Today, 18 January/)).toBeOnTheScreen();
  });

  test('pulling fetches the forecast again, and the saved-at banner goes', async () => {
    server.use(reply(routes.forecast, () => refusal(503)));
    await openApp(savedAgo(HOUR));
    expect(await screen.findByText('Forecast saved at 13:05')).toBeOnTheScreen();

    server.resetHandlers();
    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText(/^Updated 14:05/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Forecast saved/)).toBeNull();
  });

  test('a card that throws leaves the rest of Main standing, and can be tried again', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(airCard, 'AirCard').mockImplementation(() => {
      throw new Error('A broken card');
    });
    await openMain();
    expect(screen.getByTestId('uv')).toBeOnTheScreen();

    broken.mockImplementation(() => null);
    fireEvent.press(screen.getByText('Try again'));
    expect(screen.queryByText('Try again')).toBeNull();
    broken.mockRestore();
    log.mockRestore();
  });

  test('a saved all-clear is not repeated once the warnings cannot be checked', async () => {
    server.use(reply(routes.warnings, () => refusal(503)));
    await openMain({
      weather: { warnings: { covered: true, warnings: [], fetchedAt: new Date(NOW - HOUR).toISOString() } },
    });
    expect(await screen.findByText('Official warnings could not be checked.')).toBeOnTheScreen();
    expect(screen.queryByText(/No official warnings/)).toBeNull();
  });
});
