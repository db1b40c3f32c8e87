export type Vector3 = [x: number, y: number, z: number];

export const ORIGIN: Vector3 = [0, 0, 0];
export const UP: Vector3 = [0, 1, 0];
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const MM_PER_METRE = 1000;

export function addVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function getDistance(first: Vector3, second: Vector3): number {
  return Math.hypot(...subtractVectors(first, second));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / Math.hypot(...vector));
}

/** Counter-clockwise when seen from above. */
export function rotateAboutY(vector: Vector3, angleRad: number): Vector3 {
  const sine = Math.sin(angleRad);
  const cosine = Math.cos(angleRad);
  return [vector[0] * cosine + vector[2] * sine, vector[1], vector[2] * cosine - vector[0] * sine];
}

/** Reads vertex `index` of a flat array of positions or normals. */
export function readVector(values: number[], index: number): Vector3 {
  const offset = index * 3;
  return [values[offset], values[offset + 1], values[offset + 2]] as Vector3;
}

/** Applies `transform` to each vector of a flat array of positions or normals. */
export function mapVectors(
  values: number[],
  transform: (vector: Vector3, index: number) => Vector3,
): number[] {
  const result: number[] = [];
  for (let index = 0; index < values.length / 3; index++) {
    const vector = transform(readVector(values, index), index);
    result.push(vector[0], vector[1], vector[2]);
  }
  return result;
}
