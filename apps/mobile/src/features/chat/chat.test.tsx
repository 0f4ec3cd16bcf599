import { screen, waitFor, within } from '@testing-library/react-native';
import { HOUR, routes } from '@weather/core';
import { sampleForecast } from '@weather/core/dev';
import { act } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NOW, openApp, pass, refusal, reply, requestsTo, server, unreachable } from '../../../test/app';
import { answering, submit } from '../../../test/chat';
import { MADRID } from '../../../test/towns';
import { editPreferences } from '../../state/preferences';
import { ensureReport } from '../../state/weather-cache';
import { Bubble } from './bubble';

jest.mock('./bubble', () => ({ Bubble: jest.fn(jest.requireActual('./bubble').Bubble) }));

beforeEach(() => server.use(answering()));

async function openChat(options?) {
  const app = await openApp({ link: '/chat', weather: { forecast: sampleForecast({ now: NOW }) }, ...options });
  await screen.findByLabelText('Your question');
  return app;
}

async function ask(question) {
  submit(question);
  await waitFor(() => expect(screen.queryByTestId('answering') === null).toBe(true));
  return screen.queryAllByTestId('reply').at(-1);
}

const textOf = (bubble) => bubble.findAllByType('Text')[0];

const lastSent = () => requestsTo(routes.chat).at(-1).json();

test('acceptance 6: asked in Spanish about rain tomorrow, it says in Spanish that rain is likely', async () => {
  await openChat();
  const text = textOf(await ask('¿Va a llover mañana?'));
  expect(text).toHaveTextContent(/Es probable que llueva.*80\s?%/);
  expect(text).toHaveProp('accessibilityLanguage', 'es');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expect.stringContaining('80 por ciento')]]);
});

test('an Arabic exchange runs right to left in an English interface, and keeps -7° in order', async () => {
  await openChat({ weather: { forecast: sampleForecast({ now: NOW, change: () => ({ tempC: -7 }) }) } });
  expect(await ask('كم درجة الحرارة الآن؟')).toHaveTextContent(/\u2066[-−]7°C?\u2069/);
  await ask('And tomorrow?');
  expect(screen.getByText('كم درجة الحرارة الآن؟')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('And tomorrow?')).toHaveStyle({ writingDirection: 'ltr' });
  const directions = screen.getAllByTestId('reply').map((bubble) => textOf(bubble).props.dir);
  expect(directions).toEqual(['rtl', 'ltr']);
});

test('typing redraws no message, and a new reply redraws no earlier one', async () => {
  const { user } = await openChat();
  await ask('Will it rain tomorrow?');
  expect(Bubble).toHaveBeenCalled();
  Bubble.mockClear();
  await user.type(screen.getByLabelText('Your question'), 'wind');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('wind');
  expect(Bubble).not.toHaveBeenCalled();
  await ask('wind');
  const questions = Bubble.mock.calls.flatMap(([{ kind, children }]) =>
    kind === 'question' ? children.props.children : [],
  );
  expect(new Set(questions)).toEqual(new Set(['wind']));
});

test('sends at most 500 characters and 20 messages, under a chat id that outlives a restart', async () => {
  const { restart } = await openChat();
  for (let hour = 1; hour <= 11; hour++) await ask(`hello ${hour}`);
  await ask('rain '.repeat(200));
  const { text, history } = await lastSent();
  expect([text.length, history.length, history[0].text]).toEqual([500, 20, 'hello 2']);

  await (await restart()).followLink('/chat');
  await ask('hello');
  expect((await lastSent()).history).toEqual([]);
  const ids = new Set(requestsTo(routes.chat).map(({ headers }) => headers.get('x-chat-id')));
  expect([...ids]).toEqual([expect.stringMatching(/^[0-9a-f-]{36}$/)]);
});

test('after 20 seconds an error bubble offers to try again', async () => {
  const { user } = await openChat();
  server.use(reply(routes.chat, () => new Promise(() => {})));
  submit('Will it rain tomorrow?');
  await pass(19_000);
  expect(screen.getByTestId('answering')).toBeOnTheScreen();
  await pass(1000);
  const error = within(await screen.findByTestId('error'));
  expect(error.getByText('The service took too long to answer.')).toBeOnTheScreen();

  server.use(answering());
  await user.press(error.getByRole('button', { name: 'Try again' }));
  await screen.findByText(/Rain is likely/);
  expect(screen.getAllByTestId('question')).toHaveLength(1);
});

test('a rate limit says to try shortly', async () => {
  await openChat();
  server.use(reply(routes.chat, () => refusal(429, 'rate_limited')));
  await ask('Rain?');
  expect(screen.getByTestId('error')).toHaveTextContent(/Busy, try shortly/);
});

test('the conversation and the draft survive leaving, but not a long break or another place', async () => {
  const { user, store, followLink, comeBack } = await openChat({ saved: [MADRID] });
  await ask('Rain?');
  await user.type(screen.getByLabelText('Your question'), 'And');
  await followLink('/');
  await user.press(screen.getByLabelText('Ask about the weather'));
  expect(screen.getByTestId('question')).toHaveTextContent('Rain?');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('And');

  await comeBack(3 * HOUR);
  expect(screen.queryByTestId('question')).toBeNull();
  await ask('Rain?');
  await act(async () => store.dispatch(editPreferences({ activePlaceId: MADRID.id })));
  expect(screen.queryByTestId('question')).toBeNull();
});

test('offline, it answers for a saved place from its saved forecast, in the language of the conversation', async () => {
  const { store } = await openChat({ saved: [MADRID] });
  server.use(reply(routes.forecast, sampleForecast({ now: NOW, place: MADRID, change: () => ({ tempC: 33 }) })));
  await act(() => store.dispatch(ensureReport('forecast', MADRID)));
  await ask('¿Qué temperatura hará mañana?');
  server.use(unreachable());
  expect(await ask('¿Y en Madrid?')).toHaveTextContent(/(?=.*Madrid)(?=.*33°).*conexión/);
});

test('offline with no saved forecast, it says that there is no connection', async () => {
  server.use(unreachable());
  await openChat({ weather: {} });
  await ask('Rain?');
  expect(screen.getByTestId('error')).toHaveTextContent(/No connection/);
});

test('offline, an old report with no warnings does not pass for an all-clear', async () => {
  server.use(unreachable());
  const warnings = { fetchedAt: new Date(NOW - 20 * HOUR).toISOString(), covered: true, warnings: [] };
  await openChat({ weather: { forecast: sampleForecast({ now: NOW }), warnings } });
  expect(await ask('Any warnings?')).toHaveTextContent(/can’t check the official warnings/);
});
