import type { RecordRepository } from '../repositories/records/RecordRepository';
import type { Membership } from '../schemas/account';
import type { AppServices } from '../services/AppServices';
import { RemoteStoreError } from '../services/remoteStore';

/** What the steps of a sync share. It is bound to one user's open workspace. */
export type SyncContext = Pick<
  AppServices,
  'auth' | 'clock' | 'remoteStore' | 'serverFunctions'
> & {
  readonly userId: string;
  readonly workspaceId: string;
  readonly repository: RecordRepository;
  /** False once the workspace is closed, after which nothing may be written to `repository`. */
  isOpen(): boolean;
  getMembership(): Membership;
  saveMembership(membership: Membership): Promise<void>;
};

export function assertOpen(context: SyncContext): void {
  if (!context.isOpen()) throw new Error(`Workspace ${context.workspaceId} was closed`);
}

export async function assertSignedIn({ auth, userId }: SyncContext): Promise<void> {
  if ((await auth.getSessionUserId()) === userId) return;
  throw new RemoteStoreError('unauthenticated', `There is no session for userId ${userId}`);
}
