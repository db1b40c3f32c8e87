import type { Assembly, Part, Placement } from '../model/assembly';
import type { Bounds, PieceSolid, Plane, Point2, Point3 } from '../model/geometry';
import { getSectionOutline } from './section-outline';
import { trimTips, type Prism } from './trim-tips';
import { addScaled, getCrossProduct, getDotProduct, normalizeVector } from './vectors';

const ORIGIN: Point3 = { x: 0, y: 0, z: 0 };

function projectOntoCut(outline: Point2[], frame: PieceSolid['frame'], { point, normal }: Plane): Point3[] {
  const axisComponent = getDotProduct(frame.axis, normal);
  return outline.map(({ x, y }) => {
    const offset = addScaled(addScaled(ORIGIN, frame.across, x), frame.up, y);
    return addScaled(addScaled(point, offset, 1), frame.axis, -getDotProduct(offset, normal) / axisComponent);
  });
}

/** The solid of piece `index` in the row that `placement` describes. */
export function getPieceSolid(part: Pick<Part, 'section'>, placement: Placement, index = 0): PieceSolid {
  const start = addScaled(placement.start, placement.step, index);
  const end = addScaled(placement.end, placement.step, index);
  const axis = normalizeVector(addScaled(end, start, -1));
  const across = normalizeVector(getCrossProduct(placement.up, axis));
  const frame = { origin: start, axis, across, up: getCrossProduct(axis, across) };
  const startPlane = {
    point: start,
    normal: normalizeVector(placement.startNormal ?? addScaled(ORIGIN, axis, -1)),
  };
  const endPlane = { point: end, normal: normalizeVector(placement.endNormal ?? axis) };

  if (placement.panel !== undefined) {
    const startFace = placement.panel.map((point) => addScaled(point, placement.step, index));
    const endFace = startFace.map((point) => ({ ...point, z: point.z + part.section.heightMm }));
    const outline = startFace.map(({ x, y }) => ({ x, y }));
    return { frame, startPlane, endPlane, outline, startFace, endFace, corners: [...startFace, ...endFace] };
  }

  const section = { ...part.section, widthMm: placement.coverWidthMm ?? part.section.widthMm };
  const extrude = (outline: Point2[]): Prism => ({
    outline,
    startFace: projectOntoCut(outline, frame, startPlane),
    endFace: projectOntoCut(outline, frame, endPlane),
  });
  const buildPrism = (outline: Point2[]): Prism =>
    placement.tipTrims ? trimTips(outline, extrude, axis, placement.tipTrims) : extrude(outline);
  const { outline, startFace, endFace } = buildPrism(getSectionOutline(section));
  const hull = buildPrism(getSectionOutline({ ...section, shape: 'box' }));
  return {
    frame,
    startPlane,
    endPlane,
    outline,
    startFace,
    endFace,
    corners: [...hull.startFace, ...hull.endFace],
  };
}

/** The box around every piece; a point at the origin when there is none. */
export function getAssemblyBounds({ parts }: Pick<Assembly, 'parts'>): Bounds {
  const corners = parts.flatMap((part) =>
    part.placements.flatMap((placement) =>
      [...new Set([0, placement.count - 1])].flatMap(
        (index) => getPieceSolid(part, placement, index).corners,
      ),
    ),
  );
  const min = { ...(corners[0] ?? ORIGIN) };
  const max = { ...min };
  for (const corner of corners) {
    for (const axis of ['x', 'y', 'z'] as const) {
      min[axis] = Math.min(min[axis], corner[axis]);
      max[axis] = Math.max(max[axis], corner[axis]);
    }
  }
  return { min, max };
}
