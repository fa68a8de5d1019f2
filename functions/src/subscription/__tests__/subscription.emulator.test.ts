import { createFakeReceipt } from '../../../../dev/standIns/createFakeBilling';
import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createSecondDeviceStore,
  createUserStore,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { computeAccountToken } from '../../../../domain/subscriptions/computeAccountToken';
import {
  purchaseSubscription,
  redeemReceipt,
  refreshEntitlement,
} from '../../../../state/subscription/subscriptionActions';
import { deleteSubscriptionData, queryClaims } from '../purchaseClaims';

const createReceipt = (state, store) =>
  createFakeReceipt(state, computeAccountToken(getIdentity(store).userId));

async function readEntitlement(store) {
  return (
    await getAdminFirestore()
      .doc(`entitlements/${getIdentity(store).userId}`)
      .get()
  ).data();
}

async function createSubscriber() {
  const store = await createUserStore();
  await purchaseSubscription(store, 'rondobook_pro_yearly');
  return store;
}

/** Changes what the fake store will say of the user's purchase. */
async function setStoreState(store, state) {
  const [claim] = (await queryClaims(getAdminFirestore(), getIdentity(store).userId).get()).docs;
  await claim.ref.update({ receipt: createReceipt(state, store) });
}

it('writes the entitlement of a verified purchase', async () => {
  expect(await readEntitlement(await createSubscriber())).toMatchObject({ active: true });
});

it('does not charge on a second device whose account already has a plan', async () => {
  const secondStore = await createSecondDeviceStore(await createSubscriber());

  expect(await purchaseSubscription(secondStore, 'rondobook_pro_yearly')).toBe('active');
  expect(secondStore.services.billing.receipts).toEqual([]);
});

it('refuses a token that the store does not know', async () => {
  const store = await createUserStore();

  await expect(redeemReceipt(store, createReceipt('unknown', store))).rejects.toMatchObject({
    messageKey: 'subscription.errors.invalidPurchase',
  });
});

it.each([
  ['claimed', createSubscriber],
  ['unclaimed', createUserStore],
])("refuses another account's %s purchase", async (_name, createBuyer) => {
  const receipt = createReceipt('active', await createBuyer());

  await expect(redeemReceipt(await createUserStore(), receipt)).rejects.toMatchObject({
    messageKey: 'subscription.errors.otherAccount',
  });
});

it("frees a deleted account's purchase for a new account", async () => {
  const buyer = await createSubscriber();
  await deleteSubscriptionData(getAdminFirestore(), getIdentity(buyer).userId);

  expect(await redeemReceipt(await createUserStore(), createReceipt('active', buyer))).toBe(true);
});

it('ends the entitlement when a refresh finds the subscription expired', async () => {
  const store = await createSubscriber();
  await setStoreState(store, 'expired');

  await refreshEntitlement(store);

  expect(store.getState().subscription.entitlement.active).toBe(false);
});

it('keeps the entitlement when the store is down during a refresh', async () => {
  const store = await createSubscriber();
  await setStoreState(store, 'unavailable');

  await expect(refreshEntitlement(store)).rejects.toMatchObject({
    messageKey: 'subscription.errors.verificationUnavailable',
  });
  expect(await readEntitlement(store)).toMatchObject({ active: true });
});
