import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import sharp from 'sharp';

import { test as browserTest, expect, PHONE_VIEWPORT } from '../support/browser-test';
import { createTestProject } from '../support/projects';
import { addTestPhoto, createPhoto, listSnapshots } from '../support/scene';

const test = browserTest.extend({
  api: async ({ company }, provide) => provide(await company.signIn('sales')),
  project: async ({ api }, provide) => provide(await createTestProject(api, { design: { slatGapMm: 0 } })),
});

// WebGL runs in software here, and its cost follows the canvas's size.
test.use({ viewport: PHONE_VIEWPORT });

async function expectStoredArSnapshot(api, projectId, lidar) {
  await expect
    .poll(() => listSnapshots(api, projectId), { timeout: 40_000 })
    .toMatchObject([{ kind: 'ar', lidar }]);
  const [{ id: snapshotId }] = await listSnapshots(api, projectId);
  const { bytes } = await api.call(snapshotRoutes.getSnapshotImage, {
    params: { projectId, snapshotId },
    query: {},
  });
  // A blank canvas has an entropy of 0.
  expect((await sharp(bytes).stats()).entropy).toBeGreaterThan(2);
}

test('a tap on a slat shows its code, length and quantity', async ({ page, project, signIn }) => {
  await signIn('sales', `/app/projects/${project.id}/3d`);
  await page.getByRole('radio', { name: 'Top' }).click();
  const canvas = page.locator('canvas');
  const { width, height } = await canvas.boundingBox();
  await canvas.click({ position: { x: width * 0.42, y: height / 2 } });

  // 41 slats of 70 fit on a 2905 angle, in each of 4 bays.
  await expect(page.getByTestId('profile-card')).toContainText(/Slat.*SL-70.*940 mm.*164/);
});

test('with a 5% scale error, the calibrated 4000 beam covers 4000 of the yard', async ({
  page,
  api,
  project,
  signIn,
}) => {
  await signIn('sales', `/app/projects/${project.id}/ar?yard=scale-error`);
  await page.getByRole('button', { name: 'Start of the tape' }).click();
  await page.getByRole('button', { name: 'End of the tape' }).click();
  await expect(page.getByText('The camera measured 1050 mm.')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByTestId('yard').click();
  await expect(page.getByText(/Covers .4000\s×\s3000. mm of the yard/)).toBeVisible();

  await page.getByRole('button', { name: 'Capture' }).click();
  await expectStoredArSnapshot(api, project.id, false);
});

test('with LiDAR, one tap places the pergola and a capture is stored', async ({
  page,
  api,
  project,
  signIn,
}) => {
  await signIn('sales', `/app/projects/${project.id}/ar?yard=lidar`);
  await page.getByTestId('yard').click();
  await page.getByRole('button', { name: 'Capture' }).click();
  await expectStoredArSnapshot(api, project.id, true);
});

test('while tracking is lost, the app asks for slow movement and ignores taps', async ({
  page,
  project,
  signIn,
}) => {
  await signIn('sales', `/app/projects/${project.id}/ar?yard=lidar,lost-tracking`);
  await page.getByTestId('yard').click();
  await expect(page.getByText('Move the device slowly')).toBeVisible();
  await expect(page.getByText('Place the pergola')).toBeVisible();
});

test('a photo that could not be sent is uploaded after a restart', async ({ page, api, project, signIn }) => {
  await page.route('**/photos/**', (route) => route.abort());
  await signIn('sales', `/app/projects/${project.id}/gallery`);
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (
    await pendingChooser
  ).setFiles({ name: 'yard.jpg', mimeType: 'image/jpeg', buffer: await createPhoto() });
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.goto('about:blank');
  await page.unroute('**/photos/**');
  await page.goto(`/app/projects/${project.id}/gallery`);
  await expect.poll(() => listSnapshots(api, project.id)).toMatchObject([{ kind: 'photo' }]);
});

test('a picture is deleted after confirmation', async ({ page, api, project, signIn }) => {
  await addTestPhoto(api, project.id);
  await signIn('owner', `/app/projects/${project.id}/gallery`);
  await page.getByRole('button', { name: 'Site photo' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this picture?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('No pictures yet')).toBeVisible();
  await expect.poll(() => listSnapshots(api, project.id)).toEqual([]);
});

test('a browser without AR has no AR button', async ({ page, project, signIn }) => {
  await signIn('sales', `/app/projects/${project.id}/ar?yard=off`);
  await expect(page.getByText('This device does not support AR')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: '3D', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'AR', exact: true })).toBeHidden();
});

test.describe('in a browser on Android', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/130.0.0.0 Mobile' });

  test("AR hands the design's GLB to Scene Viewer", async ({ page, project, signIn }) => {
    await signIn('sales', `/app/projects/${project.id}/ar?yard=off`);
    await page.evaluate(() => {
      HTMLAnchorElement.prototype.click = function () {
        window.openedUrl = this.href;
      };
    });
    await page.getByRole('button', { name: 'Open in AR' }).click();

    const intentUrl = new URL(await page.evaluate(() => window.openedUrl));
    const response = await fetch(intentUrl.searchParams.get('file'));
    expect(response.headers.get('content-type')).toBe('model/gltf-binary');
  });
});
