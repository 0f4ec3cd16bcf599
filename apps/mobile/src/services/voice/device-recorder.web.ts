import type { Listener, Take } from './listening';

const BITS_PER_SECOND = 64_000;
/** About a sixth of a second, so that no sound falls between two readings. */
const METERED_SAMPLES = 8192;
const SILENCE_DB = -160;

function openMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: METERED_SAMPLES });
  const samples = new Float32Array(METERED_SAMPLES);
  context.createMediaStreamSource(stream).connect(analyser);

  function level() {
    if (context.state !== 'running') return undefined;
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    return Math.max(10 * Math.log10(power), SILENCE_DB);
  }

  return { level, close: () => context.close() };
}

function record(stream: MediaStream, release: () => void): Take {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const recorded = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  const meter = openMeter(stream);
  recorder.start();

  async function close() {
    recorder.stop();
    release();
    await meter.close();
  }

  return {
    level: meter.level,
    hasEnded: () => recorder.state === 'inactive',
    cancel: close,
    async finish() {
      await close();
      const blob = await recorded;
      return { clip: { bytes: await blob.arrayBuffer(), type: blob.type } };
    },
  };
}

export const deviceRecorder: Listener = {
  async start() {
    let stream: MediaStream | undefined;
    function release() {
      for (const track of stream?.getTracks() ?? []) track.stop();
    }
    try {
      stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
      return record(stream, release);
    } catch (error) {
      release();
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      return { problem: isDenied ? 'deniedInBrowser' : 'noMicrophone' };
    }
  },
};
