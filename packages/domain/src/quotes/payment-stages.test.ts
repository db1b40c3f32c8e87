import { expect, test } from 'vitest';

import { getStageAmounts } from './payment-stages';

test.each([
  [['50', '40', '10'], '10620.00', ['5310.00', '4248.00', '1062.00']],
  [['50', '50'], '100.01', ['50.01', '50.00']],
  [['33.33', '33.33', '33.34'], '10.00', ['3.33', '3.34', '3.33']],
  [['25', '25', '25', '25'], '0.02', ['0.01', '0.00', '0.01', '0.00']],
])('stages of %j add up to exactly %s', (percentages, total, expected) => {
  const stages = percentages.map((pct) => ({ label: '', pct }));
  expect(getStageAmounts(stages, total).map((stage) => stage.amount)).toEqual(expected);
});
