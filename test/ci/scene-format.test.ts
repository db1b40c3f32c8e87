import { createArFlow, getArPlacement } from '@pergola/scene/ar';
import { buildScene } from '@pergola/scene/build';
import { fitCamera } from '@pergola/scene/camera';
import { STUDIO_SUNLIGHT } from '@pergola/scene/sun';
import { expect, test } from 'vitest';

import { assembleDesign } from '../../packages/scene/src/testing/assemblies';
import { parseModuleFiles } from './native-modules';

const scene = buildScene(assembleDesign(), { surroundings: 'terrace' });
const propsJson = JSON.stringify([
  { ...scene, textures: {} },
  STUDIO_SUNLIGHT,
  fitCamera(scene.bounds, 'corner', 1),
  getArPlacement({ ...createArFlow(true), anchor: [0, 0, 0] }),
]);

test.for([
  { extension: '.swift', fieldPattern: /^ {2}(?:let|var) (\w+):/gm },
  { extension: '.kt', fieldPattern: /json\.\w+\("(\w+)"\)/g },
] as const)('SceneData$extension reads only fields that the app sends', ({ extension, fieldPattern }) => {
  const { root } = parseModuleFiles('pergola-scene', extension).find(({ path }) =>
    path.includes('SceneData'),
  )!;
  const fieldNames = [...root.text().matchAll(fieldPattern)].map(([, name]) => name);
  expect(fieldNames).toContain('positions');
  expect(fieldNames.filter((name) => !propsJson.includes(`"${name}":`))).toEqual([]);
});
