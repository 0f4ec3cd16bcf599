import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR, MINUTE, routes, toLocalTime } from '@weather/core';
import { Linking } from 'react-native';
import { NOW, openApp, pass, refusal, reply, SERVER_URL, server } from '../../../test/app';
import { refreshRequested } from '../../state/events';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const ago = (ms) => toLocalTime(NOW - ms, 60);
const HARBOUR = {
  id: 'harbour',
  title: 'Harbour',
  lat: 52.4,
  lon: 4.9,
  distanceKm: 3.2,
  credit: 'Port authority',
  status: 'live',
  capturedAt: ago(5 * MINUTE),
  imageUrl: 'http://localhost:3000/webcams/image?id=harbour',
  timelapseUrl: 'http://localhost:3000/webcams/timelapse?id=harbour',
};

const offer = (changes) => server.use(reply(routes.nearestWebcam, { ...HARBOUR, ...changes }));
const waiting = () => screen.findAllByTestId('webcam-layer');
const shownAddress = () => screen.getByTestId('webcam-picture').props.source.uri;
const button = (name) => screen.getByRole('button', { name });

async function openWith(changes?) {
  offer(changes);
  const app = await openApp();
  fireEvent((await waiting())[0], 'load');
  return app;
}

test.each([
  ['5 minutes', 'Live', ago(5 * MINUTE)],
  ['3 hours', 'Stale – 11:05', ago(3 * HOUR)],
  ['15 hours', 'Stale – 10 January, 23:05', ago(15 * HOUR)],
  ['an unknown time', 'Time unknown', null],
])('acceptance 4: a picture from %s ago reads "%s"', async (_age, label, capturedAt) => {
  await openWith({ capturedAt });
  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByText(/3.km away · .Port authority/)).toBeOnTheScreen();
});

test('the label ages while the screen is open', async () => {
  await openWith({ capturedAt: ago(14 * MINUTE) });
  expect(screen.getByText('Live')).toBeOnTheScreen();
  await pass(MINUTE + 15_000);
  expect(screen.getByText('Updated 15 min ago')).toBeOnTheScreen();
});

test('a new picture at the same address is loaded anew, and is "Live" only once it shows', async () => {
  const { store } = await openWith({ capturedAt: ago(20 * MINUTE) });
  const before = shownAddress();
  expect(before).toContain(`${SERVER_URL}/webcams/image`);

  offer({ capturedAt: ago(10 * MINUTE) });
  await act(async () => store.dispatch(refreshRequested()));
  const [next] = await waiting();
  expect(shownAddress()).toBe(before);
  expect(screen.queryByText('Live')).toBeNull();

  fireEvent(next, 'load');
  expect(shownAddress()).not.toBe(before);
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a failed request or picture can be tried again, and only a real absence reads "No webcam nearby"', async () => {
  server.use(reply(routes.nearestWebcam, () => refusal(503)));
  const { user } = await openApp();
  await screen.findByText('The webcam could not be loaded');

  offer({ timelapseUrl: undefined });
  await user.press(button('Try again'));
  const [picture] = await waiting();
  expect(button('Timelapse')).toBeDisabled();
  fireEvent(picture, 'error');

  server.use(reply(routes.nearestWebcam, null));
  await user.press(button('Try again'));
  expect(await screen.findByText('No webcam nearby')).toBeOnTheScreen();
});

test('the timelapse waits for a frame that is loading, and passes over one that fails', async () => {
  const frames = [3, 2, 1].map((hours, index) => ({
    imageUrl: `${SERVER_URL}/${index}`,
    capturedAt: ago(hours * HOUR),
  }));
  server.use(reply(routes.webcamTimelapse, { frames }));
  const { user } = await openWith();
  await user.press(button('Timelapse'));
  const [first, second, third] = await waiting();

  fireEvent(first, 'load');
  fireEvent(third, 'load');
  await pass(2000);
  expect(screen.getByTestId('frame-time')).toHaveTextContent('11:05');

  fireEvent(second, 'error');
  await pass();
  expect(screen.getByTestId('frame-time')).toHaveTextContent('13:05');
  await pass(1000);
  expect(button('Play')).toBeOnTheScreen();
});

test("Windy's picture links to its page, and its player opens inside the app on a tap", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const player = { uri: 'https://webcams.windy.com/player/1/day' };
  const windy = { pageUrl: 'https://windy.com/webcams/1', width: 400 };
  const { user } = await openWith({ windy, imageUrl: 'https://images.windy.com/1.jpg', timelapseUrl: player.uri });
  expect(shownAddress()).toContain('https://images.windy.com/1.jpg');

  await user.press(screen.getByRole('link', { name: 'Webcam picture: Harbour' }));
  await user.press(button('Timelapse'));
  await screen.findByRole('heading', { name: 'Timelapse' });
  const { source, onShouldStartLoadWithRequest } = screen.getByLabelText('Webcam picture: Harbour').props;
  expect(source).toEqual(player);
  expect(onShouldStartLoadWithRequest({ url: 'https://shop.example/', isTopFrame: true })).toBe(false);
  expect(open.mock.calls).toEqual([[windy.pageUrl]]);
});
