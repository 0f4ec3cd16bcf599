import type { WebcamPhrases } from '../../en/interface/webcam';

export const webcam: WebcamPhrases = {
  live: 'लाइव',
  updatedAgo: { other: '# मिनट पहले की तस्वीर' },
  stale: (when) => `पुरानी तस्वीर – ${when}`,
  dateAndTime: (date, time) => `${date}, ${time}`,
  timeUnknown: 'समय पता नहीं',
  away: (distance) => `${distance} दूर`,
  noneNearby: 'आसपास कोई वेबकैम नहीं है',
  unavailable: 'वेबकैम लोड नहीं हो सका',
  pictureOf: (title) => `वेबकैम की तस्वीर: ${title}`,
  addWebcam: 'वेबकैम जोड़ें',
  timelapse: 'टाइमलैप्स',
  noFrames: 'इस वेबकैम की कोई ताज़ा तस्वीर नहीं है',
  play: 'चलाएँ',
  pause: 'रोकें',
  scrubber: 'तस्वीर का समय',
};
