import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';
import { MOBILE } from './run';

interface Picture {
  size: number;
  /** The mark's share of the picture's width. */
  share: number;
  onSky?: boolean;
  /** White all over, for Android to tint. */
  silhouette?: boolean;
}

const PICTURES: Record<string, Picture> = {
  'assets/icon.png': { size: 1024, share: 0.68, onSky: true },
  // Launchers may cut away all but a circle of 61% of the width, and browsers all but one of 80%.
  'assets/adaptive-icon.png': { size: 1024, share: 0.46 },
  'assets/monochrome-icon.png': { size: 1024, share: 0.46, silhouette: true },
  'public/icon-192.png': { size: 192, share: 0.64, onSky: true },
  'public/icon-512.png': { size: 512, share: 0.64, onSky: true },
  'assets/notification-icon.png': { size: 96, share: 0.92, silhouette: true },
  'assets/splash-icon.png': { size: 1024, share: 0.8 },
  'assets/favicon.png': { size: 64, share: 0.84, onSky: true },
};

const MARK = resolve(MOBILE, 'assets/mark.svg');
const SKY = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#1150AE"/><stop offset="1" stop-color="#3B8BE6"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;
const WHITE = 255;

async function draw({ size, share, onSky, silhouette }: Picture) {
  const mark = sharp(MARK).resize(Math.round(size * share));
  const input = await (silhouette ? mark.linear(0, WHITE) : mark).png().toBuffer();
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${onSky ? SKY : ''}</svg>`;
  const picture = sharp(Buffer.from(ground)).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  return (onSky ? picture.removeAlpha() : picture).png({ compressionLevel: 9 });
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const path = resolve(MOBILE, name);
  await mkdir(dirname(path), { recursive: true });
  await (await draw(picture)).toFile(path);
}
