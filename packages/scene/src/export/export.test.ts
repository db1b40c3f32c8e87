import { getBounds, WebIO } from '@gltf-transform/core';
import { getAssemblyBounds } from '@pergola/engine';
import { strFromU8, unzipSync } from 'fflate';
import { validateBytes } from 'gltf-validator';
import { Box3, Vector3 } from 'three';
import { USDLoader } from 'three/addons/loaders/USDLoader.js';
import { describe, expect, test } from 'vitest';

import { buildScene } from '../build';
import { assembleDesign, SAMPLE_DESIGNS } from '../testing/assemblies';
import { exportGlb, exportUsdz } from '.';

describe.for(Object.entries(SAMPLE_DESIGNS))('%s', ([, design]) => {
  const assembly = assembleDesign(design);
  const scene = buildScene(assembly, { surroundings: 'none', bladeAngleDeg: 0 });

  function getLargestErrorMm(size: number[]) {
    const { min, max } = getAssemblyBounds(assembly);
    return Math.max(
      ...['x', 'z', 'y'].map((axis, index) => Math.abs(max[axis] - min[axis] - size[index] * 1000)),
    );
  }

  test("the GLB passes Khronos's validator", async () => {
    const report = await validateBytes(await exportGlb(scene));
    expect(report.issues.messages).toEqual([]);
  });

  test("the GLB's bounds equal the assembly's within 1 mm", async () => {
    const document = await new WebIO().readBinary(await exportGlb(scene));
    const { min, max } = getBounds(document.getRoot().getDefaultScene());
    expect(getLargestErrorMm(max.map((value, index) => value - min[index]))).toBeLessThan(1);
  });

  test("the USDZ's bounds equal the assembly's within 1 mm", () => {
    const layer = strFromU8(unzipSync(exportUsdz(scene))['pergola.usda']);
    // The loader needs a browser for textures, so materials are unbound first.
    const model = new USDLoader().parse(layer.replace(/rel material:binding.*/g, ''));
    const size = new Box3().setFromObject(model).getSize(new Vector3());
    expect(layer).toContain('metersPerUnit = 1\n');
    expect(getLargestErrorMm(size.toArray())).toBeLessThan(1);
  });
});

test('each file of a USDZ is stored uncompressed at a multiple of 64 bytes', () => {
  const usdz = Buffer.from(
    exportUsdz(buildScene(assembleDesign(SAMPLE_DESIGNS.woodDoubleT), { surroundings: 'none' })),
  );
  const alignments = Object.entries(unzipSync(usdz)).map(([path, bytes]) => [path, usdz.indexOf(bytes) % 64]);
  expect(alignments).toEqual([
    ['pergola.usda', 0],
    ['textures/wood.jpg', 0],
  ]);
});
