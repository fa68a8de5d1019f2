import { z } from 'zod';

import { computeAccountToken } from '../computeAccountToken';
import { isEntitlementActive, isEntitlementCheckDue } from '../entitlements';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const entitlement = { userId: 'user', active: true, expiresAt: 30 * DAY };

it('stays active offline for 7 days after the renewal date', () => {
  expect(isEntitlementActive(entitlement, 37 * DAY - 1)).toBe(true);
});

it('ends 7 days after a renewal date that the server never confirmed', () => {
  expect(isEntitlementActive(entitlement, 37 * DAY)).toBe(false);
});

it('is inactive before expiresAt when the server revoked it', () => {
  expect(isEntitlementActive({ ...entitlement, active: false }, DAY)).toBe(false);
});

it.each([
  ['2 hours after a check in mid-period', 10 * DAY, 10 * DAY + 2 * HOUR, false],
  ['a day after a check in mid-period', 10 * DAY, 11 * DAY, true],
  ['2 hours after a check near renewal', 30 * DAY - HOUR, 30 * DAY + HOUR, true],
])('decides whether a check is due %s', (_name, checkedAt, now, expected) => {
  expect(isEntitlementCheckDue({ entitlement, checkedAt, usageByWorkspaceId: {} }, now)).toBe(
    expected,
  );
});

it('derives a UUID account token from a Firebase uid', () => {
  expect(z.uuid().safeParse(computeAccountToken('Xk2pQ9rT4mNv')).success).toBe(true);
});
