import type { ColorName } from '../../../ui';

/** In centimetres: along the wall, out from it, and up. */
type Point = [x: number, y: number, z: number];

interface Shape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  opacity?: number;
}

const WIDTH = 400;
const DEPTH = 300;
const HEIGHT = 250;
/** How far along the wall the sun shifts the roof's shade. */
const SHADE_OFFSET = 62;

/** An axonometric view from above the front corner. */
function projectPoint([x, y, z]: Point): [number, number] {
  return [x * 0.94 - y * 0.66, x * 0.24 + y * 0.36 - z];
}

function traceLine(...points: Point[]): string {
  return `M${points.map((point) => projectPoint(point).join(' ')).join('L')}`;
}

function traceHorizontalFace([x, y, z]: Point, width: number, depth: number): string {
  return `${traceLine([x, y, z], [x + width, y, z], [x + width, y + depth, z], [x, y + depth, z])}Z`;
}

function traceVerticalFace([x, y, z]: Point, [width, depth, height]: Point): string {
  const [endX, endY] = [x + width, y + depth];
  return `${traceLine([x, y, z], [endX, endY, z], [endX, endY, z + height], [x, y, z + height])}Z`;
}

function drawBox(
  [x, y, z]: Point,
  [width, depth, height]: Point,
  [top, front, side]: ColorName[],
  stroke: ColorName,
): Shape[] {
  return [
    { path: traceHorizontalFace([x, y, z + height], width, depth), fill: top, stroke },
    { path: traceVerticalFace([x, y + depth, z], [width, 0, height]), fill: front, stroke },
    { path: traceVerticalFace([x + width, y, z], [0, depth, height]), fill: side, stroke },
  ];
}

function drawMasonry(origin: Point, size: Point): Shape[] {
  return drawBox(origin, size, ['surface', 'background', 'rule'], 'border');
}

function drawProfile(origin: Point, size: Point): Shape[] {
  return drawBox(origin, size, ['border', 'textMuted', 'text'], 'text');
}

function listOffsets(first: number, step: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

const SLAT_OFFSETS = listOffsets(24, 22, 12);

const PAVING_JOINTS = [
  ...listOffsets(0, 50, 10).map((x) => traceLine([x, 0, 0], [x, 400, 0])),
  ...listOffsets(50, 50, 7).map((y) => traceLine([-50, y, 0], [500, y, 0])),
];

const SHADE = [
  ...[0, ...SLAT_OFFSETS].map((y) => traceHorizontalFace([SHADE_OFFSET, y, 0], WIDTH, 12)),
  ...[0, WIDTH - 10].map((x) => traceHorizontalFace([SHADE_OFFSET + x, 0, 0], 10, DEPTH)),
  traceHorizontalFace([0, DEPTH - 12, 0], WIDTH + SHADE_OFFSET, 12),
];

const DIMENSIONS: { from: Point; to: Point; label: Point; lengthCm: number; angle: number }[] = [
  { from: [0, 450, 0], to: [WIDTH, 450, 0], label: [WIDTH / 2, 450, -26], lengthCm: WIDTH, angle: 14.3 },
  { from: [545, 0, 0], to: [545, DEPTH, 0], label: [555, DEPTH / 2, -22], lengthCm: DEPTH, angle: -28.6 },
  {
    from: [-90, DEPTH, 0],
    to: [-90, DEPTH, HEIGHT],
    label: [-101, DEPTH, HEIGHT / 2],
    lengthCm: HEIGHT,
    angle: -90,
  },
];

const EXTENSION_LINES = [
  ...[0, WIDTH].map((x) => traceLine([x, DEPTH + 12, 0], [x, 464, 0])),
  ...[0, DEPTH].map((y) => traceLine([WIDTH + 10, y, 0], [556, y, 0])),
  ...[0, HEIGHT].map((z) => traceLine([-8, DEPTH, z], [-100, DEPTH, z])),
];

function traceTick(point: Point): string {
  return `${traceLine(point)}m-4 -7l8 14`;
}

/** A slatted pergola against a house wall, from back to front. */
export const YARD_SHAPES: Shape[] = [
  ...drawMasonry([-50, -20, -10], [550, 420, 10]),
  { path: PAVING_JOINTS.join(''), stroke: 'rule' },
  { path: SHADE.join(''), fill: 'scrim', opacity: 0.28 },
  ...drawMasonry([-50, -20, 0], [550, 20, 320]),
  ...listOffsets(110, 85, 3).map((x): Shape => ({
    path: traceVerticalFace([x, 0, 0], [85, 0, 210]),
    fill: 'infoSoft',
    stroke: 'textMuted',
  })),
  { path: EXTENSION_LINES.join(''), stroke: 'border', opacity: 0.7 },
  ...drawProfile([0, DEPTH - 12, 0], [12, 12, HEIGHT - 16]),
  ...drawProfile([WIDTH - 12, DEPTH - 12, 0], [12, 12, HEIGHT - 16]),
  ...drawProfile([0, 0, HEIGHT - 16], [WIDTH, 6, 16]),
  ...drawProfile([0, 6, HEIGHT - 16], [6, DEPTH - 12, 16]),
  ...SLAT_OFFSETS.flatMap((y) =>
    drawBox([6, y, HEIGHT - 5], [WIDTH - 12, 8, 3], ['brand', 'accent', 'accent'], 'accent'),
  ),
  ...drawProfile([WIDTH - 6, 6, HEIGHT - 16], [6, DEPTH - 12, 16]),
  ...drawProfile([0, DEPTH - 6, HEIGHT - 16], [WIDTH, 6, 16]),
  {
    path: DIMENSIONS.map(({ from, to }) => traceLine(from, to) + traceTick(from) + traceTick(to)).join(''),
    stroke: 'text',
  },
];

export const YARD_LABELS = DIMENSIONS.map(({ label, lengthCm, angle }) => ({
  text: String(lengthCm * 10),
  transform: `translate(${projectPoint(label).join(' ')}) rotate(${angle})`,
}));

export const YARD_VIEW_BOX = '-340 -350 885 645';
