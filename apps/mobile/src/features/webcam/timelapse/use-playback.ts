import type { LocalTime } from '@weather/core';
import { useEffect, useState } from 'react';
import { useReducedMotion } from '../../../ui/use-reduced-motion';
import { usePictureStack } from '../picture-stack';

export interface Frame {
  uri: string;
  capturedAt: LocalTime;
}
export type Frames = [Frame, ...Frame[]];

const FRAMES_AHEAD = 8;
/** A full day passes in about this long. With few frames, each is still not left standing. */
const WHOLE_RUN_MS = 9000;
const LONGEST_FRAME_MS = 400;

/** Plays once through, waiting for a frame that is still loading and passing over one that failed. */
export function usePlayback(frames: Frames) {
  const last = frames.length - 1;
  const [position, setPosition] = useState(0);
  const [isPlaying, setPlaying] = useState(!useReducedMotion());
  const [wanted = frames[0], ...ahead] = frames.slice(position, position + 1 + FRAMES_AHEAD);
  const { shown, outcome, stack } = usePictureStack(wanted, ahead);

  useEffect(() => {
    if (!isPlaying || !outcome) return;
    const advance = () => (position < last ? setPosition(position + 1) : setPlaying(false));
    const timer = setTimeout(advance, outcome === 'failed' ? 0 : Math.min(LONGEST_FRAME_MS, WHOLE_RUN_MS / (last + 1)));
    return () => clearTimeout(timer);
  }, [isPlaying, outcome, position, last]);

  return {
    stack,
    shown,
    wanted,
    position,
    isPlaying,
    hasFailed: !shown && !isPlaying && outcome === 'failed' && position === last,
    toggle() {
      if (!isPlaying && position === last) setPosition(0);
      setPlaying(!isPlaying);
    },
    seek(to: number) {
      setPlaying(false);
      setPosition(to);
    },
  };
}
