// Draws the app's mark, a serving dome that rings like a counter bell, at every size that the platforms ask for.
// Run `node frontend/scripts/make-icons.mjs` after changing it, and commit the output.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND = '#ab1e24';
const WHITE = '#ffffff';

/** Centred on the origin, inside a circle of radius 50. */
const mark = (color) => `
  <g fill="${color}">
    <circle cy="-21" r="5.5"/>
    <path d="M-34 19a34 34 0 0 1 68 0z"/>
    <rect x="-40" y="23" width="80" height="7" rx="3.5"/>
  </g>
  <path d="M-41.5-11a51 51 0 0 1 18-15.5M41.5-11a51 51 0 0 0-18-15.5"
    fill="none" stroke="${color}" stroke-width="5" stroke-linecap="round"/>`;

function drawing({ scale, color = WHITE, ground, corner = 0 }) {
  const backdrop = ground
    ? `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    ${backdrop}<g transform="scale(${scale}) translate(0 -2)">${mark(color)}</g></svg>`;
}

const square = { scale: 0.74, ground: BRAND };
const rounded = { ...square, corner: 22 };

const PICTURES = [
  ['assets/images/icon.png', 1024, square],
  // Android may crop all but the middle 61%.
  ['assets/images/adaptive-icon.png', 1024, { scale: 0.54 }],
  ['assets/images/notification-icon.png', 96, { scale: 1.05 }],
  ['assets/images/splash.png', 512, { scale: 0.8, color: BRAND }],
  ['public/icons/favicon.png', 64, { ...rounded, scale: 0.9 }],
  ['public/icons/icon-180.png', 180, square],
  ['public/icons/icon-192.png', 192, rounded],
  ['public/icons/icon-512.png', 512, rounded],
  ['public/icons/maskable-512.png', 512, { ...square, scale: 0.68 }],
  ['public/icons/badge-96.png', 96, { scale: 1.05 }],
];

for (const [path, size, look] of PICTURES) {
  await sharp(Buffer.from(drawing(look)))
    .resize(size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../${path}`, import.meta.url)));
}
