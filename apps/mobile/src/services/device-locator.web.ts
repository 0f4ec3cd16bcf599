import { HOUR } from '@weather/core';
import type { Fix, LocationPermission, Locator } from './location';

/** A browser does not say which accuracy was allowed, so the fix's own radius decides. */
const APPROXIMATE_FROM_METRES = 1500;
const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
};

async function locate(options: PositionOptions): Promise<Fix> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );
  return { lat: coords.latitude, lon: coords.longitude, isApproximate: coords.accuracy >= APPROXIMATE_FROM_METRES };
}

export const deviceLocator: Locator = {
  permission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
  // Only a request for a position shows the prompt. Its timeout starts once the prompt is answered.
  requestPermission: () =>
    locate({ timeout: 1 }).then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),
  current: () => locate({ maximumAge: 0 }),
  lastKnown: () => locate({ maximumAge: HOUR, timeout: 0 }),
};
