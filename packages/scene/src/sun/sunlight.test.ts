import { expect, test } from 'vitest';

import { getSunlight } from './sunlight';

// At latitude 32.08°, the noon sun stands at 90° − 32.08° ± 23.44° on the solstices.
test.for([
  { month: 6, hour: 12.7, altitudeDeg: 81.4 },
  { month: 12, hour: 11.65, altitudeDeg: 34.5 },
])('in month $month the sun peaks at $altitudeDeg°', ({ month, hour, altitudeDeg }) => {
  const [, height] = getSunlight({ facingDeg: 180, month, hour }).direction;
  expect((Math.asin(height) * 180) / Math.PI).toBeCloseTo(altitudeDeg, 0);
});

test('the evening sun shines into the front of a pergola that faces west', () => {
  expect(getSunlight({ facingDeg: 270, month: 7, hour: 17 }).direction[2]).toBeGreaterThan(0.8);
});

test('the morning sun is on the right of someone who looks at a south-facing front', () => {
  expect(getSunlight({ facingDeg: 180, month: 7, hour: 8 }).direction[0]).toBeGreaterThan(0.8);
});

test('there is no sunlight after sunset', () => {
  expect(getSunlight({ facingDeg: 180, month: 12, hour: 18 }).intensity).toBe(0);
});
