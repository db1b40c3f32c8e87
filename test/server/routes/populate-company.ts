import { randomUUID } from 'node:crypto';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { companyRoutes, getLogoHash } from '@pergola/api/routes/company';
import { modelRoutes } from '@pergola/api/routes/models';
import { teamRoutes } from '@pergola/api/routes/team';
import { templateRoutes } from '@pergola/api/routes/templates';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import { PERMISSIONS } from '@pergola/domain/permissions';

import { assignCustomRole, createEmail, findMember, getMailLink, waitForMail } from '../../support/accounts';
import { authRoutes } from '@pergola/api/routes/auth';
import { createAppleTransaction, getDayMs, signAsLocalStore, signNotification } from '../../support/billing';
import { createItem, getSeries } from '../../support/catalog';
import { addFreeLine, createTestProject, updateProject } from '../../support/projects';
import * as quotes from '../../support/quotes';
import { addTestPhoto, createPhoto } from '../../support/scene';
import { createTestCompany } from '../../support/test-company';
import { addRackStock, findPart, listRackItems, planBatch, releaseProject } from '../../support/workshop';

/** Figures that occur nowhere else, so a response that holds one has disclosed it. */
export const COSTS = ['7391.37'];
export const PRICES = ['8642.19', '5317.43', '4129.87', '6271.91'];
const [unitCost] = COSTS;
const [unitPrice, freeLinePrice, paymentAmount, minimumPrice] = PRICES;

function getPathSegment(url, index) {
  return new URL(url).pathname.split('/').at(index);
}

async function populatePriceList(api) {
  const series = await getSeries(api);
  const rates = { ...series.rates, slats: { ratePerM2: '900.00', minimum: minimumPrice } };
  await api.call(catalogRoutes.updateSeries, { params: { seriesId: series.id }, body: { rates } });
  await api.call(catalogRoutes.updateItem, {
    params: { itemId: series.profiles.post },
    body: { unitPrice, unitCost },
  });
  const unusedItem = await createItem(api);
  const { revision, settings } = await api.call(catalogRoutes.getPriceList);
  return { series, unusedItem, revision, catalogSettings: settings };
}

async function populateTeam(server, company, api) {
  const invitedEmail = createEmail();
  const invitedMember = await api.call(teamRoutes.inviteMember, {
    body: { email: invitedEmail, roleId: company.roleIds.sales },
  });
  const email = company.getEmail('production');
  await api.call(authRoutes.requestPasswordReset, { body: { email } });
  return {
    invitedMember,
    activeMember: await findMember(api, email),
    customRole: await assignCustomRole(company, PERMISSIONS),
    unusedRole: await api.call(teamRoutes.createRole, {
      body: { name: 'Visitor', permissions: ['project.view'] },
    }),
    invitationToken: getPathSegment(getMailLink(await waitForMail(server, invitedEmail)), -1),
    passwordResetToken: getPathSegment(getMailLink(await waitForMail(server, email)), -1),
  };
}

async function createProject(api, name, series) {
  const { id } = await createTestProject(api, {
    name,
    design: { seriesId: series.id, widthMm: 1500, depthMm: 1200 },
  });
  return updateProject(api, id, addFreeLine({ unitPrice: freeLinePrice }));
}

/** A quoted project with a picture, a template, a sent quote and a draft. */
async function populateSales(api, { id: projectId, name }, image) {
  const { snapshotId } = await addTestPhoto(api, projectId, { file: image });
  const sentQuote = await quotes.createSentQuote(api, projectId, { snapshotId, layout: 'itemised' });
  const draft = await quotes.createDraft(api, projectId);
  const project = await updateProject(api, projectId, { siteAddress: name });
  const [design] = project.designs;
  const template = await api.call(templateRoutes.saveTemplate, {
    params: { templateId: randomUUID() },
    body: { name, design },
  });
  const { glbUrl } = await api.call(modelRoutes.getModelLinks, {
    params: { projectId, designId: design.id },
  });
  const tokens = {
    modelToken: getPathSegment(glbUrl, -2),
    quoteToken: getPathSegment(sentQuote.linkUrl, -1),
  };
  return { project, design, snapshotId, sentQuote, draft, template, ...tokens };
}

/** Two released orders, of which the second is in a batch. */
async function populateWorkshop(api, project, batchedProject) {
  const order = await quotes.createOrder(api, project.id);
  const ledgerEntryId = await quotes.addLedgerEntry(api, order.id, {
    kind: 'payment',
    amount: paymentAmount,
  });
  const workOrder = await releaseProject(api, project.id);
  await quotes.createOrder(api, batchedProject.id);
  const batch = await planBatch(api, [await releaseProject(api, batchedProject.id)]);
  const purchaseList = await api.call(workshopRoutes.listBatchPurchases, { params: { id: batch.id } });
  const post = findPart(workOrder, 'post');
  await addRackStock(api, post, 4000);
  const [rackItem] = await listRackItems(api, post);
  return { order, ledgerEntryId, workOrder, batch, purchaseList, post, rackItem };
}

/** A company with one of everything. Its `sales` member has `customRole`, and its records carry `name`. */
export async function populateCompany(server, { name, imageWidthPx }) {
  const company = await createTestCompany(server, { name });
  const api = await company.signIn('owner');
  const image = await createPhoto(imageWidthPx, 24);
  const { logoUrl } = await api.call(companyRoutes.uploadLogo, { file: image });
  const priceList = await populatePriceList(api);
  const projects = await Promise.all([1, 2, 3].map(() => createProject(api, name, priceList.series)));
  const transaction = createAppleTransaction(company.companyId, { expiresDate: getDayMs(20_000) });
  return {
    ...company,
    ...priceList,
    ...(await populateTeam(server, company, api)),
    ...(await populateSales(api, projects[0], image)),
    ...(await populateWorkshop(api, projects[1], projects[2])),
    name,
    image: await createPhoto(16, 16),
    logoHash: getLogoHash(logoUrl),
    receipt: await signAsLocalStore(transaction),
    notification: await signNotification({ notificationType: 'SUBSCRIBED', day: 0, transaction }),
  };
}
