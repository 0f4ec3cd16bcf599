import { screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, routes } from '@weather/core';
import { sampleForecast } from '@weather/core/dev';
import { HttpResponse } from 'msw';
import {
  mount,
  NOW,
  openApp,
  pass,
  refusal,
  reply,
  requests,
  requestsTo,
  SERVER_URL,
  server,
  unreachable,
} from '../../test/app';
import frozen from '../../test/frozen/v1/device.json';
import { createFakeServices } from '../../test/services';
import { MADRID, OSLO } from '../../test/towns';
import { request } from '../services/http';
import { restoreWeather } from '../state/weather-cache';
import { start } from './start';

const mockPolishEvaluated = jest.fn();
jest.mock('@weather/languages/pl/terms', () => {
  mockPolishEvaluated();
  return jest.requireActual('@weather/languages/pl/terms');
});

const steady = (tempC, now = NOW) => sampleForecast({ now, change: () => ({ tempC }) });
const button = (name) => screen.findByRole('button', { name });
const radio = (name) => screen.findByRole('radio', { name });
const mainFor = (name) => button(`${name}, Change place`);
const current = () => screen.getByTestId('current-weather');
const savedBanner = () => screen.queryByText(/^Forecast saved/);

describe('the saved forecast', () => {
  test('shows at once, and is refreshed only after 30 minutes, open or not', async () => {
    const { comeBack } = await openApp({ weather: { forecast: steady(33, NOW - 28 * MINUTE) } });
    expect(current()).toHaveTextContent(/33°/);
    await comeBack(MINUTE);
    expect(requestsTo(routes.forecast)).toHaveLength(0);
    await pass(2 * MINUTE + 1);
    await pass();
    expect(requestsTo(routes.forecast)).toHaveLength(1);
    await comeBack(31 * MINUTE);
    await pass();
    expect(requestsTo(routes.forecast)).toHaveLength(2);
  });

  test('has its banner while offline, and is refreshed on reconnecting', async () => {
    server.use(unreachable());
    const { setOnline } = await openApp({ weather: { forecast: steady(33, NOW - HOUR) } });
    await setOnline(false);
    expect(savedBanner()).toHaveTextContent('Forecast saved at 13:05');
    server.use(reply(routes.forecast, steady(-7)));
    await setOnline(true);
    await pass();
    expect(current()).toHaveTextContent(/7°/);
    expect(savedBanner()).toBeNull();
  });
});

test('warnings are renewed before they are ten minutes old, for as long as the app is open', async () => {
  const fetchedAt = new Date(NOW - 7.5 * MINUTE).toISOString();
  await openApp({ weather: { warnings: { fetchedAt, covered: true, warnings: [] } } });
  expect(requestsTo(routes.warnings)).toHaveLength(0);
  await pass(2.4 * MINUTE);
  expect(requestsTo(routes.warnings)).toHaveLength(1);
  await pass(10 * MINUTE);
  expect(requestsTo(routes.warnings)).toHaveLength(2);
});

describe('settings', () => {
  test('a change of units converts the saved figures at once, offline, and lasts', async () => {
    server.use(unreachable());
    const { user, restart } = await openApp({ weather: { forecast: steady(20) }, link: '/settings' });
    await user.press(await radio('°F'));
    await user.press(await button('Back'));
    expect(current()).toHaveTextContent(/68°.*mph/);
    await restart();
    expect(current()).toHaveTextContent(/68°/);
  });

  test("start from the device's region, clock and first language that we speak", async () => {
    const readLocale = () => ({
      languages: ['nv', 'es-US'],
      region: 'US',
      temperatureUnit: null,
      uses24HourClock: false,
    });
    await openApp({ link: '/settings', services: { readLocale } });
    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
    for (const name of ['°F', /^(mph|mi\/h)/, /^2:30/]) expect(await radio(name)).toBeChecked();
  });
});

test("a phone's bundle holds every language, but runs one only once it is chosen", async () => {
  const { user, followLink } = await openApp({ link: '/chat' });
  await followLink('/language');
  const polish = await radio('Polski');
  expect(mockPolishEvaluated).not.toHaveBeenCalled();
  await user.press(polish);
  expect(mockPolishEvaluated).toHaveBeenCalled();
});

describe('links', () => {
  test('a place link opens its day with no onboarding', async () => {
    await openApp({ place: null, link: `/place/${MADRID.id}?date=2027-01-13` });
    expect(await mainFor('Madrid')).toBeOnTheScreen();
    expect(await screen.findByTestId('hours')).toHaveTextContent(/^Wednesday/);
  });

  test('Back leads to Main, whatever was open when the link came', async () => {
    const { user, followLink } = await openApp({ link: '/credits' });
    await followLink('/settings');
    await screen.findByRole('heading', { name: 'Settings' });
    await user.press(await button('Back'));
    expect(await mainFor('Amsterdam')).toBeOnTheScreen();
  });

  test.each(['/no/such/page', '/place', '/place/%E0%A4'])('%s opens Main', async (path) => {
    const { followLink } = await openApp({ link: '/credits' });
    await followLink(path);
    expect(await mainFor('Amsterdam')).toBeOnTheScreen();
  });

  test('a saved place opens offline, and an unknown one says so', async () => {
    const { followLink } = await openApp({ saved: [OSLO], link: '/place/1' });
    expect(await screen.findByText('No place found')).toBeOnTheScreen();
    server.use(unreachable());
    await followLink(`/place/${OSLO.id}`);
    expect(await mainFor('Oslo')).toBeOnTheScreen();
  });
});

test('a device in format version 1 opens whole, offline', async () => {
  jest.setSystemTime(frozen.deviceTime);
  server.use(unreachable());
  const services = createFakeServices();
  for (const [key, text] of Object.entries(frozen.storage)) await services.storage.setItem(key, text);
  await services.secrets.write(frozen.secureStore);

  const { store } = await start(services);
  await store.dispatch(restoreWeather(OSLO));
  const { weather, session, ...slices } = store.getState();
  expect(session).toMatchObject(JSON.parse(frozen.secureStore));
  for (const [key, text] of Object.entries(frozen.storage)) {
    const opened = weather[key]?.data ?? slices[key.replace('v1/', '')];
    expect({ [key]: opened }).toMatchObject({ [key]: JSON.parse(text) });
  }

  const { followLink } = await mount(services);
  expect(current()).toHaveTextContent(/^61°.*16.kn/);
  expect(screen.getByTestId('warning-banner')).toHaveTextContent(/Heat warning/);
  await followLink('/notifications');
  expect(await screen.findByText('ada@example.com')).toBeOnTheScreen();
});

describe('a faulty device', () => {
  test('damaged state loses only what is damaged', async () => {
    const { services, restart } = await openApp({
      saved: [OSLO, MADRID],
      preferences: { units: 'imperial', clock: 13 },
    });
    const { items } = services.storage;
    items.set('v1/savedPlaces', items.get('v1/savedPlaces').replace('"rank":0', '"rank":"first"'));
    items.set('v1/clock', '{"offsetMs":1e99}');
    items.set('v1/capabilities', '[');
    items.set('v1/weather/52.37,4.89/forecast', '{"hourly":[{"time":');

    const { store } = await restart();
    expect(await screen.findByTestId('current-weather')).toHaveTextContent(/mph/);
    expect(store.getState().savedPlaces).toMatchObject([{ placeId: MADRID.id }]);
  });

  test('a full store gives up saved weather to keep a choice', async () => {
    const { user, services, restart } = await openApp({ link: '/settings' });
    services.storage.capacity = services.storage.used();
    await user.press(await radio('kn'));
    await restart();
    expect(await screen.findByTestId('current-weather')).toHaveTextContent(/16.kn/);
  });

  test.each([-400 * DAY, 3 * DAY])("a clock that is %d ms out gives way to the server's", async (error) => {
    jest.setSystemTime(NOW + error);
    const headers = { date: new Date(NOW).toUTCString() };
    server.use(reply(routes.forecast, () => HttpResponse.json(steady(9), { headers })));
    await openApp({ weather: { forecast: steady(33, NOW - 2 * HOUR) } });
    await pass();
    expect(current()).toHaveTextContent(/^9°/);
    expect(screen.getByTestId('week')).toHaveTextContent(/Today11.*Sun17/);
    expect(savedBanner()).toBeNull();
  });
});

describe('a request', () => {
  test.each([
    [{ kind: 'offline' }, () => HttpResponse.error()],
    [{ kind: 'timeout' }, () => new Promise(() => {})],
    [{ kind: 'unavailable' }, () => refusal(503)],
    [{ kind: 'unavailable' }, () => HttpResponse.html('<p>Sign in to this Wi-Fi</p>')],
    [{ kind: 'unavailable' }, () => ({ status: 'unheard of' })],
    [
      { kind: 'busy', code: 'rate_limited', retryAfterS: 7 },
      () => refusal(429, 'rate_limited', { 'retry-after': '7' }),
    ],
    [{ kind: 'refused', status: 404, code: 'not_found' }, () => refusal(404, 'not_found')],
  ])('fails as %j', async (error, answer) => {
    server.use(reply(routes.health, answer));
    const result = request(SERVER_URL, routes.health, {});
    await pass(1000);
    await pass(MINUTE);
    expect(await result).toEqual({ error });
  });

  test('to an anonymous route carries no token or cookie', async () => {
    await request(SERVER_URL, routes.capabilities, {}, { token: 'secret' });
    expect(requests[0].headers.has('authorization')).toBe(false);
    expect(requests[0].credentials).toBe('omit');
  });
});
