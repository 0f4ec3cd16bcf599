import { fileTypeFromBuffer } from 'file-type';

export interface Clip {
  bytes: Buffer<ArrayBuffer>;
  type: string;
  extension: string;
}

/** Four times the app's longest clip, and room for 30 seconds of 16 kHz WAV. */
export const MOST_CLIP_BYTES = 1024 * 1024;

/** By what the first bytes say. Android's and Safari's MP4 and every WebM look like video there. */
const FORMATS: Record<string, Omit<Clip, 'bytes'>> = {
  webm: { type: 'audio/webm', extension: 'webm' },
  m4a: { type: 'audio/mp4', extension: 'm4a' },
  mp4: { type: 'audio/mp4', extension: 'm4a' },
  '3gp': { type: 'audio/3gpp', extension: '3gp' },
  aac: { type: 'audio/aac', extension: 'aac' },
  ogg: { type: 'audio/ogg', extension: 'ogg' },
  opus: { type: 'audio/ogg', extension: 'ogg' },
  wav: { type: 'audio/wav', extension: 'wav' },
  mp3: { type: 'audio/mpeg', extension: 'mp3' },
  flac: { type: 'audio/flac', extension: 'flac' },
};

/** `undefined` for a body that is not audio, whatever its content type claims. */
export async function readClip(body: unknown): Promise<Clip | undefined> {
  if (!Buffer.isBuffer(body)) return undefined;
  const found = await fileTypeFromBuffer(body).catch(() => undefined);
  const format = found && FORMATS[found.ext];
  return format && { ...format, bytes: body as Clip['bytes'] };
}
