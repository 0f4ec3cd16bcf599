import { buffer } from 'node:stream/consumers';
import { startLoopback } from './loopback';

const SAMPLE_RATE = 16_000;

/** A WAV of a gliding tone in syllable-like bursts, which noise suppression lets through, and then silence. */
export function speechLikeWav(seconds, silentSeconds = 0) {
  const wav = Buffer.alloc(44 + (seconds + silentSeconds) * SAMPLE_RATE * 2);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  // The format's size, mono PCM, both rates, and 16 bits a sample.
  const format = [16, 0x1_0001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x10_0002];
  for (const [index, word] of format.entries()) wav.writeUInt32LE(word, 16 + index * 4);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  for (let index = 0; index < seconds * SAMPLE_RATE; index++) {
    const time = index / SAMPLE_RATE;
    const sawtooth = ((160 * time + 4 * Math.sin(7 * time)) % 1) - 0.5;
    wav.writeInt16LE(Math.round(30_000 * sawtooth * Math.sin(10 * time) ** 2), 44 + index * 2);
  }
  return wav;
}

export const hears =
  (text, language = 'english') =>
  () =>
    Response.json({ task: 'transcribe', language, text, segments: [] });

/** A Whisper-shaped server. `answer` turns a request's fields into a Response, and can be replaced at any time. */
export async function startWhisper(answer = hears(' Will it rain tomorrow?\n')) {
  const whisper = { answer, calls: [], abandoned: 0 };
  const server = await startLoopback(async (request, response) => {
    if (request.url !== '/v1/audio/transcriptions') return response.writeHead(404).end();
    response.on('close', () => response.writableEnded || whisper.abandoned++);
    const fields = Object.fromEntries(
      await new Response(await buffer(request), { headers: request.headers }).formData(),
    );
    whisper.calls.push(fields);
    const reply = await whisper.answer(fields);
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  });
  return Object.assign(whisper, server);
}
