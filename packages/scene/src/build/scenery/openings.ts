// Openings are built in a wall that runs along +X from the origin and faces +Z.
import type { Geometry, SceneMaterial } from '../../format';
import { MATERIALS } from '../materials';
import { buildBox } from '../shapes/box';

export type Surface = [SceneMaterial, Geometry[]];

interface Opening {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

const DOOR = { maxWidth: 3.6, maxHeight: 2.15, margin: 0.6, headroom: 0.25 };
const WINDOW = { width: 1.7, height: 1.2, belowWallTop: 0.55, spacing: 3.2 };
const PANE_WIDTH = 1.1;
const FRAME_WIDTH = 0.05;
/** A stone border that stands out of the wall, so that the glass lies in its shadow. */
const SURROUND = { width: 0.09, depth: 0.075 };

function buildFrame({ left, right, bottom, top }: Opening): Geometry[] {
  const paneCount = Math.round((right - left) / PANE_WIDTH);
  const stiles = Array.from({ length: paneCount + 1 }, (_, index) => {
    const x = left + (index * (right - left - FRAME_WIDTH)) / paneCount;
    return buildBox([x, bottom, -0.01], [x + FRAME_WIDTH, top, 0.035]);
  });
  const rails = [bottom, top - FRAME_WIDTH].map((y) =>
    buildBox([left, y, -0.01], [right, y + FRAME_WIDTH, 0.038]),
  );
  return [...stiles, ...rails];
}

function buildSurround({ left, right, bottom, top }: Opening): Geometry[] {
  const { width, depth } = SURROUND;
  return [
    ...[left - width, right].map((x) => buildBox([x, bottom, -0.01], [x + width, top, depth])),
    ...[bottom - width + 0.01, top].map((y) =>
      buildBox([left - width, y, -0.01], [right + width, y + width, depth + 0.01]),
    ),
  ];
}

function buildPane({ left, right, bottom, top }: Opening): Geometry {
  return buildBox([left, bottom, -0.01], [right, top, 0.012], { textureSize: 'fit' });
}

/** A sliding door in the middle of the pergola's wall; none if the wall is too short. */
export function listDoors(wallLength: number, frameHeight: number): Opening[] {
  const width = Math.min(DOOR.maxWidth, wallLength - 2 * DOOR.margin);
  const top = Math.min(DOOR.maxHeight, frameHeight - DOOR.headroom);
  return width < PANE_WIDTH
    ? []
    : [{ left: (wallLength - width) / 2, right: (wallLength + width) / 2, bottom: 0, top }];
}

export function listUpperWindows(wallLeft: number, wallRight: number, wallTop: number): Opening[] {
  const count = Math.floor((wallRight - wallLeft) / WINDOW.spacing);
  const top = wallTop - WINDOW.belowWallTop;
  return Array.from({ length: count }, (_, index) => {
    const left = wallLeft + ((index + 0.5) * (wallRight - wallLeft)) / count - WINDOW.width / 2;
    return { left, right: left + WINDOW.width, bottom: top - WINDOW.height, top };
  });
}

export function buildOpenings(openings: Opening[]): Surface[] {
  if (openings.length === 0) return [];
  return [
    [MATERIALS.darkMetal, openings.flatMap(buildFrame)],
    [MATERIALS.plaster, openings.flatMap(buildSurround)],
    [MATERIALS.glazing, openings.map(buildPane)],
  ];
}
