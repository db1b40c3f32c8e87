import { describe, expect, test } from 'vitest';

import { getCrossProduct, getDotProduct, readVector, subtractVectors } from '../format';
import { assembleDesign, SAMPLE_DESIGNS } from '../testing/assemblies';
import { buildHighlight } from './build-highlight';
import { buildScene } from './build-scene';
import { measureBounds } from './mesh';

function findFirstPiece(assembly, role, options = {}) {
  const { mark } = assembly.parts.find((part) => part.role === role);
  const mesh = buildScene(assembly, { surroundings: 'none', ...options }).meshes.find(({ rows }) =>
    rows.some((row) => row.mark === mark),
  );
  const row = mesh.rows.find((candidate) => candidate.mark === mark);
  return { mesh, row, bounds: measureBounds([{ ...mesh, rows: [{ ...row, count: 1 }] }]) };
}

function countInwardTriangles({ positions, normals, indices }) {
  let inwardCount = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [first, second, third] = indices
      .slice(offset, offset + 3)
      .map((index) => readVector(positions, index));
    const faceNormal = getCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
    if (getDotProduct(faceNormal, readVector(normals, indices[offset])) < -1e-7) inwardCount++;
  }
  return inwardCount;
}

describe.for(Object.entries(SAMPLE_DESIGNS))('%s', ([, design]) => {
  const assembly = assembleDesign(design);
  const scene = buildScene(assembly, { surroundings: 'terrace' });
  const profileRows = scene.meshes.flatMap((mesh) => mesh.rows).filter((row) => row.code !== null);

  test('every piece of the assembly is drawn once', () => {
    expect(assembly.parts).not.toEqual([]);
    for (const { mark, count } of assembly.parts) {
      expect(profileRows.filter((row) => row.mark === mark).reduce((sum, row) => sum + row.count, 0)).toBe(
        count,
      );
    }
  });

  test('every triangle faces the way of its normals', () => {
    expect(profileRows.filter((row) => countInwardTriangles(row) > 0).map((row) => row.mark)).toEqual([]);
  });

  test('every coordinate is finite, so that the scene survives JSON', () => {
    const values = scene.meshes.flatMap(({ rows }) =>
      rows.flatMap((row) => [...row.positions, ...row.normals, ...row.uvs]),
    );
    expect(values.every(Number.isFinite)).toBe(true);
  });
});

test('the number of meshes does not grow with the number of slats', () => {
  const countMeshes = (design) =>
    buildScene(assembleDesign(design), { surroundings: 'terrace' }).meshes.length;
  expect(countMeshes({ widthMm: 12_000, depthMm: 12_000, slatGapMm: 0 })).toBe(countMeshes({}));
});

test("a wall-mounted pergola's origin is the middle of the wall's foot", () => {
  const { min, max } = buildScene(assembleDesign(), { surroundings: 'none' }).bounds;
  expect([min[0], max[0], min[2], max[2]]).toEqual([-2, 2, 0, 3].map((value) => expect.closeTo(value, 3)));
});

test('a 40 mm front beam is mitred: its inner face is 80 mm shorter than its outer face', () => {
  const { row } = findFirstPiece(assembleDesign(), 'front-beam');
  const getFaceLength = (z) =>
    2 * Math.max(...row.positions.filter((_, index) => index % 3 === 0 && row.positions[index + 2] === z));
  expect([getFaceLength(3), getFaceLength(2.96)]).toEqual([4, 3.92]);
});

test.for(['post', 'front-beam', 'divider'])('wood grain runs along a %s', (role) => {
  const { row } = findFirstPiece(assembleDesign({ finish: 'woodgrain', colorCode: 'oak' }), role);
  // The first two vertices are the ends of one lengthwise edge.
  const [startU, startV, endU, endV] = row.uvs;
  expect(endU - startU).toBeGreaterThan(1);
  expect(endV).toBe(startV);
});

test('a 210 × 40 blade that is opened to 90° stands on its edge', () => {
  const { min, max } = findFirstPiece(assembleDesign({ roofType: 'louvers' }), 'blade', {
    bladeAngleDeg: 90,
  }).bounds;
  expect(max[1] - min[1]).toBeCloseTo(0.21, 3);
});

test('polycarbonate lets the sun through', () => {
  const { mesh } = findFirstPiece(assembleDesign({ roofType: 'solid' }), 'sheet');
  expect(mesh.material.opacity).toBeLessThan(1);
  expect(mesh.castsShadow).toBe(false);
});

test('a highlight surrounds the tapped piece of a row', () => {
  const { row, bounds } = findFirstPiece(assembleDesign(), 'slat');
  const highlightBounds = measureBounds([buildHighlight(row, 10)]);
  // Ten pitches of a 70 slat and a 20 gap, less the 3 mm shell.
  expect(highlightBounds.min[2] - bounds.min[2]).toBeCloseTo(0.9 - 0.003, 2);
});

test('a design that cannot be built gives an empty scene', () => {
  expect(buildScene(assembleDesign({ widthMm: 500 }), { surroundings: 'terrace' }).meshes).toEqual([]);
});

test('no hedge is drawn between the pergola and a camera outside the garden', () => {
  const { meshes } = buildScene(assembleDesign(), { surroundings: 'terrace' });
  const visibleHedges = meshes.filter(
    ({ material, hiddenBehind }) =>
      material.colorTexture === 'hedge' &&
      getDotProduct(subtractVectors([30, 2, 30], hiddenBehind.point), hiddenBehind.normal) > 0,
  );

  // Only the left and the back hedge remain.
  expect(visibleHedges.map(({ hiddenBehind }) => hiddenBehind.normal.map(Math.round))).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);
});
