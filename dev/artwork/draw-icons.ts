// Draws the app's icons from the kit's BrandMark. Run it with `npx tsx dev/artwork/draw-icons.ts`.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../server/environment';

const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/tablet');
const [PAPER, INK, BRAND] = ['#F6F3EC', '#22282D', '#DD6A3A'];
const MARK_SIZE = 32;

// Node cannot load a React Native component, so the frame's and the slats' paths are read from its source.
const brandMarkSource = await readFile(join(APP_DIRECTORY, 'src/ui/brand-mark.tsx'), 'utf8');
const [framePath, slatsPath] = [...brandMarkSource.matchAll(/\bd="([^"]+)"/g)].map(([, path]) => path);

/** `fill` is the share of the image's width that the mark takes. */
const ICONS = [
  { name: 'icon', sizePx: 1024, fill: 0.7, frame: PAPER, slats: BRAND, background: INK },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', sizePx: 1024, fill: 0.46, frame: PAPER, slats: BRAND },
  { name: 'monochrome-icon', sizePx: 1024, fill: 0.46, frame: PAPER, slats: PAPER },
  { name: 'splash', sizePx: 512, fill: 0.8, frame: INK, slats: BRAND },
  { name: 'splash-dark', sizePx: 512, fill: 0.8, frame: PAPER, slats: BRAND },
  { name: 'favicon', sizePx: 96, fill: 0.84, frame: PAPER, slats: BRAND, background: INK },
];

for (const { name, sizePx, fill, frame, slats, background } of ICONS) {
  const viewSize = MARK_SIZE / fill;
  const viewStart = (MARK_SIZE - viewSize) / 2;
  const image = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
          viewBox="${viewStart} ${viewStart} ${viewSize} ${viewSize}">
        <path d="${framePath}" fill="${frame}" />
        <path d="${slatsPath}" fill="${slats}" />
      </svg>`),
  );
  // The App Store refuses an icon with an alpha channel.
  if (background !== undefined) image.flatten({ background });
  await image.png().toFile(join(APP_DIRECTORY, `assets/${name}.png`));
}
