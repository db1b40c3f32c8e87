import {
  addVectors,
  getDistance,
  type Bounds,
  type Geometry,
  type SceneMesh,
  type Vector3,
} from '../../format';
import { MATERIALS } from '../materials';
import { createSceneryMesh, moveRow, transformGeometry } from '../mesh';
import { buildBox } from '../shapes/box';
import { buildContactShadow } from '../shapes/contact-shadow';
import { buildPillow } from '../shapes/pillow';
import { isInsideFootprint, type FootprintEdge } from './footprint';

const MATERIAL_NAMES = ['teak', 'upholstery', 'pillow', 'contactShadow'] as const;
type Furniture = Record<(typeof MATERIAL_NAMES)[number], Geometry[]>;

/** Half of the floor that the lounge needs, in X and Z. */
const CLEARANCE = { x: 1.6, z: 1.1 };
const SEAT_WIDTH = 0.64;
const PILLOW = buildPillow(0.2, 0.075, 0.3);

/** A sofa around the origin that faces +Z. */
function buildSofa(seatCount: number): Furniture {
  const half = (seatCount * SEAT_WIDTH) / 2;
  const arms = [-half - 0.05, half].flatMap((x) => [
    buildBox([x, 0.53, -0.4], [x + 0.05, 0.57, 0.38]),
    buildBox([x, 0, -0.4], [x + 0.05, 0.53, -0.35]),
    buildBox([x, 0, 0.33], [x + 0.05, 0.53, 0.38]),
  ]);
  const cushions = Array.from({ length: seatCount }, (_, index) => index * SEAT_WIDTH - half).flatMap((x) => [
    buildBox([x, 0.26, -0.3], [x + SEAT_WIDTH, 0.42, 0.39], { radius: 0.03 }),
    buildBox([x, 0.4, -0.35], [x + SEAT_WIDTH, 0.76, -0.18], { radius: 0.04 }),
  ]);
  return {
    teak: [
      ...arms,
      buildBox([-half, 0.2, -0.4], [half, 0.26, 0.38]),
      buildBox([-half, 0.49, -0.4], [half, 0.57, -0.35]),
    ],
    upholstery: cushions,
    pillow: (seatCount === 1 ? [0] : [-1, 1]).map((side) =>
      transformGeometry(PILLOW, { offset: [side * (half - 0.26), 0.6, -0.07], yawRad: -0.3 * side }),
    ),
    contactShadow: [
      buildContactShadow([0.1 - half, 0, -0.25], [half - 0.1, 0, 0.25], { blur: 0.55, strength: 1 }),
    ],
  };
}

function buildTable(): Furniture {
  const legs = [-0.26, 0.22].flatMap((x) =>
    [-0.48, 0.44].map((z) => buildBox([x, 0, z], [x + 0.04, 0.3, z + 0.04])),
  );
  return {
    teak: [...legs, buildBox([-0.3, 0.3, -0.55], [0.3, 0.335, 0.55])],
    upholstery: [],
    pillow: [],
    contactShadow: [buildContactShadow([-0.15, 0, -0.4], [0.15, 0, 0.4], { blur: 0.5, strength: 0.7 })],
  };
}

const LOUNGE = [
  { furniture: buildSofa(3), x: -1.1, yawRad: Math.PI / 2 },
  { furniture: buildTable(), x: 0, yawRad: 0 },
  { furniture: buildSofa(1), x: 1.1, yawRad: -Math.PI / 2 },
];

const LOUNGE_MESHES = MATERIAL_NAMES.map((name) => {
  const geometries = LOUNGE.flatMap(({ furniture, x, yawRad }) =>
    furniture[name].map((geometry) => transformGeometry(geometry, { offset: [x, 0, 0], yawRad })),
  );
  return createSceneryMesh(MATERIALS[name], geometries);
});

/** The position nearest to the middle at which the whole lounge stands under the roof. */
function findLoungePosition(edges: FootprintEdge[], { min, max }: Bounds): Vector3 | undefined {
  const shares = [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
  const getPoint = (xShare: number, zShare: number): Vector3 => [
    min[0] + (max[0] - min[0]) * xShare,
    0,
    min[2] + (max[2] - min[2]) * zShare,
  ];
  const middle = getPoint(0.5, 0.5);
  const offsets = [-1, 0, 1].flatMap((x) =>
    [-1, 1].map((z): Vector3 => [x * CLEARANCE.x, 0, z * CLEARANCE.z]),
  );
  return shares
    .flatMap((xShare) => shares.map((zShare) => getPoint(xShare, zShare)))
    .sort((first, second) => getDistance(first, middle) - getDistance(second, middle))
    .find((point) => offsets.every((offset) => isInsideFootprint(edges, addVectors(point, offset))));
}

/** Furniture of ordinary size, which lets a customer judge the pergola's. A small pergola gets none. */
export function buildFurniture(edges: FootprintEdge[], bounds: Bounds): SceneMesh[] {
  const position = findLoungePosition(edges, bounds);
  if (position === undefined) return [];
  return LOUNGE_MESHES.map((mesh) => ({ ...mesh, rows: mesh.rows.map((row) => moveRow(row, position)) }));
}
