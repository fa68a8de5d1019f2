import type { Account } from '../../schemas/account';
import type { Auth } from '../../services/auth';

export function createFakeAuth(account: Account | null): Auth {
  return { getSessionUserId: async () => account?.user.id ?? null };
}
