import { createRequire } from 'node:module';

import type { ScreenDefinition } from '@pergola/tablet/src/navigation/screen-definition';
import type { Page } from '@playwright/test';

import { getSeries } from './catalog';
import { createTestProject } from './projects';
import { createSentQuote } from './quotes';
import { addTestPhoto } from './scene';
import type { TestCompany } from './test-company';
import { addRackStock, createApprovedJob, createWorkOrder, findPart, planBatch } from './workshop';

// Node loads the app's workspace as CommonJS, so its exports cannot be imported by name.
const require = createRequire(import.meta.url);
export const SCREENS: ScreenDefinition[] = require('../../apps/tablet/src/navigation/screen-table').SCREENS;

/** Gives every screen data to show, and returns the function that builds a screen's address. */
export async function arrangeScreens(company: TestCompany) {
  const owner = await company.signIn('owner');
  const project = await createTestProject(owner);
  await addTestPhoto(owner, project.id);
  const approvedJob = await createApprovedJob(owner, {}, 'Balcony');
  const workOrder = await createWorkOrder(owner, {}, 'Poolside pergola');
  const batch = await planBatch(owner, [await createWorkOrder(owner, {}, 'Patio')]);
  await addRackStock(owner, findPart(workOrder, 'post'), 3000);
  const params = {
    projectId: project.id,
    quoteId: (await createSentQuote(owner, project.id)).id,
    seriesId: (await getSeries(owner)).id,
    roleId: company.roleIds.sales,
    workOrderId: workOrder.id,
    batchId: batch.id,
  };

  return function getAddress({ name, path }: ScreenDefinition) {
    const values = name === 'Release' ? approvedJob : params;
    return `/app/${path.replace(/:(\w+)/g, (_, key) => values[key])}`;
  };
}

/** Opens an address as the browser's Forward button does, with no reload. */
export function navigateInPlace(page: Page, address: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}
