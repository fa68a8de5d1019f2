import { AppError } from '../../domain/errors/AppError';
import type { Contact, Player } from '../../schemas/collections';
import type { ContactValues } from '../../schemas/teamForms';
import type { AppStore } from '../AppState';
import { createRecord, getRepository, updateRecord } from '../records/writeRecords';
import { syncNow } from '../sync/syncActions';

export type InviteOutcome = 'emailed' | 'messaged' | 'cancelled';

export function createContact(store: AppStore, player: Player, values: ContactValues): Contact {
  const { id: playerId, teamId } = player;
  return createRecord(store, 'contacts', { ...values, teamId, playerId, invitedAt: null });
}

/** The server writes the invite from its own copies of these records. */
function hasPendingInviteRecord(store: AppStore, { id, playerId, teamId }: Contact): boolean {
  const addresses = [
    { collection: 'contacts', id },
    { collection: 'players', id: playerId },
    { collection: 'teams', id: teamId },
  ] as const;
  return addresses.some((address) => getRepository(store).getEntry(address)?.isPending);
}

/** Sends the invite by e-mail or, without an address, through the system's message composer. */
export async function inviteContact(store: AppStore, contact: Contact): Promise<InviteOutcome> {
  const { serverFunctions, messageComposer, clock } = store.services;
  const { isOnline, openWorkspace } = store.getState();
  if (!isOnline || !openWorkspace) throw new AppError('isOnline is false', 'teams.invite.offline');
  if (hasPendingInviteRecord(store, contact)) await syncNow(store);
  if (hasPendingInviteRecord(store, contact))
    throw new AppError(`contacts/${contact.id} is still pending`, 'teams.invite.notSynced');

  const invite = await serverFunctions.call('sendPlayerInvite', {
    workspaceId: openWorkspace.workspaceId,
    contactId: contact.id,
  });
  if (invite.channel === 'email') {
    await syncNow(store);
    return 'emailed';
  }

  const result = await messageComposer.composeMessage(invite.phone, invite.text);
  if (result === 'unavailable')
    throw new AppError('composeMessage is unavailable', 'teams.invite.noMessaging');
  if (result === 'cancelled') return 'cancelled';
  updateRecord(store, 'contacts', contact.id, { invitedAt: clock.getTime() });
  return 'messaged';
}
