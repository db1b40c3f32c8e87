import Big from 'big.js';

import { expect, test } from '../support/browser-test';
import { getButton, getField } from '../support/editor';
import { createTestProject } from '../support/projects';

// Tall enough for the virtualised list to render every line.
test.use({ viewport: { width: 1180, height: 1600 } });

function parseAmount(text: string) {
  return new Big(text.replace(/[₪,]/g, ''));
}

test('check 2: a new width updates the BOQ, whose lines add up to the subtotal', async ({
  page,
  company,
  signIn,
}) => {
  const project = await createTestProject(await company.signIn('sales'));
  await signIn('sales', `/app/projects/${project.id}/boq`);
  const slatQty = page.getByTestId('boq-line').filter({ hasText: 'SL-70' }).getByTestId('line-qty');
  // 128 slats of 940, six to a bar: 22 bars.
  await expect(slatQty).toHaveText('132 m');

  await getButton(page, 'Back').click();
  await getField(page, 'Width').fill('5000');
  await getButton(page, 'BOQ').click();

  // 160 slats of 942, six to a bar: 27 bars. 15 m² at 850 is 12,750.
  await expect(slatQty).toHaveText('162 m');
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪12,750.00');
  const lineTotals = (await page.getByTestId('line-total').allTextContents()).map(parseAmount);
  expect(lineTotals.reduce((sum, lineTotal) => sum.plus(lineTotal)).toFixed(2)).toBe('12750.00');
});
