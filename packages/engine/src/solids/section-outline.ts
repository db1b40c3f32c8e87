import type { Point2 } from '../model/geometry';
import type { Section } from '../model/item';

type Coordinates = [x: number, y: number];

const ROD_SIDE_COUNT = 12;
/** A flange is thicker than the box's wall; this only affects how it is drawn. */
const FLANGE_WALL_FACTOR = 2;

/** Completes the right half of a symmetric outline, given from bottom to top. */
function mirrorHalf(half: Coordinates[]): Coordinates[] {
  return [...half, ...half.map(([x, y]): Coordinates => [-x, y]).reverse()];
}

function listCoordinates(section: Section): Coordinates[] {
  const x = section.widthMm / 2;
  const y = section.heightMm / 2;
  const wall = Math.min(Math.max(Number(section.wallThicknessMm), 1), x / 4, y / 4);
  switch (section.shape) {
    case 'box':
    case 'sheet':
      return mirrorHalf([
        [x, -y],
        [x, y],
      ]);
    case 'double-t': {
      const webX = Math.min((section.webWidthMm ?? x) / 2, x - wall);
      const flangeY = y - FLANGE_WALL_FACTOR * wall;
      return mirrorHalf([
        [x, -y],
        [x, -flangeY],
        [webX, -flangeY],
        [webX, flangeY],
        [x, flangeY],
        [x, y],
      ]);
    }
    case 'gutter':
      return mirrorHalf([
        [x, -y],
        [x, y],
        [x - wall, y],
        [x - wall, wall - y],
      ]);
    case 'blade':
      return mirrorHalf([
        [0.85 * x, -y],
        [x, -0.3 * y],
        [x, 0.3 * y],
        [0.55 * x, y],
      ]);
    case 'angle':
      return [
        [-x, -y],
        [wall - x, -y],
        [wall - x, y - wall],
        [x, y - wall],
        [x, y],
        [-x, y],
      ];
    case 'rod':
      return Array.from({ length: ROD_SIDE_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / ROD_SIDE_COUNT;
        return [x * Math.cos(angle), y * Math.sin(angle)];
      });
  }
}

/** The outer contour of a section: anticlockwise, centred on its bounding box, with y along its height. */
export function getSectionOutline(section: Section): Point2[] {
  return listCoordinates(section).map(([x, y]) => ({ x, y }));
}
