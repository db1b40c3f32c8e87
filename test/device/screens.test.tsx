import type { ScreenName } from '@pergola/tablet/src/navigation';
import { SCREENS } from '@pergola/tablet/src/navigation/screen-table';
import { ErrorState } from '@pergola/tablet/src/ui';
import { screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON } from 'react-test-renderer';

import { createTestProject } from '../support/projects';
import { createSentQuote } from '../support/quotes';
import {
  createTestDevice,
  emitLayoutEvents,
  PHONE_WINDOW,
  TABLET_WINDOW,
  waitUntilLoaded,
  type TestDevice,
} from './test-device';
import { BATCH_ID, WORK_ORDER_ID } from './workshop-replies';

/** For each screen, a text that it shows only once its data has loaded. */
const EXPECTED_TEXTS: Record<ScreenName, string | RegExp> = {
  Ar: 'Point the camera at the ground',
  Batch: 'New bars',
  Boq: '₪10,200.00',
  CompanyProfile: 'Dealer number',
  CutList: 'Waste',
  Gallery: /8 Jan 2027/,
  NewProject: 'Standard pergola',
  NewRole: 'Quantities and prices',
  PriceList: 'These are starter prices',
  PriceListImport: 'Bring your prices from Excel',
  ProjectEditor: 'Shape and size',
  ProjectHistory: /Yoav Mizrahi/,
  Projects: /Garden pergola/,
  Quote: 'In this quote',
  QuoteDefaults: 'Add a stage',
  QuoteDocument: 'Quote 1',
  QuoteEditor: 'Final price with VAT',
  Quotes: /Dana Cohen/,
  QuoteSigning: 'Accept and sign',
  Rack: /SL-70/,
  Release: 'Deposit paid',
  Role: 'Quantities and prices',
  SeriesEditor: 'Profiles and cut allowances',
  Settings: 'Your account',
  Team: /Test bookkeeper/,
  Viewer: 'Shade study',
  WorkOrder: /bars cut/,
  Workshop: /Poolside pergola/,
};

const consoleErrorSpy = jest.spyOn(console, 'error');
beforeEach(() => consoleErrorSpy.mockClear());

/** Returns a value for every parameter that a screen's path can have. */
async function arrangePathParams({ api, tables }: TestDevice): Promise<Record<string, string>> {
  const project = await createTestProject(api);
  const quote = await createSentQuote(api, project.id);
  return {
    projectId: project.id,
    quoteId: quote.id,
    workOrderId: WORK_ORDER_ID,
    batchId: BATCH_ID,
    seriesId: tables.priceList.series[0]!.id,
    roleId: tables.roles[1]!.id,
  };
}

/** A device cannot show such a string, although a browser does. */
function listStringsOutsideText({ type, children }: ReactTestRendererJSON): string[] {
  if (type === 'Text' || children === null) return [];
  return children.flatMap((child) => (typeof child === 'string' ? child : listStringsOutsideText(child)));
}

async function expectContent(expectedText: string | RegExp) {
  await screen.findAllByText(expectedText);
  await emitLayoutEvents();
  await waitUntilLoaded();
  expect(screen.UNSAFE_queryAllByType(ErrorState).map(({ props }) => props.error)).toEqual([]);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(consoleErrorSpy).not.toHaveBeenCalled();
}

test('every screen has an expected text', () => {
  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(SCREENS.map(({ name }) => name).sort());
});

describe.each([
  { deviceName: 'an iPad', window: TABLET_WINDOW },
  { deviceName: 'an iPhone', window: PHONE_WINDOW },
])('on $deviceName', ({ window }) => {
  test('Sign-in renders its form', async () => {
    const device = await createTestDevice();
    await device.launchApp({ window, isSignedIn: false });
    await expectContent('Forgot your password?');
  });

  test("the subscription gate renders the store's prices", async () => {
    const device = await createTestDevice({ isEntitled: false });
    await device.launchApp({ window });
    await expectContent(/₪149\.90/);
  });

  test.each(SCREENS)('$name renders its content', async ({ name, path }) => {
    const device = await createTestDevice();
    const params = await arrangePathParams(device);
    await device.launchApp({
      window,
      path: path.replace(/:(\w+)/g, (_match, paramName) => params[paramName]),
    });
    await expectContent(EXPECTED_TEXTS[name]);
    expect(device.callErrors).toEqual([]);
  });
});
