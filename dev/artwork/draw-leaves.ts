// Foliage as SVG. Leaves are drawn from the deepest and darkest to the nearest and brightest.
import { getPseudoRandom } from '@pergola/scene/build';

let randomIndex = 0;

function getRandom(min: number, max: number): number {
  return min + (max - min) * getPseudoRandom(randomIndex++);
}

function drawLeaf(x: number, y: number, size: number, [hue, saturation, lightness]: number[]): string {
  const fill = `hsl(${hue?.toFixed()},${saturation?.toFixed()}%,${lightness?.toFixed()}%)`;
  return `<ellipse rx="${size}" ry="${size * getRandom(0.3, 0.6)}" fill="${fill}" transform="translate(${x} ${y}) rotate(${getRandom(0, 180)})"/>`;
}

/** Repeats `leaves` around the image, so that it tiles. */
function drawTile(width: number, height: number, leaves: string[], rowOffsets: number[]): string {
  const copies = rowOffsets.flatMap((y) =>
    [-width, 0, width].map((x) => `<use href="#leaves" x="${x}" y="${y}"/>`),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><defs><g id="leaves">${leaves.join('')}</g></defs>${copies.join('')}</svg>`;
}

export function drawHedge(size: number): string {
  const sprigCount = 900;
  const leaves = Array.from({ length: sprigCount }, (_, index) => {
    const [x, y] = [getRandom(0, size), getRandom(0, size)];
    const lightness = 17 + 29 * (index / sprigCount) ** 1.5;
    return Array.from({ length: 14 }, () => {
      const rise = getRandom(-1, 1);
      const color = [getRandom(72, 98), getRandom(22, 36), lightness * (getRandom(0.75, 1.25) + 0.25 * rise)];
      return drawLeaf(x + getRandom(-17, 17), y - 17 * rise, getRandom(3.5, 6.5), color);
    });
  });
  return drawTile(size, size, leaves.flat(), [-size, 0, size]);
}

/** A crown is clumps of leaves, each lit from the upper left. `haze` from 0 to 1 pales a distant one. */
function drawCrown(x: number, y: number, radius: number, haze: number): string[] {
  const hue = getRandom(70, 98) + 16 * haze;
  return Array.from({ length: 46 }, (_, index) => {
    const [angle, distance] = [getRandom(0, 2 * Math.PI), Math.sqrt(1 - index / 46)];
    const [clumpX, clumpY] = [Math.cos(angle) * distance, Math.sin(angle) * distance];
    return Array.from({ length: 110 }, () => {
      const [leafAngle, leafDistance] = [getRandom(0, 2 * Math.PI), getRandom(0, 1) ** 0.6];
      const [leafX, leafY] = [Math.cos(leafAngle) * leafDistance, Math.sin(leafAngle) * leafDistance];
      const light = 1 - 0.3 * clumpY - 0.18 * clumpX - 0.42 * leafY - 0.12 * leafX + getRandom(-0.2, 0.2);
      const color = [hue - 10 * light, 22 - 15 * haze, (31 - 18 * haze) * light + 46 * haze];
      return drawLeaf(
        x + radius * (clumpX + 0.34 * leafX),
        y + radius * (0.9 * clumpY + 0.24 * leafY),
        getRandom(1.6, 3.2),
        color,
      );
    });
  }).flat();
}

/** Rows of trees that stand on the horizon at `horizonY`. */
export function drawTreeLine(width: number, height: number, horizonY: number): string {
  const treeCount = 8;
  const rows = [
    { haze: 0.7, rise: 46 },
    { haze: 0.35, rise: 14 },
    { haze: 0.25, rise: -48 },
    { haze: 0.2, rise: -115 },
  ];
  const leaves = rows.flatMap(({ haze, rise }, rowIndex) =>
    Array.from({ length: treeCount }, (_, index) => {
      const x = ((index + rowIndex / 2 + getRandom(-0.25, 0.25)) * width) / treeCount;
      return drawCrown(x, horizonY - rise + getRandom(-32, 32), getRandom(52, 82), haze);
    }).flat(),
  );
  return drawTile(width, height, leaves, [0]);
}
