import { projectRoutes } from '@pergola/api/routes/projects';
import type { Project } from '@pergola/domain/projects';

import { assignCustomRole } from '../support/accounts';
import { test as baseTest, expect } from '../support/browser-test';
import { fillFields, getButton, getField, getRadio, runMenuAction } from '../support/editor';
import { createTestProject, getProject } from '../support/projects';

interface TestProject {
  path: string;
  fetchStored(): Promise<Project>;
}

/** The project is 4 × 3 m, which is 10,200 at the starter rate of 850 a m². */
const test = baseTest.extend<{ project: TestProject }>({
  project: async ({ company }, provide) => {
    const api = await company.signIn('owner');
    const { id } = await createTestProject(api);
    await provide({ path: `/app/projects/${id}`, fetchStored: () => getProject(api, id) });
  },
});

test('an unreadable length stays in its field, and the previous one is not quoted', async ({
  page,
  project,
  signIn,
}) => {
  await signIn('sales', project.path);

  await getField(page, 'Width').fill('4m20');
  await getButton(page, 'Quote').click();

  await expect(getButton(page, 'Generate')).toBeDisabled();
  await getButton(page, 'Back').click();
  await expect(getField(page, 'Width')).toHaveValue('4m20');
});

test('undo and redo restore the fields and the total', async ({ page, project, signIn }) => {
  await signIn('sales', project.path);
  await getField(page, 'Width').fill('5m');

  await getButton(page, 'Undo').click();
  await expect(getField(page, 'Width')).toHaveValue('4000');
  await expect(page.getByTestId('editor-total')).toHaveText('₪10,200.00');

  await getButton(page, 'Redo').click();
  await expect(page.getByTestId('editor-total')).toHaveText('₪12,750.00');
});

test('a post is saved with its typed position and height', async ({ page, project, signIn }) => {
  await signIn('sales', project.path);
  await getButton(page, /^Post positions/).click();
  const post = page.getByRole('group', { name: 'Post 1' });

  await post.getByRole('textbox', { name: 'From the right' }).fill('50cm');
  await post.getByRole('textbox', { name: 'Post height' }).fill('2.8');

  await expect
    .poll(async () => (await project.fetchStored()).designs[0]?.posts?.[0])
    .toEqual({ beamIndex: 2, offsetMm: 500, heightMm: 2800 });
});

test('a post that is dragged along its beam on the plan is saved there', async ({
  page,
  project,
  signIn,
}) => {
  await signIn('sales', project.path);
  const rings = (await page.getByTestId('post-rings').boundingBox())!;
  const ringRadius = rings.height / 2;

  await page.mouse.move(rings.x + ringRadius, rings.y + ringRadius);
  await page.mouse.down();
  await page.mouse.move(rings.x + rings.width / 2, rings.y + ringRadius, { steps: 3 });
  await page.mouse.up();

  await expect
    .poll(async () => (await project.fetchStored()).designs[0]?.posts ?? [])
    .toContainEqual(expect.objectContaining({ beamIndex: 2, offsetMm: 2000 }));
});

test('a pergola that is added from a saved template adds its price', async ({ page, project, signIn }) => {
  await signIn('sales', project.path);
  await getField(page, 'Width').fill('5000');
  await runMenuAction(page, 'Save as template');
  await getField(page, 'Template name').fill('Wide');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();

  await runMenuAction(page, 'Add a pergola');
  await getRadio(page, /^Wide/).press('Space');
  await getButton(page, 'Add').click();

  await expect(getRadio(page, 'Pergola 2')).toBeChecked();
  await expect(page.getByTestId('editor-total')).toHaveText('₪25,500.00');
});

test('editing a duplicate leaves the original unchanged', async ({ page, company, project, signIn }) => {
  await signIn('sales', project.path);

  await runMenuAction(page, 'Duplicate project');
  await expect(page.getByRole('heading', { name: 'Copy of Garden pergola' })).toBeVisible();
  await getField(page, 'Width').fill('5000');

  const api = await company.signIn('owner');
  await expect
    .poll(async () => {
      const { items } = await api.call(projectRoutes.listProjects, { query: {} });
      const projects = await Promise.all(items.map(({ id }) => getProject(api, id)));
      return Object.fromEntries(projects.map(({ name, designs }) => [name, designs[0]?.widthMm]));
    })
    .toEqual({ 'Garden pergola': 4000, 'Copy of Garden pergola': 5000 });
});

test('a member who may only view gets no controls and no prices', async ({
  page,
  company,
  project,
  signIn,
}) => {
  await assignCustomRole(company, ['project.view', 'design.view', 'quotes.view']);

  await signIn('sales', project.path);

  await expect(page.getByRole('heading', { name: 'Specification' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(getButton(page, /^(Quote|BOQ|Cut list|Undo|More actions.*)$/)).toHaveCount(0);
  await expect(page.getByRole('main')).not.toContainText('₪');
});

test('an override survives recalculation until it is reset', async ({ page, project, signIn }) => {
  await signIn('sales', `${project.path}/boq`);
  const cleatLine = getButton(page, /^Corner cleat/);
  await cleatLine.click();
  // Four cleats, each 10 above the listed 18.
  await getField(page, 'Unit price').fill('28');
  await getButton(page, 'Save').click();

  await getButton(page, 'Back').click();
  await getField(page, 'Width').fill('5000');
  await getButton(page, 'BOQ').click();
  await expect(cleatLine).toContainText('Overridden');
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪12,790.00');

  await cleatLine.click();
  await getButton(page, 'Reset').click();
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪12,750.00');
});

test('a new rate, a service and a free line add up in the subtotal', async ({ page, project, signIn }) => {
  await signIn('sales', `${project.path}/boq`);

  await getButton(page, /^Rate per m²/).click();
  await getField(page, 'Rate per m²').fill('1,000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add a line').click();
  await getRadio(page, /^Crane/).click();
  await getButton(page, 'Add a line').click();
  await getRadio(page, /^Free line/).click();
  await fillFields(page, { Description: 'Ceiling fan', Quantity: '2', 'Unit price': '450,50' });
  await getButton(page, 'Save').click();

  // 12 × 1000 + 1050 + 2 × 450.50
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪13,951.00');
  await expect(getButton(page, /^Ceiling fan/)).toBeInViewport();
});

test('without boq.create and boq.edit, the lines and the rate cannot be changed', async ({
  page,
  company,
  project,
  signIn,
}) => {
  await assignCustomRole(company, ['project.view', 'quotes.view', 'boq.view']);

  await signIn('sales', `${project.path}/boq`);

  await expect(page.getByText('Corner cleat')).toBeVisible();
  await expect(getButton(page, /^(Corner cleat|Rate per m²|Add a line)/)).toHaveCount(0);
});
