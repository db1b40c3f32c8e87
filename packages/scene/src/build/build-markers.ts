import { subtractVectors, type Scene, type Vector3 } from '../format';
import { createScene } from './build-scene';
import { MATERIALS } from './materials';
import { createSceneryMesh, transformGeometry } from './mesh';
import { buildBox } from './shapes/box';

/** A cross on the ground with a pin on it. */
const MARKER = [
  buildBox([-0.08, 0, -0.006], [0.08, 0.01, 0.006]),
  buildBox([-0.006, 0, -0.08], [0.006, 0.01, 0.08]),
  buildBox([-0.006, 0, -0.006], [0.006, 0.2, 0.006]),
  buildBox([-0.03, 0.18, -0.03], [0.03, 0.24, 0.03], { radius: 0.018 }),
];

/** A marker on each of `points`, in a scene whose origin is the first of them. */
export function buildMarkerScene(points: Vector3[]): Scene {
  const [anchor] = points;
  if (anchor === undefined) return createScene([]);
  const geometries = points.flatMap((point) =>
    MARKER.map((geometry) => transformGeometry(geometry, { offset: subtractVectors(point, anchor) })),
  );
  return createScene([createSceneryMesh(MATERIALS.accent, geometries)]);
}
