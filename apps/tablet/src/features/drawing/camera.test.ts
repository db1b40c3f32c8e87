import { expect, test } from 'vitest';

import { FITTED_CAMERA, getViewTransform, moveCamera } from './camera';

const VIEW_SIZE = { width: 400, height: 200 };
const BOUNDS = { x: 0, y: 0, width: 800, height: 400 };

test('zooming keeps the point under the fingers in place', () => {
  const focus = { x: 100, y: -50 };
  const camera = moveCamera(FITTED_CAMERA, { factor: 3, from: focus, to: focus }, VIEW_SIZE);
  const offset = getViewTransform(BOUNDS, VIEW_SIZE, camera).toViewOffset({ x: 600, y: 100 });
  expect(offset).toEqual({ x: expect.closeTo(100), y: expect.closeTo(-50) });
});

test('panning stops at the edge of the drawing', () => {
  const move = { factor: 2, from: { x: 0, y: 0 }, to: { x: 5000, y: 5000 } };
  const camera = moveCamera(FITTED_CAMERA, move, VIEW_SIZE);
  expect(getViewTransform(BOUNDS, VIEW_SIZE, camera).viewBox).toEqual({
    x: 0,
    y: 0,
    width: 400,
    height: 200,
  });
});
