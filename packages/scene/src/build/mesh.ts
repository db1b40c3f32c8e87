import {
  addVectors,
  mapVectors,
  ORIGIN,
  rotateAboutY,
  scaleVector,
  type Bounds,
  type Geometry,
  type Plane,
  type SceneMaterial,
  type SceneMesh,
  type SceneRow,
  type Vector3,
} from '../format';

/** Irrational shifts, so that no two pieces of a row show the same grain. */
export const UV_STEP: [number, number] = [0.618, 0.414];
/** Four decimal places are a tenth of a millimetre, and keep the JSON that devices decode short. */
const PRECISION = 10_000;

function roundValues(values: number[]): number[] {
  return values.map((value) => Math.round(value * PRECISION) / PRECISION);
}

export function createEmptyGeometry(): Geometry {
  return { positions: [], normals: [], uvs: [], indices: [] };
}

export function createRow(
  geometry: Geometry,
  fields: Partial<Pick<SceneRow, 'count' | 'step' | 'mark' | 'code'>> = {},
): SceneRow {
  return {
    positions: roundValues(geometry.positions),
    normals: roundValues(geometry.normals),
    uvs: roundValues(geometry.uvs),
    indices: geometry.indices,
    count: 1,
    step: ORIGIN,
    uvStep: UV_STEP,
    mark: null,
    code: null,
    ...fields,
  };
}

export function moveRow(row: SceneRow, offset: Vector3): SceneRow {
  return {
    ...row,
    positions: roundValues(row.positions.map((value, index) => value + (offset[index % 3] as number))),
  };
}

export function createMesh(
  material: SceneMaterial,
  rows: SceneRow[],
  hiddenBehind: Plane | null = null,
): SceneMesh {
  return {
    material,
    rows,
    hiddenBehind,
    castsShadow: material.opacity === 1 && material.opacityTexture === null,
  };
}

export function createSceneryMesh(
  material: SceneMaterial,
  geometries: Geometry[],
  hiddenBehind?: Plane,
): SceneMesh {
  return createMesh(
    material,
    geometries.map((geometry) => createRow(geometry)),
    hiddenBehind,
  );
}

/** Scales about the origin, turns about the Y axis, then moves. */
export function transformGeometry(
  geometry: Geometry,
  { offset, yawRad = 0, scale = 1 }: { offset: Vector3; yawRad?: number; scale?: number },
): Geometry {
  return {
    ...geometry,
    positions: mapVectors(geometry.positions, (position) =>
      addVectors(rotateAboutY(scaleVector(position, scale), yawRad), offset),
    ),
    normals: mapVectors(geometry.normals, (normal) => rotateAboutY(normal, yawRad)),
  };
}

export function measureBounds(meshes: SceneMesh[]): Bounds {
  const rows = meshes.flatMap((mesh) => mesh.rows);
  if (rows.length === 0) return { min: ORIGIN, max: ORIGIN };
  const min: Vector3 = [Infinity, Infinity, Infinity];
  const max: Vector3 = [-Infinity, -Infinity, -Infinity];
  for (const { positions, step, count } of rows) {
    for (const axis of [0, 1, 2] as const) {
      const lastShift = step[axis] * (count - 1);
      const [lowShift, highShift] = [Math.min(0, lastShift), Math.max(0, lastShift)];
      for (let offset = axis; offset < positions.length; offset += 3) {
        const value = positions[offset] as number;
        if (value + lowShift < min[axis]) min[axis] = value + lowShift;
        if (value + highShift > max[axis]) max[axis] = value + highShift;
      }
    }
  }
  return { min, max };
}
