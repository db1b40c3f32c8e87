import { getPieceSolid, type Assembly, type Part, type Placement, type Point3 } from '@pergola/engine';

import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  RADIANS_PER_DEGREE,
  scaleVector,
  subtractVectors,
  type SceneMesh,
  type SceneRow,
} from '../format';
import { convertToMetres, type PointConverter } from './coordinates';
import { getPartMaterial } from './materials';
import { createMesh, createRow, UV_STEP } from './mesh';
import { buildPrism } from './shapes/prism';

/** Turns a row of closed blades about their own axes. Once open they no longer lap, so their whole width shows. */
function openBlades(placement: Placement, angleRad: number): Placement {
  const axis = normalizeVector(
    subtractVectors(convertToMetres(placement.end), convertToMetres(placement.start)),
  );
  const up = normalizeVector(convertToMetres(placement.up));
  const [x, z, y] = addVectors(
    scaleVector(up, Math.cos(angleRad)),
    scaleVector(getCrossProduct(up, axis), Math.sin(angleRad)),
  );
  return { ...placement, up: { x, y, z }, coverWidthMm: undefined };
}

function buildRow(
  part: Part,
  placement: Placement,
  rowIndex: number,
  convertPoint: PointConverter,
): SceneRow {
  const { startFace, endFace } = getPieceSolid(part, placement, 0);
  const edges = startFace.map((start, index) => ({
    start: convertPoint(start),
    end: convertPoint(endFace[index] as Point3),
  }));
  const geometry = buildPrism(edges, [(rowIndex * UV_STEP[1]) % 1, (rowIndex * UV_STEP[0]) % 1]);
  return createRow(geometry, {
    count: placement.count,
    step: convertToMetres(placement.step),
    mark: part.mark,
    code: part.itemCode,
  });
}

/** One mesh per material, however many pieces there are. */
export function buildPartMeshes(
  assembly: Assembly,
  bladeAngleDeg: number,
  convertPoint: PointConverter,
): SceneMesh[] {
  const meshes = new Map<string, SceneMesh>();
  for (const part of assembly.parts) {
    const material = getPartMaterial(part);
    const key = JSON.stringify(material);
    const mesh = meshes.get(key) ?? createMesh(material, []);
    meshes.set(key, mesh);
    for (const closedPlacement of part.placements) {
      const isOpen = part.role === 'blade' && bladeAngleDeg > 0;
      const placement = isOpen
        ? openBlades(closedPlacement, bladeAngleDeg * RADIANS_PER_DEGREE)
        : closedPlacement;
      mesh.rows.push(buildRow(part, placement, mesh.rows.length, convertPoint));
    }
  }
  return [...meshes.values()];
}
