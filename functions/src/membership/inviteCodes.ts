import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../constants/account';
import { AppError } from '../../../domain/errors/AppError';
import { formatInviteCode } from '../../../domain/accounts/formatCodes';
import type { Member } from '../../../schemas/account';
import { generateCode } from '../shared/generateCode';
import { MINIMAL_ACCESS } from './members';

/** The document inviteCodes/{code}. A workspace code is reusable; a member code is single-use. */
export type InviteCode = Pick<Member, 'workspaceId' | 'role' | 'teamIds'> &
  (
    | { readonly kind: 'workspace' }
    | {
        readonly kind: 'member';
        readonly email: string;
        readonly invitedBy: string;
        readonly expiresAt: number;
      }
  );

export function getInviteCodesReference(firestore: Firestore): CollectionReference<InviteCode> {
  return firestore.collection('inviteCodes') as CollectionReference<InviteCode>;
}

export function queryInviteCodes(
  firestore: Firestore,
  workspaceId: string,
  kind: InviteCode['kind'],
): Query<InviteCode> {
  return getInviteCodesReference(firestore)
    .where('workspaceId', '==', workspaceId)
    .where('kind', '==', kind);
}

export function generateInviteCode(): string {
  return generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

/** The workspace code goes to players and parents, so it grants the least access. */
export function buildWorkspaceInvite(workspaceId: string): InviteCode {
  return { kind: 'workspace', workspaceId, ...MINIMAL_ACCESS };
}

/** Returns the workspace's reusable code, formatted for display. */
export async function readWorkspaceInviteCode(
  firestore: Firestore,
  workspaceId: string,
): Promise<string> {
  const [snapshot] = (await queryInviteCodes(firestore, workspaceId, 'workspace').get()).docs;
  if (snapshot) return formatInviteCode(snapshot.id);
  throw new AppError(`workspaceId ${workspaceId} has no invite code`, 'common.errors.notFound');
}
