import { act, screen } from '@testing-library/react-native';

import { createFakeReceipt } from '../../../dev/standIns/createFakeBilling';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { AppError } from '../../../domain/errors/AppError';

const INACTIVE = { userId: 'admin-user', active: false, expiresAt: null };

async function openSubscription({ script = 'active', isOnline = true } = {}) {
  const app = await renderApp({ isSubscribed: false, isOnline });
  const { billing, serverFunctions } = app.services;
  billing.script = script;
  serverFunctions.handlers.refreshEntitlement = () => INACTIVE;
  serverFunctions.handlers.verifyPurchase = ({ token }) => ({
    ...INACTIVE,
    active: token.startsWith('active'),
    expiresAt: Date.UTC(2028, 0, 11, 12),
  });
  await app.navigate('Subscription');
  return app;
}

function failVerification({ services }) {
  const { handlers } = services.serverFunctions;
  const { verifyPurchase } = handlers;
  handlers.verifyPurchase = () => {
    handlers.verifyPurchase = verifyPurchase;
    throw new AppError('Store is down', 'subscription.errors.verificationUnavailable');
  };
}

it("activates the plan bought at the store's price", async () => {
  await openSubscription();

  await pressButton('Subscribe for £39.99 a year');

  expect(await screen.findByText('You have full access')).toBeOnTheScreen();
});

it('returns to the previous screen after subscribing at a limit', async () => {
  const app = await openSubscription();
  await app.navigate('Subscription', { reachedLimit: 'tactics' });

  await pressButton(/^Subscribe/);

  expect(app.getRouteName()).toBe('Library');
});

it('keeps the plan after an offline relaunch', async () => {
  const app = await openSubscription();
  await pressButton(/^Subscribe/);
  await act(async () => app.services.connectivity.set(false));

  await (await app.relaunch()).navigate('Subscription');

  expect(await screen.findByText('You have full access')).toBeOnTheScreen();
});

it('leaves a purchase unfinished until the server has verified it', async () => {
  const app = await openSubscription();
  failVerification(app);

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/can’t confirm your purchase/)).toBeOnTheScreen();
  expect(app.services.billing.finishedReceipts).toEqual([]);
});

it('verifies an unfinished purchase when the app returns to the foreground', async () => {
  const app = await openSubscription();
  failVerification(app);
  await pressButton(/^Subscribe/);

  await act(async () => app.services.appLifecycle.set(true));

  expect(await screen.findByText('You have full access')).toBeOnTheScreen();
  expect(app.services.billing.finishedReceipts).toHaveLength(1);
});

it('finishes a purchase that was interrupted after the plan became active', async () => {
  const { services } = await openSubscription();
  jest
    .spyOn(services.billing, 'finishPurchase')
    .mockRejectedValueOnce(new AppError('Store is down', 'subscription.errors.storeUnavailable'));
  await pressButton(/^Subscribe/);

  await act(async () => services.appLifecycle.set(true));

  expect(services.billing.finishedReceipts).toHaveLength(1);
});

it('says that the store refused the payment', async () => {
  await openSubscription({ script: 'refused' });

  await pressButton(/^Subscribe/);

  expect(await screen.findByText(/didn’t take the payment/)).toBeOnTheScreen();
});

it('activates a pending purchase once it is approved', async () => {
  const { services } = await openSubscription({ script: 'pending' });
  await pressButton(/^Subscribe/);
  await screen.findByText(/waiting for approval/);

  await act(async () => services.billing.approvePendingPurchase());

  expect(await screen.findByText('You have full access')).toBeOnTheScreen();
});

it.each([
  ['active', 'You have full access'],
  ['expired', /^Your subscription has ended/],
])('restores an %s purchase', async (state, expectedText) => {
  const { services } = await openSubscription();
  services.billing.receipts.push(createFakeReceipt(state, 'token'));

  await pressButton('Restore purchase');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the offers after a retry when the store was unavailable', async () => {
  const { services } = await openSubscription({ script: 'unavailable' });
  services.billing.script = 'active';

  await pressButton('Try again');

  expect(await screen.findByText('£4.99 a month')).toBeOnTheScreen();
});

it('asks for a connection while offline', async () => {
  await openSubscription({ isOnline: false });

  expect(screen.getByText('Connect to see prices and subscribe.')).toBeOnTheScreen();
});
