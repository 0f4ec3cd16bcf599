import { ChatRequestSchema } from '@weather/core';
import { AMSTERDAM, sampleForecast } from '@weather/core/dev';
import fc from 'fast-check';
import { signedIds } from '../../src/features/summaries/email/signed-ids';
import { addPasskey, createAuthenticator } from '../authenticator';
import { codeIn, newAddress } from '../sign-in';
import { scheduleEdit, summariesOn } from '../summaries';
import { pathFor } from '../weather/towns';
import { speechLikeWav } from '../whisper';
import { validFor } from './from-schema';

const QUESTIONS = [
  'What is the weather now?',
  'Will it rain tomorrow?',
  'Which day is the warmest this week?',
  'When is sunset?',
  'Is it windier tonight than in Oslo?',
  'Any warnings?',
  '明天下午几度',
  '¿Necesito paraguas el sábado?',
];

const damaged = (bytes) =>
  fc
    .tuple(fc.nat(60), fc.nat(20), fc.uint8Array())
    .map(([start, length, noise]) => Buffer.concat([bytes.subarray(0, start), noise, bytes.subarray(start + length)]));

function chat(app) {
  const week = sampleForecast({ now: app.clock.now(), place: AMSTERDAM });
  const forecast = fc.oneof(fc.constant(week), validFor(ChatRequestSchema.entries.forecast));
  return { body: fc.record({ text: fc.constantFrom(...QUESTIONS), place: fc.constant(AMSTERDAM), forecast }) };
}

async function webcam(app) {
  const { id } = (await app.request('GET', pathFor('webcams/nearest', AMSTERDAM))).json();
  const { frames } = (await app.request('GET', `/webcams/timelapse?${new URLSearchParams({ id })}`)).json();
  return { query: fc.constant({ id, time: frames[0].capturedAt }) };
}

const unsubscribe = (app, { userId }) => ({
  params: fc.constant({ token: signedIds(app.settings.APP_SECRET, 'unsubscribe').sign(userId) }),
});

const schedule = (app) => ({ body: fc.constant(scheduleEdit(app.clock.now())) });

/** For the routes whose deeper code runs only once their input makes sense. Each takes the app and an account. */
export const EXAMPLES = {
  chat,
  webcamImage: webcam,
  webcamTimelapse: webcam,
  webcamFrame: webcam,
  saveSchedule: schedule,
  previewSummary: schedule,
  unsubscribe,
  unsubscribePage: unsubscribe,
  startEmailSignIn: () => ({ body: fc.record({ email: fc.emailAddress() }) }),
  transcribe: () => ({ bytes: damaged(speechLikeWav(1)) }),

  async sendSummaryNow(app, account) {
    await summariesOn(app).save(account, { channels: ['email'] });
  },
  async verifyEmailSignIn(app) {
    const started = await app.request('POST', '/auth/email/start', { body: { email: newAddress() } });
    return { body: fc.constant({ ...started.json(), code: codeIn(app.adapters.mailer.sent.at(-1)) }) };
  },
  async addPasskey(app, { token }) {
    const options = await app.request('POST', '/account/passkeys/start', { token });
    return { body: fc.constant({ credential: createAuthenticator().create(options.json()) }) };
  },
  async verifyPasskeySignIn(app, { token }) {
    const authenticator = createAuthenticator();
    await addPasskey(app, token, authenticator);
    const options = await app.request('POST', '/auth/passkey/start');
    return { body: fc.constant({ credential: authenticator.get(options.json()) }) };
  },
};
