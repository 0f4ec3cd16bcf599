import { MINUTE, type Place, routes } from '@weather/core';
import { api, atPosition, call } from '../../state/api';
import { useAppSelector } from '../../state/hooks';

const REFRESH_EVERY_MS = 3 * MINUTE;

const { useNearestWebcamQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    nearestWebcam: build.query({ queryFn: call(routes.nearestWebcam, { deadlineMs: 15_000 }) }),
  }),
});

/** `webcam` is `null` where there is none, and `undefined` until that is known. */
export function useNearestWebcam(place: Place) {
  const isInFront = useAppSelector((state) => state.device.isInFront);
  const { currentData, isFetching, isError, refetch } = useNearestWebcamQuery(
    { query: atPosition(place) },
    { pollingInterval: isInFront ? REFRESH_EVERY_MS : 0 },
  );
  return { webcam: currentData, hasFailed: isError && !isFetching, refetch };
}
