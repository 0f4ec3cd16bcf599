import type { Plural } from '@weather/core';

export const webcam = {
  /** The picture is under 15 minutes old. It is a still, not a broadcast. */
  live: 'Live',
  /** From 15 to 120 minutes. */
  updatedAgo: { other: 'Updated # min ago' } as Plural,
  /** Over two hours old. `when` is "14:05", or a date and a time. */
  stale: (when: string) => `Stale – ${when}`,
  dateAndTime: (date: string, time: string) => `${date}, ${time}`,
  timeUnknown: 'Time unknown',
  away: (distance: string) => `${distance} away`,
  noneNearby: 'No webcam nearby',
  unavailable: 'The webcam could not be loaded',
  /** Describes the picture to screen readers. */
  pictureOf: (title: string) => `Webcam picture: ${title}`,
  /** A link to a site where people can list a camera of their own. */
  addWebcam: 'Add a webcam',
  timelapse: 'Timelapse',
  noFrames: 'This webcam has no recent pictures',
  play: 'Play',
  pause: 'Pause',
  /** Names the timelapse's slider for screen readers. */
  scrubber: 'Time of the picture',
};
export type WebcamPhrases = typeof webcam;
