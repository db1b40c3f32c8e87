import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { Modal } from 'react-native';
import Share from 'react-native-share';

import { handle } from '../../dev/in-memory-api';
import { createTestProject, getProject } from '../support/projects';
import { createTestDevice, OWNER_CREDENTIALS, waitUntilLoaded, type TestDevice } from './test-device';

const PRINTED_PDF = Uint8Array.of(37, 80, 68, 70, 1);
const SERVER_PDF = Uint8Array.of(37, 80, 68, 70, 2);
const PICKED_BYTES = Uint8Array.of(1, 2, 3);

function writeCacheFile(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return { name, uri: file.uri };
}

async function pressButton(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openProjectScreen(device: TestDevice, subpath = '') {
  const project = await createTestProject(device.api);
  await device.launchApp({ path: `projects/${project.id}${subpath}` });
  return project;
}

async function waitForSharedFile() {
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{ url, type }] = Share.open.mock.lastCall;
  const file = new File(url);
  return { name: decodeURIComponent(file.name), type, bytes: file.bytesSync() };
}

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => writeCacheFile('printed.pdf', PRINTED_PDF));
  Share.open.mockResolvedValue({ success: true });
});

test('signing in opens Projects', async () => {
  const device = await createTestDevice();
  await device.launchApp({ isSignedIn: false });

  await fillField('Email', OWNER_CREDENTIALS.email);
  await fillField('Password', OWNER_CREDENTIALS.password);
  await pressButton('Sign in');

  expect(await screen.findByText('No projects yet — create your first')).toBeOnTheScreen();
});

test("choosing Hebrew sets the root view's direction", async () => {
  const device = await createTestDevice();
  await device.launchApp({ path: 'settings' });

  fireEvent.press(await screen.findByText('עברית'));

  await screen.findAllByText('הגדרות');
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

test('a dialog over a dialog presents no second native modal', async () => {
  const device = await createTestDevice();
  await device.launchApp({ path: 'settings' });
  fireEvent.press(await screen.findByText('Change password'));
  await fillField('Current password', 'unsaved');

  await pressButton('Close');

  await screen.findByLabelText('Discard');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

describe('projects', () => {
  test('a new project reaches the backend', async () => {
    const device = await createTestDevice();
    await device.launchApp();

    await pressButton('Create a project');
    await fillField('Project name', 'Roof terrace');
    await pressButton('Create project');

    await waitFor(async () => {
      const { items } = await device.api.call(projectRoutes.listProjects, { query: {} });
      expect(items).toMatchObject([{ name: 'Roof terrace' }]);
    });
  });

  test('a width that is typed offline reaches the backend on reconnecting', async () => {
    const device = await createTestDevice();
    const { id } = await openProjectScreen(device);
    await screen.findByLabelText('Width');
    await device.setOnline(false);

    await fillField('Width', '5000');
    await screen.findByText(/1 change pending/);
    await device.setOnline(true);

    await waitFor(async () =>
      expect((await getProject(device.api, id)).designs).toMatchObject([{ widthMm: 5000 }]),
    );
  });
});

describe('quotes', () => {
  test('Generate prints the numbered quote and uploads the PDF', async () => {
    const device = await createTestDevice();
    await openProjectScreen(device, '/quote');

    await pressButton('Generate');

    await waitFor(() => expect([...device.tables.files.values()]).toEqual([PRINTED_PDF]));
    expect(printToFileAsync.mock.lastCall[0].html).toContain('Quote 1');
  });

  test('Share opens the share sheet with the printed PDF', async () => {
    await openProjectScreen(await createTestDevice(), '/quote');

    await pressButton('Generate');
    await pressButton('Share');

    expect(await waitForSharedFile()).toEqual({
      name: 'Quote 1 - Dana Cohen.pdf',
      type: 'application/pdf',
      bytes: PRINTED_PDF,
    });
  });

  test('a completed share marks the quote as sent', async () => {
    const device = await createTestDevice();
    await openProjectScreen(device, '/quote');

    await pressButton('Generate');
    await pressButton('Share');

    await waitFor(() => expect(device.tables.quotes).toMatchObject([{ status: 'sent' }]));
  });

  test('a cancelled share sheet leaves the quote unsent', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    const device = await createTestDevice();
    await openProjectScreen(device, '/quote');

    await pressButton('Generate');
    await pressButton('Share');
    await waitForSharedFile();
    await waitUntilLoaded();

    expect(screen.getByLabelText('Mark as sent')).toBeOnTheScreen();
    expect(device.listCallInputs(quoteRoutes.sendQuote)).toEqual([]);
  });

  test("the server's PDF is shared when the server already has one", async () => {
    const handlers = [
      handle(quoteRoutes.uploadQuotePdf, () => ({ isStored: false })),
      handle(quoteRoutes.getQuotePdf, () => ({ bytes: SERVER_PDF, contentType: 'application/pdf' })),
    ];
    await openProjectScreen(await createTestDevice({ handlers }), '/quote');

    await pressButton('Generate');
    await pressButton('Share');

    expect((await waitForSharedFile()).bytes).toEqual(SERVER_PDF);
  });

  test('an upload that fails after numbering is sent on reconnecting', async () => {
    const device = await createTestDevice();
    device.disconnectAfter(quoteRoutes.numberQuote);
    await openProjectScreen(device, '/quote');
    await pressButton('Generate');
    await screen.findByLabelText('Share');
    await device.setOnline(false);

    await device.setOnline(true);

    await waitFor(() => expect([...device.tables.files.values()]).toEqual([PRINTED_PDF]));
  });

  test('offline, an unnumbered draft is printed and shared', async () => {
    const device = await createTestDevice();
    await openProjectScreen(device, '/quote');
    await screen.findByLabelText('Generate');
    await device.setOnline(false);

    await pressButton('Share a draft');

    expect(await waitForSharedFile()).toMatchObject({
      name: 'Draft quote - Dana Cohen.pdf',
      bytes: PRINTED_PDF,
    });
  });
});

describe('pickers', () => {
  test.each([
    { label: 'Add photo', launchPicker: launchImageLibraryAsync },
    { label: 'Take photo', launchPicker: launchCameraAsync },
  ])('$label uploads the picked image', async ({ label, launchPicker }) => {
    launchPicker.mockResolvedValueOnce({ assets: [writeCacheFile('photo.jpg', PICKED_BYTES)] });
    const device = await createTestDevice();
    await openProjectScreen(device, '/gallery');

    await pressButton(label);

    await waitFor(() =>
      expect(device.listCallInputs(snapshotRoutes.uploadPhoto)).toMatchObject([{ file: PICKED_BYTES }]),
    );
  });

  test('a denied camera permission is explained, and the camera stays closed', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await openProjectScreen(await createTestDevice(), '/gallery');

    await pressButton('Take photo');

    expect(await screen.findByText(/camera/i)).toBeOnTheScreen();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a picked price list is sent for preview', async () => {
    getDocumentAsync.mockResolvedValueOnce({ assets: [writeCacheFile('prices.csv', PICKED_BYTES)] });
    const device = await createTestDevice();
    await device.launchApp({ path: 'prices/import' });

    await pressButton('Choose a file');

    await waitFor(() =>
      expect(device.listCallInputs(catalogRoutes.previewImport)).toMatchObject([{ file: PICKED_BYTES }]),
    );
  });
});
