// Draws the scene's textures into packages/scene. Run it with `npx tsx dev/artwork/draw-textures.ts`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getPseudoRandom } from '@pergola/scene/build';
import type { TextureName } from '@pergola/scene/format';
import sharp from 'sharp';
import { createNoise4D } from 'simplex-noise';

import { ROOT_DIRECTORY } from '../server/environment';
import { drawHedge, drawTreeLine } from './draw-leaves';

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

/** Three by four slabs of travertine in a running bond, each in its own tone. */
const shadePaving: Shader = (u, v) => {
  const rowIndex = Math.floor(v * 4);
  const column = (u * 3 + (rowIndex % 2) / 2) % 3;
  if ((v * 4) % 1 < 2.5 / 256 || column % 1 < 2.5 / 341) return createGrey(0.62);
  const offset = getPseudoRandom(rowIndex * 3 + Math.floor(column));
  const veins =
    0.024 * sampleNoise(u + offset, v + offset, 4, 11) + 0.018 * sampleNoise(u + offset, v, 12, 46);
  const tone = 0.87 + 0.075 * offset + veins + 0.012 * sampleNoise(u, v, 60) + 0.016 * sampleNoise(u, v, 190);
  return [tone, tone + veins * 0.15, tone - 0.01 + veins * 0.45];
};

/** Eight courses of chiselled limestone, with blocks of two lengths. */
const shadeStone: Shader = (u, v) => {
  const rowIndex = Math.floor(v * 8);
  const blockCount = 3 + (rowIndex % 2);
  const column = ((u + getPseudoRandom(rowIndex + 40)) % 1) * blockCount;
  if ((v * 8) % 1 < 1 / 64 || column % 1 < blockCount / 512) return [0.72, 0.7, 0.67];
  const offset = getPseudoRandom(rowIndex * 4 + Math.floor(column));
  const clouds =
    0.016 * sampleNoise(u + offset, v + offset, 7, 14) + 0.012 * sampleNoise(u, v + offset, 34, 50);
  const tone = 0.97 - 0.06 * offset ** 2 + clouds + 0.02 * sampleNoise(u, v, 150);
  return [tone, tone - 0.012 * offset ** 2, tone - 0.035 * offset ** 2 + clouds * 0.4];
};

/** The share of the panorama's height that is above the horizon. The viewer's shader has the same value. */
const HORIZON_V = 0.75;

const shadeSky: Shader = (u, v) => {
  if (v > HORIZON_V) return [0.22, 0.27, 0.2];
  const height = 1 - v / HORIZON_V;
  const billows = [1, 2, 4, 8].reduce(
    (sum, octave) => sum + sampleNoise(u, v, 2.2 * octave, 3.6 * octave) / octave,
    0,
  );
  const cloud = Math.min(1, Math.max(0, billows - 0.25)) * Math.min(1, 4 * v);
  const clearness = height ** 0.8 * (1 - 0.85 * cloud);
  return [0.95 - 0.48 * clearness, 0.96 - 0.3 * clearness, 0.97 - 0.09 * clearness];
};

const shadePlaster: Shader = (u, v) =>
  createGrey(0.97 + 0.005 * sampleNoise(u, v, 5) + 0.018 * sampleNoise(u, v, 70));

const shadeLawn: Shader = (u, v) => {
  const dryness = 0.022 * sampleNoise(u, v, 4) + 0.024 * sampleNoise(u, v, 13);
  const tone =
    0.78 + 0.05 * sampleNoise(u, v, 34) + 0.1 * sampleNoise(u, v, 90) + 0.14 * sampleNoise(u, v, 210);
  return [tone + dryness * 1.8, tone + dryness, tone];
};

/** A pane that reflects sky and trees, in front of a dark room with a sheer curtain at each side. */
const shadeGlazing: Shader = (u, v) => {
  const treeTop =
    0.36 + 0.13 * sampleNoise(u, 0, 3) + 0.07 * sampleNoise(u, v, 12, 8) + 0.04 * sampleNoise(u, v, 40, 26);
  const sky = Math.min(1, Math.max(0, (treeTop - v) * 9 + 0.5)) * (0.3 - 0.25 * v);
  const floor = Math.min(1, Math.max(0, (v - 0.7) * 9)) * 0.13;
  const isCurtain = u < 0.15 + 0.01 * v || u > 0.9;
  const curtain = isCurtain ? 0.3 + 0.075 * sampleNoise(u, v, 60, 0.4) : 0;
  const room = 0.19 + 0.015 * sampleNoise(u, v, 9) + floor + curtain;
  return [room + sky * 0.85, room * 0.96 + 0.025 + sky * 0.92, room * 0.88 + 0.035 + sky * 1.12];
};

/** The opacity of a contact shadow, easing from the centre to zero at the edge. */
const shadeContactShadow: Shader = (u, v) => {
  const closeness = Math.max(0, 1 - 2.1 * Math.hypot(u - 0.5, v - 0.5));
  return createGrey(0.42 * closeness ** 2);
};

async function drawTexture(
  width: number,
  height: number,
  shade: Shader,
  quality = 80,
  overlaySvg = '',
): Promise<string> {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const color = shade(((index % width) + 0.5) / width, (Math.floor(index / width) + 0.5) / height);
    pixels.set(
      color.map((channel) => channel * 255),
      index * 3,
    );
  }
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .composite(overlaySvg ? [{ input: Buffer.from(overlaySvg) }] : [])
    .jpeg({ quality })
    .toBuffer();
  return jpeg.toString('base64');
}

const textures: Record<TextureName, string> = {
  wood: await drawTexture(512, 512, shadeWood),
  paving: await drawTexture(1024, 1024, shadePaving, 65),
  stone: await drawTexture(512, 512, shadeStone),
  hedge: await drawTexture(512, 512, () => [0.1, 0.13, 0.08], 40, drawHedge(512)),
  panorama: await drawTexture(1024, 512, shadeSky, 60, drawTreeLine(1024, 512, 512 * HORIZON_V)),
  lawn: await drawTexture(512, 512, shadeLawn, 30),
  plaster: await drawTexture(256, 256, shadePlaster),
  glazing: await drawTexture(256, 256, shadeGlazing, 90),
  shadow: await drawTexture(128, 128, shadeContactShadow, 100),
};
await writeFile(
  join(ROOT_DIRECTORY, 'packages/scene/src/textures/textures.json'),
  `${JSON.stringify(textures, null, 2)}\n`,
);
