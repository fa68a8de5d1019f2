import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Entitlement, SubscriptionCache } from '../../schemas/entitlement';

/** A subscription renews at expiresAt, which an offline device cannot learn for this long. */
const OFFLINE_RENEWAL_ALLOWANCE_MS = 7 * millisecondsInDay;

export function isEntitlementActive(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.active) return false;
  return (
    entitlement.expiresAt === null || now < entitlement.expiresAt + OFFLINE_RENEWAL_ALLOWANCE_MS
  );
}

/** The entitlement is checked daily, and hourly from a day before it is due to renew. */
export function isEntitlementCheckDue(
  { entitlement, checkedAt }: SubscriptionCache,
  now: number,
): boolean {
  if (checkedAt === null) return true;
  const isNearRenewal =
    !!entitlement?.active && now > (entitlement.expiresAt ?? Infinity) - millisecondsInDay;
  return Math.abs(now - checkedAt) >= (isNearRenewal ? millisecondsInHour : millisecondsInDay);
}
