// Draws every icon from one shape. Run it after changing the drawing, and commit the pictures.
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIR } from './support/expo.js';

const MULBERRY = '#7A1F63';

// A calendar page with a tick, on a 100-unit square.
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
    <rect x="24" y="27" width="52" height="49" rx="11"/>
    <path d="M38 21v10M62 21v10M39 53.5l8 8 14.5-16"/>
  </g>`;

const drawing = ({ ground = true, radius = 0, scale = 1 }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${radius}" fill="${MULBERRY}"/>` : ''}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>
  </svg>`;

const ICONS = {
  'assets/icon.png': { size: 1024 },
  // Android's launchers crop to the middle two thirds.
  'assets/adaptive-icon.png': { size: 1024, ground: false, scale: 0.7 },
  'assets/logo.png': { size: 512, radius: 24 },
  'public/icons/icon-192.png': { size: 192, radius: 24 },
  'public/icons/icon-512.png': { size: 512, radius: 24 },
  'public/icons/maskable-512.png': { size: 512, scale: 0.9 },
};

for (const [file, { size, ...shape }] of Object.entries(ICONS)) {
  await sharp(Buffer.from(drawing(shape)))
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(APP_DIR, file));
}
