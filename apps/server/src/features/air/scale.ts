import type { AirScale } from '@weather/core';
import type { Point } from '../places';

/** Europe's own zones, and those of its islands and exclaves that are filed elsewhere. */
const EUROPEAN_ZONE = /^(Europe\/|Arctic\/)|\/(Azores|Canary|Ceuta|Famagusta|Faroe|Madeira|Nicosia|Reykjavik)$/;

/** The US index is the one that most of the world outside Europe knows. */
export const scaleAt = ({ timezone }: Point): AirScale => (EUROPEAN_ZONE.test(timezone) ? 'european' : 'us');
