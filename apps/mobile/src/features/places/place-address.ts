import type { Place } from '@weather/core';

/** What tells a town from its namesakes. A region that only repeats the name is left out. */
export const addressOf = ({ name, region, country }: Place) =>
  region && region !== name ? `${region} · ${country}` : country;
