import { calculateProject } from '@pergola/engine';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestProject, updateProject } from '../support/projects';
import { createSentQuote } from '../support/quotes';
import { createTestDevice } from './test-device';

test('the quote editor shows no price while the design has a problem', async () => {
  const device = await createTestDevice();
  const project = await createTestProject(device.api, { design: { widthMm: 6500 } });

  await device.launchApp({ path: `projects/${project.id}/quote` });

  await screen.findByText('The design has a problem');
  expect(screen.queryAllByText(/₪/)).toHaveLength(0);
});

test('a stale override shows every decimal place of its unit price', async () => {
  const device = await createTestDevice();
  const project = await createTestProject(device.api);
  const [line] = calculateProject(project, device.tables.priceList).lines;
  const override = { lineKey: line.key, qty: null, unitPrice: { value: '0.125', replaced: '0.01' } };
  await updateProject(device.api, project.id, {
    adjustments: { ...project.adjustments, lineOverrides: [override] },
  });
  await device.launchApp({ path: `projects/${project.id}/quote` });

  fireEvent.press(await screen.findByLabelText('Generate'));

  await screen.findByText('Check the overrides');
  expect(screen.getByText(/₪0\.125/)).toBeOnTheScreen();
});

test("the signing form is in the quote's language", async () => {
  const device = await createTestDevice();
  const project = await createTestProject(device.api);
  const quote = await createSentQuote(device.api, project.id, { language: 'he' });

  await device.launchApp({ path: `quotes/${quote.id}/sign` });

  expect(await screen.findByLabelText('אישור וחתימה')).toBeOnTheScreen();
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
});

test("a quote's page dials the first number in the customer's phone field", async () => {
  const device = await createTestDevice();
  const project = await createTestProject(device.api, { customerPhone: '050 000 0000 / 03-0000000' });
  const quote = await createSentQuote(device.api, project.id);
  await device.launchApp({ path: `quotes/${quote.id}` });

  fireEvent.press(await screen.findByText('Call the customer'));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:0500000000'));
});
