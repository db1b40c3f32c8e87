import { companyRoutes } from '@pergola/api/routes/company';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { handle } from '../../dev/in-memory-api';
import { createTestDevice } from './test-device';

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types an address while the request is in flight. The response also moves `nextQuoteNo`. */
async function saveCompanyPhoneWhileTyping() {
  const updateCompany = handle(companyRoutes.updateCompany, ({ tables, body }) => {
    if (body.phone) fillField('Address', '1 Herzl St');
    return Object.assign(tables.company, body, { nextQuoteNo: 77 });
  });
  const device = await createTestDevice({ handlers: [updateCompany] });
  await device.launchApp({ path: 'settings/company' });
  await screen.findByLabelText('Phone');
  fillField('Phone', '03-0000000');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByDisplayValue('77');
  return device;
}

test('text typed while the company profile saves stays in its field', async () => {
  await saveCompanyPhoneWhileTyping();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 Herzl St');
});

test('the next save of the company profile sends only the field typed during the last one', async () => {
  const device = await saveCompanyPhoneWhileTyping();
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());

  fireEvent.press(screen.getByLabelText('Save'));

  await waitFor(() => expect(device.listCallInputs(companyRoutes.updateCompany)).toHaveLength(2));
  expect(device.listCallInputs(companyRoutes.updateCompany)[1].body).toEqual({ address: '1 Herzl St' });
});

test('text typed while the quote defaults save stays in its field', async () => {
  const saveDefaults = handle(quoteRoutes.saveQuoteDefaults, () => fillField('Warranty', 'Ten years'));
  const device = await createTestDevice({ handlers: [saveDefaults] });
  await device.launchApp({ path: 'settings/quotes' });

  fireEvent.press(await screen.findByLabelText('Save'));

  await waitFor(() => expect(device.listCallInputs(quoteRoutes.saveQuoteDefaults)).toHaveLength(1));
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
  expect(screen.getByLabelText('Warranty')).toHaveDisplayValue('Ten years');
});
