import { HOUR, type Position } from '@weather/core';
import { getPosition } from 'suncalc';

const WIDTH = 960;
const HEIGHT = 540;
const HORIZON = 340;

/** Each part's colour at night, at sunset and by day. */
const PALETTE = {
  zenith: ['#060b22', '#3b4a8c', '#3d86d6'],
  haze: ['#1a2750', '#f7a668', '#c9e3f6'],
  cloud: ['#27335a', '#f3b9a0', '#ffffff'],
  hills: ['#111c38', '#6a5a7c', '#7ea6a8'],
  shore: ['#0a1424', '#33404a', '#4d7d55'],
  wall: ['#1b2440', '#b9856c', '#f3e7d3'],
  roof: ['#0d1226', '#5d3436', '#b4553f'],
  window: ['#ffd479', '#ffd9a0', '#5d7c9b'],
  water: ['#081028', '#39406f', '#2f6ea5'],
} as const;

function blend(from: string, to: string, share: number) {
  const channel = (colour: string, at: number) => Number.parseInt(colour.slice(at, at + 2), 16);
  return `rgb(${[1, 3, 5].map((at) => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share))})`;
}

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function sceneAt({ lat, lon }: Position, time: number): string {
  const { altitude, azimuth } = getPosition(new Date(time), lat, lon);
  const twilightOver = Math.min(1, Math.abs(altitude) / 10);
  function colour(part: keyof typeof PALETTE) {
    const [night, sunset, day] = PALETTE[part];
    return blend(sunset, altitude > 0 ? day : night, twilightOver);
  }
  const bearing = lat < 0 ? (azimuth + 180) % 360 : azimuth;
  const sun = `cx="${WIDTH / 2 + (bearing - 180) * 4}" cy="${HORIZON - 30 - altitude * 3.2}"`;

  const stars = repeat(60, (star) => `<circle cx="${(star * 397) % WIDTH}" cy="${(star ** 2 * 31) % 270}" r="1.3"/>`);
  const clouds = repeat(5, (cloud) => {
    const x = ((cloud * 310 + (time / HOUR) * (50 + cloud * 9)) % (WIDTH + 300)) - 200;
    return `<path transform="translate(${x} ${90 + ((cloud * 83) % 150)})"
      d="M0 0a20 20 0 0 1 12-36a34 34 0 0 1 62-14a26 26 0 0 1 44 14a18 18 0 0 1 4 36z"/>`;
  });
  const houses = repeat(9, (house) => {
    const height = 30 + ((house * 17) % 26);
    return `<g transform="translate(${130 + house * 48} ${HORIZON + 24 - height})">
      <rect width="40" height="${height}" fill="${colour('wall')}"/><path d="M-3 0L20-20L43 0z" fill="${colour('roof')}"/>
      <path d="M8 9h8v10H8zM24 9h8v10h-8z" fill="${colour('window')}"/></g>`;
  });
  const gradient = (id: string, top: string, bottom: string) =>
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${gradient('sky', colour('zenith'), colour('haze'))}${gradient('lake', colour('haze'), colour('water'))}
    <rect width="${WIDTH}" height="${HORIZON}" fill="url(#sky)"/>
    <g fill="#fff" opacity="${altitude < 0 ? twilightOver * 0.8 : 0}">${stars}</g>
    <circle ${sun} r="46" fill="#fff3c4" opacity="0.3"/><circle ${sun} r="26" fill="#fff3c4"/>
    <g fill="${colour('cloud')}" opacity="0.85">${clouds}</g>
    <rect y="${HORIZON}" width="${WIDTH}" height="${HEIGHT}" fill="url(#lake)"/>
    <path d="M0 300q140-70 300-10t330-8t330 4v60H0z" fill="${colour('hills')}"/>
    <path d="M0 335q240-25 480 0t480-5v42q-480 18-960 0z" fill="${colour('shore')}"/>${houses}
  </svg>`;
}

/** A lakeside village under the sun that the position has at that time, as a JPEG. */
export async function drawFrame(position: Position, time: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // The server takes equal bytes for an error card or a frozen camera, so each frame carries its own note.
  const note = { ImageDescription: `${position.lat},${position.lon} at ${time}` };
  return sharp(Buffer.from(sceneAt(position, time)))
    .withExif({ IFD0: note })
    .jpeg()
    .toBuffer();
}
