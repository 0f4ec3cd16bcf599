import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { routes } from '@weather/core';
import { sampleForecast } from '@weather/core/dev';
import { AccessibilityInfo, Linking } from 'react-native';
import { NOW, openApp, pass, refusal, reply, requestsTo, server } from '../../../../test/app';
import { answering, submit } from '../../../../test/chat';
import { phone, resetPhone } from '../../../../test/fake-audio';
import { bestVoice } from '../../../services/voice/best-voice';
import { findRecogniser } from '../../../services/voice/device-recogniser';
import { deviceRecorder } from '../../../services/voice/device-recorder';
import { deviceSpeaker } from '../../../services/voice/device-speaker';
import { hasFallenSilent, isSilent } from './loudness';

jest.mock('expo-audio', () => require('../../../../test/fake-audio').expoAudio);
jest.mock('expo-file-system', () => require('../../../../test/fake-audio').expoFileSystem);
jest.mock('expo-speech', () => require('../../../../test/fake-audio').expoSpeech);
jest.mock('expo-speech-recognition', () => require('../../../../test/fake-audio').expoSpeechRecognition);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

const services = { loadRecorder: async () => deviceRecorder, loadSpeaker: async () => deviceSpeaker, findRecogniser };
const transcribing = () => reply(routes.transcribe, { text: 'Will it rain tomorrow?', lang: 'en' });
const announced = AccessibilityInfo.announceForAccessibility;

beforeEach(() => {
  resetPhone();
  announced.mockClear();
  server.use(answering(), transcribing());
});

async function openChat(options?) {
  const app = await openApp({
    link: '/chat',
    services,
    weather: { forecast: sampleForecast({ now: NOW }) },
    ...options,
  });
  await screen.findByLabelText('Your question');
  return app;
}

const touch = (event, pageX = 300) =>
  fireEvent(screen.getByLabelText('Ask by voice'), event, { nativeEvent: { pageX, pageY: 700 } });

async function hold(ms = 1000) {
  touch('pressIn');
  await pass(ms);
}

async function letGo() {
  touch('pressOut');
  await pass(200);
}

const askAloud = () => hold().then(letGo);

async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await pass(500);
}

const expectMicrophoneClosed = () =>
  expect(phone).toMatchObject({ isRecording: false, mode: { allowsRecording: false }, files: new Set() });

describe('the speaker', () => {
  test("acceptance 7: reads a reply in the reply's language, with sign and unit as words, in silent mode too", async () => {
    await openChat({ weather: { forecast: sampleForecast({ now: NOW, change: () => ({ tempC: -4.5 }) }) } });
    submit('¿Qué temperatura hace ahora?');
    await press('Read aloud');
    expect(phone.spoken).toMatchObject([{ voice: 'voice.es-US', playsInSilentMode: true }]);
    expect(phone.spoken[0].text).toMatch(/\b[45] grados bajo cero/);
    expect(phone.spoken[0].text).not.toMatch(/[-−°]|\d[.,]\d/);
    expect(screen.getByText(/Check the volume and silent mode/, { includeHiddenElements: true })).toBeOnTheScreen();
    await press('Stop reading');
    expect(phone.utterance).toBeUndefined();
  });

  test('asks again when the first list of voices is empty, and says when a language has none', async () => {
    phone.voiceLists.unshift([]);
    await openChat();
    submit('¿Lloverá mañana?');
    await press('Read aloud');
    submit('明天会下雨吗？');
    await press('Read aloud');
    expect(phone.spoken).toMatchObject([{ voice: 'voice.es-US' }]);
    expect(phone.utterance).toBeUndefined();
    expect(screen.getByText(/the reply is text only/)).toBeOnTheScreen();
  });

  test('stops for the microphone, and on leaving the screen', async () => {
    await openChat();
    submit('Rain?');
    await press('Read aloud');
    await hold();
    expect(phone.utterance).toBeUndefined();
    await letGo();
    await waitFor(() => expect(phone.utterance).toBeDefined());
    await press('Back');
    expect(phone.utterance).toBeUndefined();
  });

  test.each([
    ['the region', ['en-US a', 'en_GB b'], ['en-GB', 'en-US']],
    ['a real voice to a joke', ['en-GB com.apple.speech.synthesis.voice.Bells', 'en-US b'], ['en-GB']],
    ['one that needs no network', ['es-ES es-es-x-eea-network', 'es-US es-us-x-sfb-local'], ['es-ES']],
    ['Mandarin to Cantonese', ['yue-HK a', 'cmn-CN b'], ['zh-CN']],
    ['a premium one', ['ar-001 com.apple.voice.compact.Maged', 'ar-001 com.apple.voice.premium.Maged'], ['ar-SA']],
  ])('among voices it prefers %s', (_, installed, locales) => {
    const voices = installed.map((each) => each.split(' ')).map(([language, identifier]) => ({ language, identifier }));
    expect(bestVoice(voices, locales)).toBe(voices[1]);
  });
});

describe('the microphone', () => {
  test('a spoken question is answered aloud through the loudspeaker, and not by the screen reader as well', async () => {
    await openChat();
    await hold(2100);
    expect(screen.getByText('0:28')).toBeOnTheScreen();
    await letGo();
    await waitFor(() => expect(phone.spoken).toMatchObject([{ voice: 'voice.en-GB', allowsRecording: false }]));
    expect(screen.getByTestId('question')).toHaveTextContent('Will it rain tomorrow?');
    expect(announced).not.toHaveBeenCalled();
    expectMicrophoneClosed();
  });

  test('with spoken replies turned off, only the screen reader voices the reply', async () => {
    const { user, followLink } = await openApp({ link: '/settings', services });
    await user.press(await screen.findByRole('switch', { name: 'Spoken replies' }));
    await followLink('/chat');
    await screen.findByLabelText('Your question');
    await askAloud();
    await waitFor(() => expect(announced).toHaveBeenCalledTimes(1));
    expect(phone.spoken).toEqual([]);
  });

  test('a reply that arrives during a recording is voiced after it', async () => {
    await openChat();
    submit('Rain?');
    await hold();
    await screen.findByTestId('reply');
    expect(announced).not.toHaveBeenCalled();
    touch('pressMove', 100);
    await letGo();
    expect(announced).toHaveBeenCalledTimes(1);
  });

  test('sliding away, silence, a fault and leaving all send nothing, and end recording mode', async () => {
    const { comeBack } = await openChat();
    await hold();
    expect(phone.isRecording).toBe(true);
    touch('pressMove', 100);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();
    await letGo();
    expectMicrophoneClosed();

    await hold();
    await comeBack();
    await letGo();
    expectMicrophoneClosed();

    phone.level = -65;
    await askAloud();
    expect(screen.getByText(/didn’t hear any words/)).toBeOnTheScreen();
    expectMicrophoneClosed();

    phone.isBroken = true;
    await askAloud();
    expect(screen.getByText(/microphone could not be used/)).toBeOnTheScreen();
    expectMicrophoneClosed();

    resetPhone();
    await hold();
    await press('Back');
    expectMicrophoneClosed();
    expect(requestsTo(routes.transcribe)).toEqual([]);
  });

  test('stops by itself at 30 seconds', async () => {
    await openChat();
    await hold(29_000);
    expect(phone.isRecording).toBe(true);
    await pass(1000);
    expectMicrophoneClosed();
    await screen.findByTestId('reply');
  });

  test("a tap listens until a pause, and a screen reader's press until the next", async () => {
    await openChat();
    await hold(100).then(letGo);
    await pass(1000);
    expect(phone.isRecording).toBe(true);
    phone.level = -55;
    await pass(1700);
    expectMicrophoneClosed();
    await screen.findByTestId('reply');

    phone.level = -15;
    await press('Ask by voice');
    expect(phone.isRecording).toBe(true);
    await press('Ask by voice');
    await waitFor(() => expect(screen.getAllByTestId('reply').length).toBe(2));
  });

  test('a failed transcription is spoken, and is tried again with the same recording', async () => {
    await openChat();
    server.use(reply(routes.transcribe, () => refusal(429, 'busy')));
    await askAloud();
    await waitFor(() => expect(phone.spoken).toMatchObject([{ text: 'Busy, try shortly.' }]));
    server.use(transcribing());
    await press('Try again');
    await screen.findByTestId('reply');
    expect(phone.recordings).toBe(1);
  });

  test('denied, it shows the way to the settings', async () => {
    phone.isAllowed = false;
    await openChat();
    await askAloud();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test.each([
    [
      'speech and then a pause in a street',
      [
        [-32, 5],
        [-12, 12],
        [-31, 15],
      ],
      { isSilent: false, hasEnded: true },
    ],
    [
      'a breath between words',
      [
        [-60, 5],
        [-20, 12],
        [-60, 10],
      ],
      { isSilent: false, hasEnded: false },
    ],
    [
      'the click of the tap and then a moment of thought',
      [
        [-30, 1],
        [-60, 25],
      ],
      { isSilent: false, hasEnded: false },
    ],
    [
      'six seconds of a fan',
      [
        [-160, 2],
        [-42, 58],
      ],
      { isSilent: true, hasEnded: true },
    ],
    ['a device that gives no levels', [], { isSilent: false, hasEnded: false }],
  ])('judges %s', (_, stretches, verdict) => {
    const levels = stretches.flatMap(([level, readings]) => Array(readings).fill(level));
    expect({ isSilent: isSilent(levels), hasEnded: hasFallenSilent(levels) }).toEqual(verdict);
  });
});

describe('with no transcriber', () => {
  const capabilities = { email: true, transcription: false, webcams: false, push: [], webPushKey: null };
  beforeEach(() => server.use(reply(routes.capabilities, capabilities)));

  test('the phone listens on the device where it can, and asks once before it uses its maker', async () => {
    phone.recogniser.installedLocales = ['en-GB', 'es-ES'];
    await openChat({ stored: { capabilities } });
    await askAloud();
    expect(await screen.findByTestId('question')).toHaveTextContent('is it windy');
    expectMicrophoneClosed();

    await press('Voice language: English');
    await press('Español');
    await askAloud();
    expect(phone.recogniser.started).toMatchObject([{ lang: 'en-GB', requiresOnDeviceRecognition: true }]);
    await press('Allow');
    await press('Cancel');
    await askAloud();
    expect(phone.recogniser.started.map(({ lang }) => lang)).toEqual(['en-GB', 'es-ES', 'es-ES']);
    expect(requestsTo(routes.transcribe)).toEqual([]);
  });

  test('and no recogniser, the button says why', async () => {
    phone.recogniser.exists = false;
    await openChat({ stored: { capabilities } });
    await askAloud();
    expect(screen.getByText(/cannot recognise speech/)).toBeOnTheScreen();
  });
});
