// Draws the scene's textures into packages/scene. Run it with `npx tsx dev/artwork/draw-textures.ts`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getPseudoRandom } from '@pergola/scene/build';
import type { TextureName } from '@pergola/scene/format';
import sharp from 'sharp';
import { createNoise4D } from 'simplex-noise';

import { ROOT_DIRECTORY } from '../server/environment';

type Rgb = [red: number, green: number, blue: number];
/** The colour at (u, v), each from 0 to 1. */
type Shader = (u: number, v: number) => Rgb;

const FULL_TURN = 2 * Math.PI;
let randomIndex = 0;
const sampleNoise4D = createNoise4D(() => getPseudoRandom(randomIndex++));

/** Noise from -1 to 1 that tiles, because it is sampled on a torus. A frequency is features per tile. */
function sampleNoise(u: number, v: number, uFrequency: number, vFrequency = uFrequency): number {
  const [uRadius, vRadius] = [uFrequency / FULL_TURN, vFrequency / FULL_TURN];
  return sampleNoise4D(
    uRadius * Math.cos(u * FULL_TURN),
    uRadius * Math.sin(u * FULL_TURN),
    vRadius * Math.cos(v * FULL_TURN),
    vRadius * Math.sin(v * FULL_TURN),
  );
}

function createGrey(value: number): Rgb {
  return [value, value, value];
}

/** The grain runs along u. Each ring ends in darker late wood. */
const shadeWood: Shader = (u, v) => {
  const ringPhase = v * 22 + 2.2 * sampleNoise(u, v, 1.6, 4) + 0.25 * sampleNoise(u, v, 7, 14);
  const lateWood = (ringPhase - Math.floor(ringPhase)) ** 3;
  const darkness =
    0.06 + 0.2 * lateWood + 0.09 * sampleNoise(u, v, 0.9, 3) + 0.06 * sampleNoise(u, v, 14, 110);
  return [1 - darkness, 1 - darkness * 1.04, 1 - darkness * 0.9];
};

/** Two by four stone slabs in a running bond, each in its own tone. */
const shadePaving: Shader = (u, v) => {
  const rowIndex = Math.floor(v * 4);
  const column = (u * 2 + (rowIndex % 2) / 2) % 2;
  const isJoint = (v * 4) % 1 < 2 / 256 || column % 1 < 2 / 512;
  const slabOffset = (rowIndex * 2 + Math.floor(column)) * 0.618;
  const tone = 0.018 * Math.sin(slabOffset * FULL_TURN);
  const clouds =
    0.014 * sampleNoise(u + slabOffset, v + slabOffset, 5, 12) + 0.009 * sampleNoise(u, v, 26, 44);
  return createGrey(isJoint ? 0.72 : 0.95 + tone + clouds + 0.012 * sampleNoise(u, v, 170));
};

const shadePlaster: Shader = (u, v) =>
  createGrey(0.97 + 0.005 * sampleNoise(u, v, 5) + 0.018 * sampleNoise(u, v, 70));

const shadeLawn: Shader = (u, v) => {
  const dryness = 0.014 * sampleNoise(u, v, 4) + 0.02 * sampleNoise(u, v, 13);
  const tone =
    0.82 + 0.035 * sampleNoise(u, v, 34) + 0.06 * sampleNoise(u, v, 90) + 0.1 * sampleNoise(u, v, 210);
  return [tone + dryness * 1.6, tone + dryness, tone];
};

/** A pane that reflects the sky at its top, with the folds of a curtain behind it. */
const shadeGlazing: Shader = (u, v) => {
  const reflection = 0.5 * (1 - v) ** 1.3 + 0.14 * u;
  const curtain = u < 0.16 ? 0.2 + 0.05 * sampleNoise(u, v, 50, 0.4) : 0;
  return [
    0.2 + reflection * 0.62 + curtain,
    0.23 + reflection * 0.72 + curtain * 0.9,
    0.24 + reflection * 0.8 + curtain * 0.8,
  ];
};

/** The opacity of a contact shadow, easing from the centre to zero at the edge. */
const shadeContactShadow: Shader = (u, v) => {
  const closeness = Math.max(0, 1 - 2.1 * Math.hypot(u - 0.5, v - 0.5));
  return createGrey(0.42 * closeness ** 2);
};

async function drawTexture(width: number, height: number, shade: Shader, quality = 80): Promise<string> {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const color = shade(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height);
    pixels.set(
      color.map((channel) => channel * 255),
      index * 3,
    );
  }
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality })
    .toBuffer();
  return jpeg.toString('base64');
}

const textures: Record<TextureName, string> = {
  wood: await drawTexture(512, 512, shadeWood),
  paving: await drawTexture(1024, 1024, shadePaving),
  lawn: await drawTexture(512, 512, shadeLawn, 45),
  plaster: await drawTexture(256, 256, shadePlaster),
  glazing: await drawTexture(256, 256, shadeGlazing, 96),
  shadow: await drawTexture(128, 128, shadeContactShadow, 100),
};
await writeFile(
  join(ROOT_DIRECTORY, 'packages/scene/src/textures/textures.json'),
  `${JSON.stringify(textures, null, 2)}\n`,
);
