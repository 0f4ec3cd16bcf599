import type { Webcam } from '@weather/core';

/** The server writes its public origin, which in development is not the one by which a phone reaches it. */
export const onServer = (url: string, serverUrl: string) => url.replace(/^https?:\/\/[^/]+/, serverUrl);

/** Caches know a picture by its address alone, so the address must change whenever the capture time does. */
export function stillAddressOf({ imageUrl, capturedAt, windy }: Webcam, serverUrl: string): string {
  const address = windy ? imageUrl : onServer(imageUrl, serverUrl);
  if (capturedAt === null) return address;
  return `${address}${address.includes('?') ? '&' : '?'}captured=${Date.parse(capturedAt)}`;
}
