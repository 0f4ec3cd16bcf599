import { distanceKm, type Position, type Webcam } from '@weather/core';

/** What a camera offers a caller, whoever runs it. */
export interface View extends Omit<Webcam, 'distanceKm' | 'capturedAt' | 'status'> {
  capturedAt: number | null;
  /** It has stopped, or shows little of the weather, so any other in reach comes first. */
  secondBest: boolean;
}

export function bestView(views: View[], position: Position): View | undefined {
  const ranked = [...views].sort(
    (a, b) => Number(a.secondBest) - Number(b.secondBest) || distanceKm(position, a) - distanceKm(position, b),
  );
  return ranked[0];
}
