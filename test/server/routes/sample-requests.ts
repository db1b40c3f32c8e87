import { STARTER_QUOTE_DEFAULTS } from '@pergola/domain/quotes';

import { createPdfBytes, TEST_SIGNER } from '../../support/quotes';
import { TEST_PASSWORD as password } from '../../support/test-company';

/** The id of whatever a sample creates. */
const NEW_ID = '00000000-0000-4000-8000-000000000001';
const language = 'en';
const spreadsheetQuery = { format: 'xlsx', language };

function shareSample(routeNames, sample) {
  return Object.fromEntries(routeNames.map((name) => [name, sample]));
}

function createAccountSamples(company) {
  const email = company.getEmail('bookkeeper');
  const invitation = { params: { token: company.invitationToken } };
  const passwordReset = { params: { token: company.passwordResetToken } };
  return {
    ...shareSample(['getAccount', 'endAllSessions', 'getAccountDeletionPage', 'getBillingOptions'], {}),
    ...shareSample(['getHealth', 'getReadiness', 'getOpenApiDocument', 'exportCompanyData'], {}),
    ...shareSample(['refreshTokens', 'signOut'], { body: { refreshToken: company.refreshToken } }),
    ...shareSample(['signIn', 'submitAccountDeletionPage'], { body: { email, password } }),
    requestPasswordReset: { body: { email } },
    updateUser: { body: { name: 'Noa', language } },
    changePassword: { body: { currentPassword: password, newPassword: `new-${password}` } },
    deleteAccount: { body: { password } },
    getInvitationPage: invitation,
    submitInvitationPage: { ...invitation, body: { name: 'Noa', password } },
    getPasswordResetPage: passwordReset,
    submitPasswordResetPage: { ...passwordReset, body: { password } },
    getPageFont: { params: { weight: '700Bold' } },
    verifyPurchase: { body: { store: 'apple', receipt: company.receipt } },
    receiveAppleNotification: { body: { signedPayload: company.notification } },
  };
}

function createTeamSamples({ roleIds, activeMember, invitedMember, unusedRole, image, logoHash }) {
  const role = { name: 'Installer', permissions: ['project.view'] };
  const roleId = roleIds.bookkeeper;
  return {
    ...shareSample(['listMembers', 'listRoles', 'listTimeZones', 'removeLogo'], {}),
    ...shareSample(['resendInvitation', 'withdrawInvitation'], { params: { memberId: invitedMember.id } }),
    inviteMember: { body: { email: 'noa@invited.test', roleId } },
    changeMemberRole: { params: { memberId: activeMember.id }, body: { roleId } },
    removeMember: { params: { memberId: activeMember.id } },
    transferOwnership: { body: { memberId: activeMember.id, formerOwnerRoleId: roleId } },
    createRole: { body: role },
    updateRole: { params: { roleId: unusedRole.id }, body: role },
    deleteRole: { params: { roleId: unusedRole.id } },
    updateCompany: { body: { phone: '03-0000000' } },
    uploadLogo: { file: image },
    getLogo: { params: { hash: logoHash } },
  };
}

function createPriceListSamples({ unusedItem, series, revision, catalogSettings }) {
  const params = { itemId: unusedItem.id };
  const { nameHe, nameEn, category, unit, stockLengthMm, unitPrice } = unusedItem;
  const importedItem = { code: 'FAN-2', nameHe, nameEn, category, unit, stockLengthMm, unitPrice };
  const change = { kind: 'percentage', category, target: 'selling', changePct: '5' };
  return {
    ...shareSample(['getCatalogStatus', 'getCatalog', 'getPriceList'], {}),
    ...shareSample(['listItems', 'listItemCosts', 'listSeries'], {}),
    completeSetupStep: { params: { step: 'prices' } },
    updateCatalogSettings: { body: catalogSettings },
    createItem: { body: { ...unusedItem, id: NEW_ID, code: 'FAN-2' } },
    updateItem: { params, body: { unitPrice: '12.50' } },
    deleteItem: { params },
    applyBulkChange: { body: { revision, change, excludedItemIds: [unusedItem.id] } },
    previewImport: { file: Buffer.from('Code,Name,Unit,Price\nFAN-2,Fan,pc,10\n') },
    applyImport: { query: { revision }, file: Buffer.from(JSON.stringify([importedItem])) },
    exportPriceList: { query: spreadsheetQuery },
    createSeries: { body: { ...series, id: NEW_ID, code: 'copy' } },
    updateSeries: { params: { seriesId: series.id }, body: { slatItemIds: [series.profiles.slat] } },
  };
}

function createProjectSamples({ project, design, snapshotId, template, image: file }) {
  const { id, version, adjustments } = project;
  const params = { id };
  const snapshot = { params: { projectId: id, snapshotId } };
  const upload = { params: { projectId: id, snapshotId: NEW_ID }, file };
  const createdAt = '2027-01-08T10:00:00.000Z';
  return {
    ...shareSample(['listProjects', 'listProjectChanges', 'listTemplates'], {}),
    ...shareSample(['getProject', 'deleteProject', 'archiveProject', 'restoreProject'], { params }),
    ...shareSample(['listBoqLines', 'listCutBars', 'getProjectPlansDxf'], { params }),
    ...shareSample(['exportBoq', 'exportCutList'], { params, query: spreadsheetQuery }),
    ...shareSample(['getSnapshotImage', 'deleteSnapshot'], snapshot),
    createProject: { body: { id: NEW_ID, name: 'Patio', customerName: 'Noa' } },
    updateProject: {
      params,
      body: { version, name: 'Patio', designs: [{ ...design, widthMm: 2000 }], adjustments },
    },
    calculateDesign: { body: { design: { widthMm: 2000, seriesId: design.seriesId } } },
    getProjectPlansPdf: { params, query: { language } },
    getModelLinks: { params: { projectId: id, designId: design.id } },
    listSnapshots: { params: { projectId: id } },
    uploadArSnapshot: { ...upload, query: { lidar: true, designHash: 'a'.repeat(64), createdAt } },
    uploadPhoto: { ...upload, query: { kind: 'photo', createdAt } },
    saveTemplate: { params: { templateId: NEW_ID }, body: { name: 'Patio', design } },
    deleteTemplate: { params: { templateId: template.id } },
  };
}

function createQuoteSamples({ project, snapshotId, sentQuote, draft, order, ledgerEntryId }) {
  const params = { id: sentQuote.id };
  const payment = {
    kind: 'payment',
    date: '2027-01-08',
    amount: '10.00',
    reference: '',
    allocationNumber: null,
  };
  return {
    ...shareSample(['getQuoteDefaults', 'getQuoteOverview'], {}),
    ...shareSample(['getQuotePdf', 'getQuotePicture', 'revokeQuoteLink', 'createQuoteLink'], { params }),
    saveQuoteDefaults: { body: STARTER_QUOTE_DEFAULTS },
    listQuotes: { query: { projectId: project.id } },
    exportQuotes: { query: { projectId: order.projectId, language } },
    saveQuoteDraft: { body: { id: NEW_ID, projectId: project.id, snapshotId } },
    numberQuote: { body: { quoteId: draft.id } },
    getQuote: { params: { id: order.id } },
    deleteQuote: { params: { id: draft.id } },
    uploadQuotePdf: { params, file: Buffer.from(createPdfBytes('From a device')) },
    sendQuote: { params, body: { mode: 'option' } },
    acceptQuote: { params, body: {} },
    rejectQuote: { params, body: { note: 'Too high' } },
    cancelOrder: { params: { id: order.id }, body: { note: 'Moved house' } },
    restoreQuoteDesigns: { params, body: { source: 'quoted' } },
    addLedgerEntry: { params: { id: order.id }, body: { id: NEW_ID, ...payment } },
    removeLedgerEntry: { params: { id: order.id, entryId: ledgerEntryId } },
    listProjectHistory: { params: { id: order.projectId } },
  };
}

function createLinkSamples({ quoteToken: token, sentQuote, modelToken, pageAssetName }) {
  const params = { token, number: sentQuote.number };
  const designParams = { ...params, designIndex: 0 };
  return {
    ...shareSample(['getCustomerOptionPage', 'getCustomerLogo', 'getCustomerPhoto'], { params }),
    ...shareSample(['getCustomerPdf', 'reportQuoteOpened'], { params }),
    getCustomerPage: { params: { token } },
    getCustomerDrawing: { params: { ...designParams, drawingName: 'plan' } },
    getCustomerScene: { params: designParams },
    getCustomerModel: { params: { ...designParams, fileName: 'pergola.glb' } },
    acceptQuoteAsCustomer: { params, body: TEST_SIGNER },
    declineQuoteAsCustomer: { params, body: { reason: 'Too high' } },
    getPageAsset: { params: { fileName: pageAssetName } },
    getModelFile: { params: { token: modelToken, fileName: 'pergola.glb' } },
  };
}

function createWorkshopSamples({ order, workOrder, batch, purchaseList, post, rackItem }) {
  const job = { params: { id: order.projectId } };
  const params = { id: workOrder.id };
  const batchParams = { id: batch.id };
  const printQuery = { document: 'list', language };
  return {
    ...shareSample(['getBoard', 'getRack'], {}),
    ...shareSample(['getReleaseDraft', 'getProjectWorkOrderId'], job),
    ...shareSample(['getWorkOrder', 'getWorkOrderDxf', 'cancelRecuts'], { params }),
    ...shareSample(['getBatch', 'getBatchSavedCost', 'listBatchPurchases'], { params: batchParams }),
    markBatchOrdered: {
      params: batchParams,
      body: { contentHash: purchaseList.contentHash, addsSurplusToRack: true },
    },
    finishBatch: { params: batchParams, body: { revision: 1 } },
    cancelBatch: { params: batchParams },
    setJobDates: { ...job, body: { dueOn: '2027-02-01', installationOn: '2027-02-03' } },
    releaseWorkOrder: {
      ...job,
      body: { quoteId: order.id, revision: 2, designs: workOrder.content.designs },
    },
    getWorkOrderPdf: { params, query: printQuery },
    addRecut: { params, body: { revision: 1, mark: post.mark, count: 1, rackItemId: rackItem.id } },
    finishWorkOrder: { params, body: { revision: 1 } },
    setBarCut: { params: { id: workOrder.bars[0].id }, body: { isCut: true } },
    createBatch: { body: { id: NEW_ID, workOrderIds: [workOrder.id], usesOtherStockLengths: false } },
    getBatchPdf: { params: batchParams, query: printQuery },
    exportBatchPurchases: { params: batchParams, query: spreadsheetQuery },
    addRackStock: {
      body: { itemId: post.itemId, coating: post.coating, lengthMm: 900, isOffcut: true, count: 1 },
    },
    setRackCount: { params: { id: rackItem.id }, body: { count: 3 } },
    updateRackSettings: { body: { minOffcutMm: 600 } },
  };
}

/** One valid request for each route, by route name, on the records of a populated company. */
export function createSampleRequests(company) {
  return {
    ...createAccountSamples(company),
    ...createTeamSamples(company),
    ...createPriceListSamples(company),
    ...createProjectSamples(company),
    ...createQuoteSamples(company),
    ...createLinkSamples(company),
    ...createWorkshopSamples(company),
  };
}
