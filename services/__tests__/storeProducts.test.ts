import { toReceipt, toSubscriptionOffer } from '../storeProducts';

it('reads the price and period of an App Store product', () => {
  const product = {
    platform: 'ios',
    id: 'pro',
    displayPrice: '$9.99',
    subscriptionPeriodUnitIOS: 'month',
    subscriptionPeriodNumberIOS: '3',
  };

  expect(toSubscriptionOffer(product)).toEqual({
    productId: 'pro',
    displayPrice: '$9.99',
    period: { unit: 'month', count: 3 },
  });
});

it('reads the base plan of a Play product that also has a free trial', () => {
  const recurringPhase = { billingPeriod: 'P1Y', formattedPrice: '€39.99' };
  const phaseLists = [
    [{ billingPeriod: 'P1W', formattedPrice: 'Free' }, recurringPhase],
    [recurringPhase],
  ];
  const product = {
    platform: 'android',
    id: 'pro',
    displayPrice: 'Free',
    subscriptionOffers: phaseLists.map((pricingPhaseList) => ({
      pricingPhasesAndroid: { pricingPhaseList },
    })),
  };

  expect(toSubscriptionOffer(product)).toEqual({
    productId: 'pro',
    displayPrice: '€39.99',
    period: { unit: 'year', count: 1 },
  });
});

it.each([
  ['apple', { store: 'appStore', token: '2000' }],
  ['google', { store: 'playStore', token: 'token' }],
])('identifies a purchase from store %s', (store, expected) => {
  expect(toReceipt({ store, id: '2000', purchaseToken: 'token' })).toEqual(expected);
});
