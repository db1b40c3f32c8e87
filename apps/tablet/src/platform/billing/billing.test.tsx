import { expect, jest, test } from '@jest/globals';

import { billingServices } from '.';

const mockModule = {
  listCurrentPurchases: async () => [],
  purchaseProduct: jest.fn(async (_productId: string, _companyId: string) => ({
    status: 'purchased',
    purchase: { id: '7', receipt: 'signed-transaction' },
  })),
  finishPurchase: async () => undefined,
};
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test("on iOS, a purchase carries the company's id, and its receipt is sent as Apple's", async () => {
  const call = jest.fn(async (_route: object, _input?: object) => ({ memberships: [] }));
  await billingServices.createBillingService!({ call } as never, 'company-1').purchase('yearly');
  expect(mockModule.purchaseProduct).toHaveBeenCalledWith('app.pergola.quoting.yearly', 'company-1');
  expect(call).toHaveBeenLastCalledWith(expect.objectContaining({ path: '/billing/verify' }), {
    body: { store: 'apple', receipt: 'signed-transaction' },
  });
});
