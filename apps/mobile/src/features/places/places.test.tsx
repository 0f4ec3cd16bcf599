import { screen, within } from '@testing-library/react-native';
import { routes } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import fc from 'fast-check';
import { NOW, openApp, pass, reply, requests, requestsTo, server, unreachable } from '../../../test/app';
import { createFakeLocator } from '../../../test/fake-device';
import { createFakeServices } from '../../../test/services';
import { MADRID, OSLO, PARIS } from '../../../test/towns';
import { townsChanged } from '../../state/places';
import { editSavedPlace } from '../../state/saved-places';
import { openStore } from '../../state/store';
import { moveTown, selectSavedTowns } from './saved-towns';

const HERE = { ...AMSTERDAM, source: 'gps' };
const never = () => new Promise(() => {});
const button = (name) => screen.findByRole('button', { name });
const mainFor = (name) => button(new RegExp(`${name}.*Change place`));
const searchField = () => screen.findByPlaceholderText('Search for a place');

async function install(locator = createFakeLocator()) {
  const app = await openApp({ place: null, services: { locator } });
  await app.user.press(await button('Use my location'));
  return app;
}

describe('onboarding', () => {
  test('acceptance 1: a fresh install with precise location shows now, seven days, Beaufort and humidity', async () => {
    await install();
    expect(await mainFor('Amsterdam')).toBeOnTheScreen();
    expect(within(await screen.findByTestId('week')).getAllByTestId(/^symbol-/, { hidden: true })).toHaveLength(7);
    expect(screen.getByTestId('current-weather')).toHaveTextContent(/5.*Bft.*Humidity\d+%/);
    expect(screen.queryByText(/approximate/)).toBeNull();
  });

  test('acceptance 2: with location denied, search appears and the chosen city loads', async () => {
    const { user } = await install(createFakeLocator({ answer: 'denied' }));
    expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
    await user.type(await searchField(), 'mad');
    await user.press(await button(/Madrid/));
    expect(await mainFor('Madrid')).toBeOnTheScreen();
    expect(await screen.findByTestId('week')).toBeOnTheScreen();
  });

  test('sends a rounded position, and asks for the forecast without waiting for the name', async () => {
    server.use(reply(routes.nearestPlace, never));
    await install(createFakeLocator({ at: { lat: 52.370216, lon: 4.895168 } }));
    await pass();
    expect(requestsTo(routes.forecast).map(({ url }) => new URL(url).search)).toEqual(['?lat=52.37&lon=4.9']);
    expect(requests.filter(({ url }) => /\.\d{3}/.test(url))).toEqual([]);
  });

  test('notes an approximate location until the note is dismissed', async () => {
    const { user, restart } = await install(createFakeLocator({ isApproximate: true }));
    expect(await screen.findByText(/forecast and webcam may be less exact/)).toBeOnTheScreen();
    await user.press(await button('Close'));
    await restart();
    await mainFor('Amsterdam');
    expect(screen.queryByText(/less exact/)).toBeNull();
  });

  test('asks once for a fix that never comes, then uses the last known one', async () => {
    const locator = {
      ...createFakeLocator(),
      current: jest.fn(never),
      lastKnown: async () => ({ ...OSLO, isApproximate: false }),
    };
    const { user } = await install(locator);
    await user.press(await button('Finding your location…'));
    await pass(10_000);
    expect(await mainFor('Oslo')).toBeOnTheScreen();
    expect(locator.current).toHaveBeenCalledTimes(1);
  });

  test('offers search when no position can be had', async () => {
    await install({ ...createFakeLocator(), current: never, lastKnown: never });
    await pass(12_000);
    expect(await screen.findByText(/location could not be found/)).toBeOnTheScreen();
    expect(await searchField()).toBeOnTheScreen();
  });
});

describe('my location', () => {
  test('takes a new fix at each opening, behind the saved forecast', async () => {
    const locator = createFakeLocator({ permission: 'granted', at: PARIS });
    locator.current.mockImplementationOnce(never);
    const weather = { forecast: sampleForecast({ now: NOW }) };
    const { comeBack, services } = await openApp({ place: HERE, weather, services: { locator } });
    expect(screen.getByTestId('week')).toBeOnTheScreen();
    await pass(10_000);
    expect(await screen.findByText(/location could not be found/)).toBeOnTheScreen();

    await comeBack();
    expect(await mainFor('Paris')).toBeOnTheScreen();
    expect(locator.requestPermission).not.toHaveBeenCalled();
    expect(JSON.stringify([...services.storage.items])).not.toContain('52.37');
  });

  test('does not replace a town that was chosen while the fix was on its way', async () => {
    const current = () => new Promise((resolve) => setTimeout(resolve, 9000, { ...OSLO, isApproximate: false }));
    const { user } = await openApp({
      saved: [MADRID],
      link: '/search',
      services: { locator: { ...createFakeLocator(), current } },
    });
    await user.press(await button('Use my location'));
    await user.press(await button(/^Madrid/));
    await pass(10_000);
    expect(await mainFor('Madrid')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('says when nothing matches, and recovers from a failure', async () => {
    const { user } = await openApp({ link: '/search' });
    server.use(unreachable());
    await user.type(await searchField(), 'zz');
    expect(await screen.findByText('Could not search')).toBeOnTheScreen();
    server.resetHandlers();
    await user.press(await button('Try again'));
    expect(await screen.findByText('No place found')).toBeOnTheScreen();
  });

  test('takes Enter to mean the best match for all that was typed', async () => {
    const { user } = await openApp({ link: '/search' });
    await user.type(await searchField(), ' osl ', { submitEditing: true });
    expect(await mainFor('Oslo')).toBeOnTheScreen();
  });
});

describe('saved places', () => {
  test('are shared as a link to the town', async () => {
    const { user, services } = await openApp({ saved: [OSLO], link: '/search' });
    await user.press(await button('Share Oslo'));
    expect(services.share).toHaveBeenCalledWith({ title: 'Oslo · Weather', url: 'https://weather.test/place/3143244' });
  });

  test('refuse a twenty-first with a reason', async () => {
    const saved = Array.from({ length: 20 }, (_, index) => ({ ...OSLO, id: String(index + 1) }));
    const { user, store } = await openApp({ saved, link: '/search' });
    await user.press(await screen.findByLabelText('Save Amsterdam'));
    expect(await screen.findByText(/list is full/)).toBeOnTheScreen();
    expect(store.getState().savedPlaces).toHaveLength(20);
  });

  test('keep the order that any run of moves gives them', async () => {
    const towns = [AMSTERDAM, MADRID, OSLO, PARIS];
    const moves = fc.array(fc.tuple(fc.constantFrom(...towns), fc.constantFrom(-1, 1)), { size: 'medium' });
    const agreesWithList = fc.asyncProperty(moves, async (run) => {
      const store = await openStore(createFakeServices());
      store.dispatch(townsChanged(towns.map((place) => ({ place, lang: 'en' }))));
      for (const [rank, { id }] of towns.entries())
        store.dispatch(editSavedPlace({ placeId: id, rank, removed: false }));
      const list = [...towns];
      for (const [town, step] of run) {
        store.dispatch(moveTown(town, step));
        const from = list.indexOf(town);
        list.splice(Math.max(0, from + step), 0, ...list.splice(from, 1));
      }
      expect(selectSavedTowns(store.getState())).toEqual(list);
    });
    await fc.assert(agreesWithList, { seed: 1, numRuns: 20 });
  });

  test('are renamed with the language', async () => {
    server.use(reply(routes.placeById, ({ query }) => ({ ...PARIS, name: query.lang === 'es' ? 'París' : 'Paris' })));
    const { user } = await openApp({ place: PARIS, link: '/language' });
    await user.press(await screen.findByRole('radio', { name: 'Español' }));
    await user.press(await button('Atrás'));
    expect(await button(/^París/)).toBeOnTheScreen();
  });
});
