import { catalogRoutes } from '@pergola/api/routes/catalog';
import { companyRoutes } from '@pergola/api/routes/company';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { mergeEdit } from '@pergola/domain/edits';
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
    return Object.assign(tables.company, mergeEdit(tables.company, body), { nextQuoteNo: 77 });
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
  expect(device.listCallInputs(companyRoutes.updateCompany)[1].body).toEqual({
    address: '1 Herzl St',
    base: { address: '' },
    overwrite: false,
  });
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

/** Saves an end trim of 20 from a dialog that opened before another member stored 10. */
async function saveConflictingEndTrim() {
  const updateSettings = handle(catalogRoutes.updateCatalogSettings, ({ tables: { priceList }, body }) => {
    priceList.settings = { ...priceList.settings, ...mergeEdit(priceList.settings, body) };
  });
  const device = await createTestDevice({ handlers: [updateSettings] });
  await device.launchApp({ path: 'prices' });
  fireEvent.press(await screen.findByLabelText('Edit: Cutting and permits'));
  fireEvent.changeText(await screen.findByLabelText(/^End trim/), '20');
  await device.api.call(catalogRoutes.updateCatalogSettings, { body: { endTrimMm: 10 } });
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Your changes were not saved');
  return device;
}

test("after a conflict, Reload shows the other member's value", async () => {
  await saveConflictingEndTrim();

  fireEvent.press(screen.getByLabelText('Reload'));

  await waitFor(() => expect(screen.getByLabelText(/^End trim/)).toHaveDisplayValue('10'));
});

test('after a conflict, Overwrite stores the typed value', async () => {
  const { tables } = await saveConflictingEndTrim();

  fireEvent.press(screen.getByLabelText('Overwrite'));

  await waitFor(() => expect(tables.priceList.settings.endTrimMm).toBe(20));
});
