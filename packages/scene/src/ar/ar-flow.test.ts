import { expect, test } from 'vitest';

import { createArFlow, getArPlacement, getArStep, reduceArFlow } from './ar-flow';

const CONFIRM = { type: 'confirm-calibration' };
const createTap = (x, z = 0) => ({
  type: 'tap-surface',
  hit: { point: [x, 0, z], cameraPosition: [0, 1.5, 5] },
});
const createLength = (lengthMm) => ({ type: 'set-reference-length', lengthMm });
const runFlow = (actions, hasLidar = false) => actions.reduce(reduceArFlow, createArFlow(hasLidar));
const CALIBRATION = [createTap(0), createTap(1.05), CONFIRM];

test('with LiDAR, the first tap places the pergola at scale 1', () => {
  expect(getArPlacement(runFlow([createTap(0)], true))).toEqual({
    anchor: [0, 0, 0],
    scale: 1,
    yawRad: 0,
    lift: 0,
  });
});

test('when a metre measures 1.05, the pergola is scaled by 1.05 and its anchor is not', () => {
  expect(getArPlacement(runFlow([...CALIBRATION, createTap(2)]))).toMatchObject({
    anchor: [2, 0, 0],
    scale: 1.05,
  });
});

test('a longer reference is divided by its own length', () => {
  expect(runFlow([createLength(4000), createTap(0), createTap(3.8), CONFIRM]).scale).toBeCloseTo(0.95);
});

test.for([0, 0.79, 1.26, 3])('a metre that measures %d is refused', (distance) => {
  expect(getArStep(runFlow([createTap(0), createTap(distance), CONFIRM]))).toBe('calibrate');
});

test.for([null, 0, 100])('a reference length of %s mm is refused', (lengthMm) => {
  expect(getArStep(runFlow([createLength(lengthMm), createTap(0), createTap(0.1), CONFIRM]))).toBe(
    'calibrate',
  );
});

test('correcting the known length accepts the same two taps', () => {
  expect(runFlow([createTap(0), createTap(2), createLength(2000), CONFIRM]).scale).toBe(1);
});

test('a third tap starts a new measurement', () => {
  expect(runFlow([createTap(0), createTap(3), createTap(5), createTap(6), CONFIRM]).scale).toBe(1);
});

test('the front first faces the camera', () => {
  expect(getArPlacement(runFlow([createTap(-5)], true)).yawRad).toBeCloseTo(Math.PI / 4);
});

test('moving the pergola keeps its rotation and height', () => {
  const adjustments = [
    { type: 'set-rotation', rotationDeg: 90 },
    { type: 'set-lift', liftMm: -30 },
  ];
  expect(getArPlacement(runFlow([createTap(0), ...adjustments, createTap(3)], true))).toEqual({
    anchor: [3, 0, 0],
    scale: 1,
    yawRad: Math.PI / 2,
    lift: -0.03,
  });
});

test('a session reset discards the scale', () => {
  expect(getArStep(runFlow([...CALIBRATION, createTap(2), { type: 'restart' }]))).toBe('calibrate');
});
