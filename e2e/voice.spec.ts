import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { realTranscriber } from '../apps/server/src/features/voice';
import { hears, speechLikeWav, startWhisper } from '../apps/server/test/whisper';
import { chromiumOptions } from '../scripts/chromium';
import { openApp } from './support/app';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  browser: [
    async ({ playwright }, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'weather-voice-'));
      const clip = join(folder, 'question.wav');
      await writeFile(clip, speechLikeWav(2, 6));
      const microphone = ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${clip}`];
      const browser = await playwright.chromium.launch(chromiumOptions(...microphone));
      await use(browser);
      await browser.close();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  whisper: async ({}, use) => {
    const whisper = await startWhisper(hears(' ¿Va a llover mañana?\n', 'spanish'));
    await use(whisper);
    await whisper.close();
  },
  siteOptions: ({ whisper }, use) =>
    use({
      env: { TRANSCRIBER_URL: whisper.url },
      adapters: ({ settings, log }) => ({ transcriber: realTranscriber(settings, log) }),
    }),
  permissions: ['microphone'],
});

const microphoneOn = (page) => page.getByRole('button', { name: 'Ask by voice' });

/** A browser's own voices differ from machine to machine. These note what they are given to say. */
const installVoices = (page, langs) =>
  page.addInitScript((langs) => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => langs.map((lang) => ({ lang, voiceURI: lang, localService: true }));
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(`${utterance.voice.lang}: ${utterance.text}`);
      utterance.onstart();
    };
  }, langs);

const decode = async (page, file) =>
  page.evaluate(
    async (bytes) => {
      const audio = await new OfflineAudioContext(1, 1, 16_000).decodeAudioData(bytes.buffer);
      return { seconds: audio.duration, peak: audio.getChannelData(0).reduce((a, b) => Math.max(a, b)) };
    },
    new Uint8Array(await file.arrayBuffer()),
  );

test("a question spoken into Main's ask bar reaches the transcriber as audio, and is answered aloud", async ({
  page,
  whisper,
}) => {
  await installVoices(page, ['en-GB', 'es-ES']);
  await openApp(page);
  await microphoneOn(page).hover();
  const pressedAt = Date.now();
  await page.mouse.down();
  await page.waitForFunction(() => /0:2[0-8]$/.test(document.querySelector('[data-testid=listening]')?.textContent));
  await page.mouse.up();

  await expect(page.getByTestId('question')).toHaveText('¿Va a llover mañana?');
  const { seconds, peak } = await decode(page, whisper.calls[0].file);
  expect(seconds).toBeGreaterThan(1.5);
  expect(seconds).toBeLessThan((Date.now() - pressedAt) / 1000);
  expect(peak).toBeGreaterThan(0.05);
  await expect(page.getByTestId('reply')).toContainText('probable');
  await expect.poll(() => page.evaluate('spoken')).toEqual([expect.stringMatching(/^es-ES: .*80 por ciento/)]);
});

test('a tap by keyboard listens until silence, and one recording outlasts every fault', async ({ page, whisper }) => {
  const faults = [
    [() => new Response('', { status: 500 }), 'The service is unavailable'],
    [hears('[BLANK_AUDIO]'), 'I didn’t hear any words'],
    [() => Response.json({ error: 'failed to read audio data' }), 'The service is unavailable'],
  ];
  const answers = [...faults.map(([answer]) => answer), whisper.answer];
  whisper.answer = () => answers.shift()();
  await installVoices(page, []);
  await openApp(page, { path: '/chat' });
  await microphoneOn(page).press('Space');

  for (const [, message] of faults) {
    await expect(page.getByTestId('voice-notice')).toContainText(message);
    await page.getByRole('button', { name: 'Try again' }).click();
  }
  await expect(page.getByTestId('reply')).toContainText('probable');
  expect(new Set(whisper.calls.map(({ file }) => file.size)).size).toBe(1);
  await expect(page.getByTestId('voice-notice')).toContainText('text only');
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('the microphone shows how to allow it', async ({ page }) => {
    await openApp(page);
    await microphoneOn(page).click();
    await expect(page.getByTestId('voice-notice')).toContainText('allow the microphone in your browser');
  });
});

test.describe('without a transcriber', () => {
  test.use({ siteOptions: { adapters: { transcriber: undefined } } });

  test("the browser's recogniser listens once the user has agreed", async ({ page }) => {
    // The real one would call its maker's servers.
    await page.addInitScript(() => {
      window.SpeechRecognition = class {
        start = () => this.onaudiostart();
        abort() {}
        stop() {
          this.onresult({ results: [[{ transcript: `heard in ${this.lang}` }]] });
          this.onend();
        }
      };
    });
    await openApp(page, { path: '/chat' });
    await expect(page.getByRole('button', { name: 'Voice language: English' })).toBeVisible();
    await microphoneOn(page).click();
    await page.getByRole('button', { name: 'Allow' }).click();
    await expect(page.getByText('Listening…').last()).toBeVisible();
    await microphoneOn(page).click();
    await expect(page.getByTestId('question')).toHaveText('heard in en-GB');
  });
});
