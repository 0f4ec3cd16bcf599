import type { InputOf, LocalTime, Position, Route } from '@weather/core';
import type { Cameras } from './camera';
import type { createTimelapses } from './pictures/timelapses';
import type { Watch } from './pictures/watch';
import type { createWindy } from './windy';

/** What the webcam routes are served from. */
export interface WebcamParts {
  cameras(): Promise<Cameras>;
  watch: Watch;
  timelapses: ReturnType<typeof createTimelapses>;
  windy?: ReturnType<typeof createWindy>;
  /** An instant on the clock of a camera's own place. */
  localTime(camera: Position, instant: number): LocalTime;
}

export const addressOf = <R extends Route>(
  publicUrl: string,
  route: R,
  query: InputOf<R, 'query'> & Record<string, string>,
) => `${publicUrl}${route.path}?${new URLSearchParams(query)}`;
