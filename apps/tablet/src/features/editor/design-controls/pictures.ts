import type { Mount, OutlineShape, RoofType } from '@pergola/engine';

import type { PicturePaths } from './line-picture';

/** Repeats the relative path `shape` along a row. */
function repeatPath(shape: string, row: { x: number; y: number; stepX: number; count: number }): string {
  return Array.from(
    { length: row.count },
    (_, index) => `M${row.x + index * row.stepX} ${row.y}${shape}`,
  ).join('');
}

function drawPlan(path: string): PicturePaths {
  return { shade: path, outline: path };
}

const ROOF_PLANE = 'M4 19L18 6H60L46 19Z';
const FRAME_AND_POSTS = 'M4 19V41M46 19V41M60 6V28M4 22H46L60 9';
const GROUND = 'M4 40H60';

export const ROOF_PICTURES: Record<RoofType, PicturePaths> = {
  slats: {
    outline: ROOF_PLANE + FRAME_AND_POSTS,
    fine: 'M6.8 16.4h42M9.6 13.8h42M12.4 11.2h42M15.2 8.6h42M18 19L32 6M32 19L46 6',
  },
  louvers: {
    outline: `M4 19H46L60 6${FRAME_AND_POSTS}`,
    shade: repeatPath('l-2.5 -3.5l14 -13l2.5 3.5z', { x: 8, y: 19, stepX: 8.8, count: 5 }),
    fine: repeatPath('l-2.5 -3.5l14 -13l2.5 3.5z', { x: 8, y: 19, stepX: 8.8, count: 5 }),
  },
  solid: {
    outline: ROOF_PLANE + FRAME_AND_POSTS,
    shade: ROOF_PLANE,
    fine: 'M22 15.5l6.5 -6M28 15.5l6.5 -6M40 13l3 -2.8',
  },
};

export const MOUNT_PICTURES: Record<Mount, PicturePaths> = {
  wall: {
    outline: 'M14 3V40M14 11H54V15H14M51 15V40',
    shade: 'M7 3h7V40H7Z',
    fine: `${GROUND}M7 11l7 -6M7 18l7 -6M7 25l7 -6M7 32l7 -6M7 39l7 -6`,
  },
  freestanding: { outline: 'M10 11H54V15H10ZM13 15V40M51 15V40', fine: GROUND },
};

export const OUTLINE_PICTURES: Record<OutlineShape, PicturePaths> = {
  rectangle: drawPlan('M9 6H55V38H9Z'),
  trapezoid: drawPlan('M9 6H55V38L9 26Z'),
  l: drawPlan('M9 6H55V22H33V38H9Z'),
  u: drawPlan('M9 6H55V38H41V21H23V38H9Z'),
  quadrilateral: { ...drawPlan('M13 6H51L56 38L8 32Z'), fine: 'M13 6L56 38' },
};
