import type { Vector3 } from './vector';

// A scene is plain JSON in metres, right-handed, with Y up and the pergola's front towards +Z.
// The Swift and Kotlin decoders in modules/pergola-scene mirror these types.

export type TextureName =
  'wood' | 'paving' | 'lawn' | 'plaster' | 'stone' | 'hedge' | 'panorama' | 'glazing' | 'shadow';

export interface SceneMaterial {
  /** sRGB, as #RRGGBB. */
  color: string;
  metalness: number;
  roughness: number;
  opacity: number;
  /** Multiplies `color`. */
  colorTexture: TextureName | null;
  /** Its brightness is the opacity, and the surface is unlit. */
  opacityTexture: TextureName | null;
}

/** Triangles with counter-clockwise front faces. */
export interface Geometry {
  positions: number[];
  normals: number[];
  uvs: number[];
  indices: number[];
}

/** `count` copies of one geometry. Copy i is moved by i × `step`, and its texture by i × `uvStep`. */
export interface SceneRow extends Geometry {
  count: number;
  step: Vector3;
  uvStep: [number, number];
  /** The part's mark and its catalog code; null for scenery, which cannot be tapped. */
  mark: string | null;
  code: string | null;
}

export interface Plane {
  point: Vector3;
  normal: Vector3;
}

/** One draw call: a viewer merges the rows into one vertex buffer. */
export interface SceneMesh {
  material: SceneMaterial;
  castsShadow: boolean;
  /** The mesh is not drawn while the camera is behind this plane, so that a wall never covers the pergola. */
  hiddenBehind: Plane | null;
  rows: SceneRow[];
}

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

export interface Scene {
  meshes: SceneMesh[];
  /** The pergola and the floor under it. */
  bounds: Bounds;
  /** Everything that casts a shadow. */
  shadowBounds: Bounds;
  /** For a viewer that draws no panorama. */
  backgroundColor: string;
}

export interface Sunlight {
  /** A unit vector towards the sun. */
  direction: Vector3;
  /** From 0 at night to 1 in full sun. */
  intensity: number;
}

/** A camera that orbits `target`. At azimuth 0 it looks at the front; a positive azimuth moves it towards +X. */
export interface CameraPose {
  target: Vector3;
  azimuthRad: number;
  elevationRad: number;
  distance: number;
  verticalFovDeg: number;
}

/** One piece of a profile, as a viewer reports a tap on it. */
export interface ProfileHit {
  code: string;
  meshIndex: number;
  rowIndex: number;
  pieceIndex: number;
}

/** Puts a scene in an AR session: the scene is raised by `lift`, turned, scaled, then moved to `anchor`. */
export interface ArPlacement {
  anchor: Vector3;
  lift: number;
  yawRad: number;
  scale: number;
}
