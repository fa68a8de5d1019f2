/** The iOS bundle identifier and the Android package name in app.json. */
export const APPLICATION_ID = 'app.rondobook';

/** The subscription products in both stores, in the order of the subscription screen. */
export const SUBSCRIPTION_PRODUCT_IDS: readonly string[] = [
  'rondobook_pro_yearly',
  'rondobook_pro_monthly',
];
