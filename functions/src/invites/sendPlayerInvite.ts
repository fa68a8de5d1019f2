import {
  FieldValue,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import { canManageTeam } from '../../../domain/permissions/permissions';
import {
  editOriginalDocument,
  getCollectionPath,
  mergeDocuments,
} from '../../../domain/records/recordDocuments';
import { toDialableNumber } from '../../../domain/teams/contacts';
import { getFullName } from '../../../domain/teams/playerNames';
import type { CollectionName, RecordOf } from '../../../schemas/collections';
import { parseRecordDocument, type RecordDocument } from '../../../schemas/recordDocument';
import type { Dependencies } from '../createDependencies';
import { sendLimitedMail } from '../mail/sendLimitedMail';
import { readWorkspaceInviteCode } from '../membership/inviteCodes';
import { requireMember, STAFF_ROLES } from '../membership/members';
import type { Handler } from '../shared/defineCallable';

/** Selects a record's original document and its replicas. */
function queryRecord(
  firestore: Firestore,
  workspaceId: string,
  collection: CollectionName,
  id: string,
): Query {
  return firestore.collection(getCollectionPath(workspaceId, collection)).where('id', '==', id);
}

function parseDocuments<Name extends CollectionName>(
  collection: Name,
  { docs }: QuerySnapshot,
): RecordDocument<Name>[] {
  return docs.flatMap((snapshot) => parseRecordDocument(collection, snapshot.data()) ?? []);
}

async function requireRecord<Name extends CollectionName>(
  firestore: Firestore,
  workspaceId: string,
  collection: Name,
  id: string,
): Promise<RecordOf<Name>> {
  const snapshot = await queryRecord(firestore, workspaceId, collection, id).get();
  const record = mergeDocuments(collection, parseDocuments(collection, snapshot));
  if (record && record.deletedAt === null) return record;
  throw new AppError(`${collection}/${id} is absent or deleted`, 'common.errors.notFound');
}

function setInvitedAt(
  { firestore, clock }: Dependencies,
  workspaceId: string,
  contactId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(
      queryRecord(firestore, workspaceId, 'contacts', contactId),
    );
    const now = clock.getTime();
    transaction.set(
      firestore.collection(getCollectionPath(workspaceId, 'contacts')).doc(contactId),
      {
        ...editOriginalDocument(
          'contacts',
          parseDocuments('contacts', snapshot),
          { invitedAt: now },
          now,
        ),
        updatedAt: FieldValue.serverTimestamp(),
      },
    );
  });
}

/** The recipient and every name come from stored records, never from the request. */
export const sendPlayerInvite: Handler<'sendPlayerInvite'> = async (
  dependencies,
  { workspaceId, contactId },
  { userId },
) => {
  const { firestore, t } = dependencies;
  const member = await requireMember(firestore, { workspaceId, userId }, STAFF_ROLES);
  const contact = await requireRecord(firestore, workspaceId, 'contacts', contactId);
  if (!canManageTeam(member, contact.teamId))
    throw new AppError(
      `userId ${userId} does not manage teamId ${contact.teamId}`,
      'common.errors.notAllowed',
    );

  const [team, player, code] = await Promise.all([
    requireRecord(firestore, workspaceId, 'teams', contact.teamId),
    requireRecord(firestore, workspaceId, 'players', contact.playerId),
    readWorkspaceInviteCode(firestore, workspaceId),
  ]);
  if (player.teamId !== team.id)
    throw new AppError(
      `players/${player.id} is not in teamId ${team.id}`,
      'common.errors.notFound',
    );

  const names = { sender: member.displayName, player: getFullName(player), team: team.name };
  const paragraphs = [
    t('teams.inviteText.introduction', names),
    t('teams.inviteText.instructions'),
  ];
  const action = { label: t('teams.inviteText.action'), url: dependencies.getCompanionAppUrl() };
  if (contact.email === null) {
    if (contact.phone === null)
      throw new AppError(`contacts/${contactId} has no email or phone`, 'teams.contacts.noAddress');
    const text = `${paragraphs.join(' ')} ${code}\n${action.label}: ${action.url}`;
    return { channel: 'message', phone: toDialableNumber(contact.phone), text };
  }

  await sendLimitedMail(
    dependencies,
    { purpose: 'sendPlayerInvite', senderId: userId },
    {
      to: contact.email,
      subject: t('teams.inviteText.subject', names),
      heading: t('teams.inviteText.heading', names),
      paragraphs,
      code,
      action,
      footnote: t('teams.inviteText.footnote', names),
    },
  );
  await setInvitedAt(dependencies, workspaceId, contactId);
  return { channel: 'email' };
};
