import { getAvailablePurchases, requestPurchase } from 'expo-iap';

import { SUBSCRIPTION_PRODUCT_IDS } from '../../constants/products';
import { createStoreBilling } from '../createStoreBilling';

// The listeners never fire, as for a transaction that iOS has reported before.
jest.mock('expo-iap', () => ({
  ErrorCode: { AlreadyOwned: 'already-owned', UserCancelled: 'user-cancelled' },
  initConnection: async () => true,
  fetchProducts: async ({ skus }) => skus.map((id) => ({ id })),
  purchaseUpdatedListener: () => ({ remove() {} }),
  purchaseErrorListener: () => ({ remove() {} }),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
}));

const [productId] = SUBSCRIPTION_PRODUCT_IDS;
const APPLE_PURCHASE = { store: 'apple', id: '2000', productId, purchaseState: 'purchased' };
const PLAY_PURCHASE = { ...APPLE_PURCHASE, store: 'google', purchaseToken: 'token' };
const PLAY_RECEIPT = { store: 'playStore', token: 'token' };
const billing = createStoreBilling({ termsUrl: '', privacyUrl: '' });

it('returns an App Store purchase that no listener reports', async () => {
  requestPurchase.mockResolvedValueOnce(APPLE_PURCHASE);

  expect(await billing.purchase(productId, 'account')).toEqual({
    status: 'purchased',
    receipt: { store: 'appStore', token: '2000' },
  });
});

it('returns the Play purchase that the store account already owns', async () => {
  requestPurchase.mockRejectedValueOnce({ code: 'already-owned' });
  getAvailablePurchases.mockResolvedValueOnce([PLAY_PURCHASE]);

  expect(await billing.purchase(productId, 'account')).toEqual({
    status: 'purchased',
    receipt: PLAY_RECEIPT,
  });
});

it('reports a dismissed payment sheet as cancelled', async () => {
  requestPurchase.mockRejectedValueOnce({ code: 'user-cancelled' });

  expect(await billing.purchase(productId, 'account')).toEqual({ status: 'cancelled' });
});

it('lists only an unacknowledged Play purchase as unfinished', async () => {
  getAvailablePurchases.mockResolvedValueOnce([
    { ...PLAY_PURCHASE, isAcknowledgedAndroid: false },
    { ...PLAY_PURCHASE, isAcknowledgedAndroid: true, purchaseToken: 'other-token' },
  ]);

  expect((await billing.getStatus()).unfinishedReceipts).toEqual([PLAY_RECEIPT]);
});
