import { latitude, longitude, MINUTE, type Position, positionKey, roundPosition } from '@weather/core';
import * as v from 'valibot';
import type { WebcamSources } from '../../src/features/webcams';
import type { Camera, Entry } from '../../src/features/webcams/camera';
import type { Clock } from '../../src/platform/clock';
import { drawFrame } from './draw-frame';

const FRAME_STEP_MS = 30 * MINUTE;
/** About three kilometres. */
const DEGREES_AWAY = 0.03;
/** An id, or a past frame's address. */
const ADDRESS = /^sample:(?<lat>-?\d+(\.\d+)?),(?<lon>-?\d+(\.\d+)?)(@(?<time>\d+))?$/;

interface Steering {
  present: boolean;
  /** The age of its still, or `null` for one without a date. */
  ageMs: number | null;
  /** With none, it has no timelapse. */
  frames: number;
}

function parse(address: string) {
  const { lat, lon, time } = ADDRESS.exec(address)?.groups ?? {};
  const position = { lat: Number(lat), lon: Number(lon) };
  const isOnGlobe = v.is(latitude, position.lat) && v.is(longitude, position.lon);
  return isOnGlobe ? { position, time: time ? Number(time) : undefined } : undefined;
}

/** One drawn camera, which stands near wherever the caller is. */
export function sampleWebcam(now: Clock): WebcamSources & Steering {
  const stillTime = () => Math.floor((now() - (sample.ageMs ?? 0)) / MINUTE) * MINUTE;

  async function pastFrames({ imageUrl }: Entry) {
    const newest = Math.floor(stillTime() / FRAME_STEP_MS) * FRAME_STEP_MS;
    const times = Array.from({ length: sample.frames }, (_, back) => newest - back * FRAME_STEP_MS);
    return times.map((time) => ({ imageUrl: `${imageUrl}@${time}`, capturedAt: time }));
  }

  function cameraAt(position: Position): Camera {
    const id = `sample:${positionKey(position)}`;
    const operator = { credit: 'Sample data', restMs: 0, pastFrames: sample.frames > 0 ? pastFrames : undefined };
    return { id, key: id, title: 'Lakeside', ...position, imageUrl: id, operator };
  }

  const cameraNear = ({ lat, lon }: Position) =>
    cameraAt(roundPosition({ lat: lat > 0 ? lat - DEGREES_AWAY : lat + DEGREES_AWAY, lon }));

  const sample: WebcamSources & Steering = {
    present: true,
    ageMs: 5 * MINUTE,
    frames: 48,
    operators: [],
    bundled: [],
    listed: [],
    cameras: {
      near: (position) => (sample.present ? [cameraNear(position)] : []),
      byId(id) {
        const named = parse(id);
        return named && cameraAt(named.position);
      },
    },
    async download(url) {
      const named = parse(url);
      if (!named) throw new Error('The sample webcam has no such picture');
      const time = named.time ?? stillTime();
      return {
        body: await drawFrame(named.position, time),
        modifiedAt: sample.ageMs === null ? null : time,
        sentAt: now(),
      };
    },
  };
  return sample;
}
