// Draws the app's icons and splash images from the mark and the palette.
import { fileURLToPath } from 'node:url';
import { mark, palettes } from '@insurance/tokens';
import sharp from 'sharp';

const { light, dark } = palettes;

interface Picture {
  size: number;
  /** The share of the side that the mark takes. */
  scale: number;
  ink: string;
  ground?: string;
}

const pictures: Record<string, Picture> = {
  'assets/icon.png': { size: 1024, scale: 0.66, ink: light.background, ground: light.brand },
  // Android crops an adaptive icon to its middle two thirds.
  'assets/adaptive-icon.png': { size: 1024, scale: 0.46, ink: light.background },
  'assets/notification-icon.png': { size: 96, scale: 1, ink: '#FFFFFF' },
  'assets/splash.png': { size: 512, scale: 1, ink: light.brand },
  'assets/splash-dark.png': { size: 512, scale: 1, ink: dark.brand },
  '../office/public/icon.png': { size: 96, scale: 1, ink: light.brand },
  // A browser may crop these to a circle.
  'public/icon-192.png': { size: 192, scale: 0.6, ink: light.background, ground: light.brand },
  'public/icon-512.png': { size: 512, scale: 0.6, ink: light.background, ground: light.brand },
  'assets/favicon.png': { size: 96, scale: 0.8, ink: light.background, ground: light.brand },
};

for (const [path, { size, scale, ink, ground }] of Object.entries(pictures)) {
  const offset = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <g transform="translate(${offset} ${offset}) scale(${scale})">
      <mask id="leaf">
        <path d="${mark.leaf}" fill="white"/>
        <path d="${mark.veins}" stroke="black" stroke-width="${mark.veinWidth}" stroke-linecap="round"/>
      </mask>
      <rect width="100" height="100" fill="${ink}" mask="url(#leaf)"/>
    </g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground) image.flatten({ background: ground });
  await image.png().toFile(fileURLToPath(new URL(`../${path}`, import.meta.url)));
}
