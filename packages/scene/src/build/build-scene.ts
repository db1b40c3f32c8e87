import { getAssemblyBounds, type Assembly, type EdgeSide } from '@pergola/engine';

import { addVectors, MM_PER_METRE, type Bounds, type Scene, type SceneMesh, type Vector3 } from '../format';
import { buildPartMeshes } from './build-part-meshes';
import { createPointConverter } from './coordinates';
import { getWallMaterial, MATERIALS } from './materials';
import { createSceneryMesh, measureBounds } from './mesh';
import type { FootprintEdge } from './scenery/footprint';
import { buildFurniture } from './scenery/furniture';
import { buildHedges } from './scenery/hedges';
import { buildFootPlates, buildPlanter, buildTerrace } from './scenery/terrace';
import { buildWalls } from './scenery/walls';
import { buildContactShadow } from './shapes/contact-shadow';

export const DEFAULT_BLADE_ANGLE_DEG = 45;
const BACKGROUND_COLOR = '#E3ECF0';
const WALL_HEIGHT_ABOVE_ROOF = 0.65;
const ROOF_SHADOW = { inset: 0.4, blur: 1.7, strength: 0.42 };
const POST_SHADOW = { blur: 0.3, strength: 1 };

export interface SceneOptions {
  /** `terrace` for 3D; `shadows` for AR, where the yard is real; `none` for a model file. */
  surroundings: 'terrace' | 'shadows' | 'none';
  /** How far louvers are open. */
  bladeAngleDeg?: number;
}

export function createScene(meshes: SceneMesh[], bounds = measureBounds(meshes)): Scene {
  const shadowBounds = measureBounds(meshes.filter((mesh) => mesh.castsShadow));
  return { meshes, bounds, shadowBounds, backgroundColor: BACKGROUND_COLOR };
}

function buildFloorShadows({ min, max }: Bounds, postFeet: Vector3[]): SceneMesh {
  const { inset } = ROOF_SHADOW;
  return createSceneryMesh(MATERIALS.contactShadow, [
    buildContactShadow(
      [min[0] + inset, 0, min[2] + inset],
      addVectors(max, [-inset, 0, -inset]),
      ROOF_SHADOW,
    ),
    ...postFeet.map((foot) => buildContactShadow(foot, foot, POST_SHADOW)),
  ]);
}

function buildScenery(
  assembly: Assembly,
  edges: FootprintEdge[],
  postFeet: Vector3[],
  bounds: Bounds,
): SceneMesh[] {
  const hasWall = (side: EdgeSide): boolean => edges.some((edge) => edge.isWall && edge.side === side);
  const wallHeights = {
    frame: assembly.heightMm / MM_PER_METRE,
    top: bounds.max[1] + WALL_HEIGHT_ABOVE_ROOF,
  };
  // From the front to the back, so that a covered pixel is not shaded.
  return [
    ...buildFootPlates(assembly, postFeet),
    ...buildFurniture(edges, bounds),
    ...(hasWall('left') ? [] : buildPlanter(bounds)),
    ...buildWalls(edges, wallHeights, getWallMaterial(assembly)),
    ...buildHedges(bounds),
    ...buildTerrace(bounds, postFeet, hasWall('back')),
  ];
}

/** Turns an assembly into the meshes that every viewer draws. An assembly with no parts gives no meshes. */
export function buildScene(
  assembly: Assembly,
  { surroundings, bladeAngleDeg = DEFAULT_BLADE_ANGLE_DEG }: SceneOptions,
): Scene {
  if (assembly.parts.length === 0) return createScene([]);
  const convertPoint = createPointConverter(assembly);
  const meshes = buildPartMeshes(assembly, bladeAngleDeg, convertPoint);
  // The assembly's own bounds have the louvers closed, so opening them does not move the camera.
  const { min, max } = getAssemblyBounds(assembly);
  const bounds = { min: convertPoint({ ...min, z: Math.min(min.z, 0) }), max: convertPoint(max) };
  const postFeet = assembly.posts.map((post) => convertPoint({ ...post.centre, z: post.groundLevelMm }));
  if (surroundings !== 'none') meshes.push(buildFloorShadows(bounds, postFeet));
  if (surroundings === 'terrace') {
    const edges = assembly.edges.map((edge) => ({
      ...edge,
      start: convertPoint(edge.start),
      end: convertPoint(edge.end),
    }));
    meshes.push(...buildScenery(assembly, edges, postFeet, bounds));
  }
  return createScene(meshes, bounds);
}
