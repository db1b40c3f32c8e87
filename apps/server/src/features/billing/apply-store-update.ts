import type { Services } from '../../services';
import { findPurchaseCompany } from './find-purchase-company';
import { isRefusedSandboxPurchase, type Purchase } from './purchase';
import { savePurchase } from './save-purchase';

/** Stores what a store reports outside a member's request. A purchase of no known company is ignored. */
export async function applyStoreUpdate(services: Services, purchase: Purchase): Promise<void> {
  await services.database.transaction().execute(async (transaction) => {
    const companyId = await findPurchaseCompany(transaction, purchase);
    if (companyId === null || isRefusedSandboxPurchase(purchase, companyId, services.settings)) return;
    const company = await transaction
      .selectFrom('companies')
      .select('id')
      .where('id', '=', companyId)
      .executeTakeFirst();
    if (company === undefined) return;
    await savePurchase(
      { transaction, member: { companyId, userId: null }, now: services.getCurrentTime() },
      purchase,
    );
  });
}
