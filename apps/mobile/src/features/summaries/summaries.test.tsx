import { act, fireEvent, screen } from '@testing-library/react-native';
import { routes, winningEdit } from '@weather/core';
import { AMSTERDAM } from '@weather/core/dev';
import { FAKE_ACCOUNT } from '../../../dev/fake-auth';
import { createFakePush } from '../../../dev/fake-push';
import { NOW, openApp, pass, refusal, reply, requests, requestsTo, server, unreachable } from '../../../test/app';
import { signedInSecrets } from '../../../test/fake-secrets';
import { MADRID, OSLO } from '../../../test/towns';
import { hereChanged } from '../../state/places';
import { editPreferences } from '../../state/preferences';
import { signedIn } from '../../state/session';

const noContent = () => new Response(null, { status: 204 });

const standing = (changes?) => ({
  id: '1',
  deviceId: 'another',
  kind: 'today',
  enabled: true,
  localTime: '07:00',
  channels: ['push'],
  placeId: AMSTERDAM.id,
  timezone: AMSTERDAM.timezone,
  lang: 'en',
  units: 'metric',
  updatedAt: new Date(NOW).toISOString(),
  ...changes,
});

/** A server that keeps schedules and push tokens. */
function serve(...schedules) {
  const held = { pushTokens: [], ...Object.fromEntries(schedules.map((schedule) => [schedule.kind, schedule])) };
  server.use(
    reply(routes.createGuestDevice, { token: 'guest-token' }),
    reply(routes.schedules, () => [held.today, held.tomorrow].filter(Boolean)),
    reply(routes.saveSchedule, async ({ request, params: { kind } }) => {
      const winner = winningEdit(held[kind], await request.json(), Date.now());
      if (winner) held[kind] = standing({ ...winner, kind });
      return held[kind];
    }),
    reply(routes.savePushToken, async ({ request }) => {
      held.pushTokens.push((await request.json()).token);
      return noContent();
    }),
    reply(routes.previewSummary, {
      nextAt: '2027-01-12T07:00:00+01:00',
      notification: { title: 'Tuesday in Amsterdam', body: 'Take an umbrella.' },
    }),
  );
  return held;
}

const settle = () => pass(1000);
const press = async ({ user }, role, name) => {
  await user.press(await screen.findByRole(role, { name }));
  await settle();
};

async function open(link, services?) {
  // Main lies under every screen, and is far quicker to draw with no forecast.
  server.use(reply(routes.forecast, () => refusal(503)));
  const app = await openApp({ link, services });
  await settle();
  return app;
}

async function turnOnToday(services?) {
  const app = await open('/notifications', services);
  await press(app, 'switch', 'Today summary');
  await press(app, 'button', 'Save');
  return app;
}

describe('a guest', () => {
  test('acceptance 9: finds email disabled, with a hint to sign in, and is unknown to the server', async () => {
    await open('/notifications');
    expect(await screen.findByRole('radio', { name: 'Email' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Both' })).toBeDisabled();
    expect(screen.getByText('Sign in to use email')).toBeOnTheScreen();
    expect(requests.filter(({ url, headers }) => url.includes('/auth/') || headers.has('authorization'))).toEqual([]);
  });

  test('sets a time, days, a place and a language, and sees what comes next', async () => {
    const held = serve();
    const app = await open('/settings');
    await press(app, 'button', /Notifications/);
    await press(app, 'switch', 'Today summary');
    expect(screen.getByText('Take an umbrella.')).toBeOnTheScreen();
    expect(screen.getByText('Next: Tuesday, 07:00 (Europe/Amsterdam)')).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Today summary · Time'), 'valueChange', {}, new Date(2025, 0, 15, 6, 45));
    await press(app, 'checkbox', 'Sunday');
    await press(app, 'button', /Summary language/);
    await press(app, 'radio', 'Español');
    await press(app, 'button', /Place/);
    await app.user.type(screen.getByPlaceholderText(/search/i), 'Osl');
    await press(app, 'button', /Oslo/);
    await press(app, 'button', 'Save');

    expect(held).toEqual({
      today: expect.objectContaining({
        localTime: '06:45',
        weekdays: [0, 1, 2, 3, 4, 5],
        lang: 'es',
        placeId: OSLO.id,
      }),
      pushTokens: [app.services.push.token],
    });
    expect(screen.getByText('This device gets the push')).toBeOnTheScreen();
    await press(app, 'button', 'Back');
    expect(screen.getByRole('button', { name: /Notifications/ })).toHaveTextContent(/06:45/);
  });

  test('who denies push is warned and left off, though the phone has a token', async () => {
    const held = serve();
    await turnOnToday({ push: createFakePush('ios', 'denied') });
    expect(screen.getByText(/The summary stays off/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Today summary' })).not.toBeChecked();
    expect(held).toEqual({ pushTokens: [] });
  });

  test('whose phone gets no token is told why, and offered email', async () => {
    serve();
    server.use(
      reply(routes.capabilities, {
        email: true,
        transcription: true,
        webcams: true,
        push: ['android'],
        webPushKey: null,
      }),
    );
    await turnOnToday({ push: { ...createFakePush('android'), target: () => new Promise(() => {}) } });
    await pass(10_000);
    expect(screen.getByText(/Google Play services/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use email' })).toBeOnTheScreen();
  });

  test('sees a refused save on the screen itself, and is asked before losing an edit', async () => {
    serve();
    server.use(reply(routes.saveSchedule, () => refusal(400, 'invalid_request')));
    const app = await turnOnToday();
    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
    await press(app, 'button', 'Back');
    expect(screen.getByText('Your changes are not saved.')).toBeOnTheScreen();
    await press(app, 'button', 'Discard');
    expect(screen.queryByText('Today summary')).toBeNull();
  });

  test('saves offline, and the server hears of it after a restart', async () => {
    server.use(unreachable());
    const app = await turnOnToday();
    server.resetHandlers();
    const held = serve();
    await app.restart();
    await settle();
    expect(held).toMatchObject({ today: { enabled: true }, pushTokens: [app.services.push.token] });
  });

  test('has new units and a changed token passed on', async () => {
    const held = serve();
    const { store, services } = await turnOnToday();
    await act(async () => store.dispatch(editPreferences({ units: 'imperial' })));
    await act(async () => services.push.changeToken('changed'));
    await settle();
    expect(held.today).toMatchObject({ units: 'imperial', windUnit: 'mph' });
    expect(held.pushTokens).toEqual([expect.any(String), 'changed']);
  });

  test.each([
    ['none takes', [], { today: { localTime: '07:00' } }],
    ['one drops', [standing({ kind: 'tomorrow', localTime: '21:00' })], { tomorrow: { localTime: '21:00' } }],
  ])("signs in, and an account with %s the guest's schedule", async (_case, ofAccount, expected) => {
    serve();
    const { store, services } = await turnOnToday();
    const held = serve(...ofAccount);
    await act(async () =>
      store.dispatch(signedIn({ account: FAKE_ACCOUNT, token: 'account-token', at: NOW, wasGuest: true })),
    );
    await settle();
    expect(held).toMatchObject(expected);
    expect(store.getState().schedules.map(({ kind }) => kind)).toEqual(Object.keys(expected));
    expect(held.pushTokens).toEqual([services.push.token]);
  });
});

describe('an account', () => {
  const signedInDevice = (account?) => ({ secrets: signedInSecrets(account), push: createFakePush('ios') });

  test('acceptance 11: shows a time that was changed on another device, after a refresh', async () => {
    const held = serve(standing({ kind: 'tomorrow', localTime: '20:00' }));
    const app = await open('/settings', signedInDevice());
    expect(await screen.findByText('20:00')).toBeOnTheScreen();
    held.tomorrow = standing({ kind: 'tomorrow', localTime: '20:30' });
    await app.comeBack();
    expect(await screen.findByText('20:30')).toBeOnTheScreen();
  });

  test('asks a second device for permission', async () => {
    const held = serve(standing());
    const app = await open(undefined, { secrets: signedInSecrets() });
    expect(held.pushTokens).toEqual([]);
    await press(app, 'button', 'Allow notifications');
    expect(held.pushTokens).toEqual([app.services.push.token]);
  });

  test('does not bring back an unsubscribed email with a change of units', async () => {
    const held = serve(standing({ channels: ['push', 'email'] }));
    const { store } = await open(undefined, signedInDevice());
    held.today = standing();
    await act(async () => store.dispatch(editPreferences({ units: 'imperial' })));
    await settle();
    expect(held.today).toMatchObject({ units: 'imperial', channels: ['push'] });
  });

  test('has a bounced address flagged, with a way to turn it on again', async () => {
    serve(standing());
    const hasResumed = () => requestsTo(routes.resumeEmail).length > 0;
    server.use(
      reply(routes.resumeEmail, noContent),
      reply(routes.account, () => ({ ...FAKE_ACCOUNT, emailBounced: !hasResumed() })),
    );
    const app = await open('/notifications', signedInDevice());
    expect(screen.getByRole('radio', { name: 'Email' })).toBeDisabled();
    await press(app, 'button', 'Turn it on again');
    expect(screen.getByRole('radio', { name: 'Email' })).toBeEnabled();
  });

  test.each([
    ['Move', { placeId: MADRID.id, enabled: true }],
    ['Pause', { placeId: AMSTERDAM.id, enabled: false }],
    ['Keep', { placeId: AMSTERDAM.id, enabled: true }],
  ])('asks a traveller once, who answers %s', async (answer, expected) => {
    const held = serve(standing());
    const app = await open(undefined, signedInDevice());
    await act(async () => app.store.dispatch(hereChanged({ place: MADRID, lang: 'en', isApproximate: false })));
    expect(screen.getByText('Your daily summary is for Amsterdam. Move it to Madrid?')).toBeOnTheScreen();
    await press(app, 'button', answer);
    expect(held.today).toMatchObject(expected);
    expect(screen.queryByText('Travelling?')).toBeNull();
  });
});

test.each([
  ['its place and day', { placeId: MADRID.id, kind: 'tomorrow', date: '2027-01-12', from: '1' }, /Madrid/, /Tuesday/],
  ['plain Main when its data is lost', undefined, /Oslo/, /Today|Monday/],
])('a tap that starts the app opens %s', async (_case, data, place, day) => {
  const push = createFakePush('ios');
  push.tap(data);
  await openApp({ place: OSLO, services: { push } });
  await settle();
  expect(screen.getByRole('button', { name: place })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: day, selected: true })).toBeOnTheScreen();
});
