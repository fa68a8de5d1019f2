import { millisecondsInDay } from 'date-fns/constants';

import type {
  StoreVerifier,
  StoreVerifiers,
} from '../../functions/src/subscription/StoreVerifiers';

/** Reads a token of the form "{state}.{accountToken}", as createFakeReceipt writes it. */
const verifyFakeToken: StoreVerifier = async (token) => {
  const [state, accountToken = ''] = token.split('.');
  if (state === 'unavailable') throw new Error('state is "unavailable"');
  if (state !== 'active' && state !== 'expired') return null;
  const isActive = state === 'active';
  return {
    subscriptionId: accountToken,
    accountToken,
    isActive,
    expiresAt: Date.now() + (isActive ? 365 : -1) * millisecondsInDay,
  };
};

export function createFakeStoreVerifiers(): StoreVerifiers {
  return { appStore: verifyFakeToken, playStore: verifyFakeToken };
}
