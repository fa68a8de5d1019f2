import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { canAccessTeam, type Actor } from '../domain/permissions/permissions';
import { isInScope, listReadScopes } from '../domain/records/readScopes';
import { getCollectionPath } from '../domain/records/recordDocuments';
import { getRecordAddress } from '../repositories/records/recordEntry';
import { COLLECTION_NAMES, type CollectionName } from '../schemas/collections';
import { readAllDocuments } from '../services/remoteStore';
import { parseDocuments } from './applyDocuments';
import { getScopeKey } from './cursors';
import { assertOpen, type SyncContext } from './SyncContext';

async function loadStatsOfOtherTeams({ repository }: SyncContext, actor: Actor): Promise<void> {
  const matchIds = repository.listStatMatchIds().filter((id) => {
    const teamId = repository.getEntry({ collection: 'matches', id })?.record.teamId;
    return !canAccessTeam(actor, teamId ?? '');
  });
  await Promise.all(matchIds.map((matchId) => repository.loadStats(matchId)));
}

/**
 * After a change of role or teams, removes what `actor` may no longer read, except pending records.
 * Returns true when the access differs from that of the previous sync.
 */
export async function removeInaccessibleRecords(
  context: SyncContext,
  actor: Actor,
): Promise<boolean> {
  const { repository } = context;
  const { checkpoint } = repository;
  const accessKey = [actor.role, ...[...actor.teamIds].sort()].join(' ');
  if (checkpoint.value.accessKey === accessKey) return false;

  // The cursors go first, so that a team that is assigned again is pulled from the start.
  const cursors = COLLECTION_NAMES.map((collection: CollectionName) => {
    const scopeKeys = listReadScopes(actor, collection).map(getScopeKey);
    return [collection, pick(checkpoint.value.cursors[collection] ?? {}, scopeKeys)];
  });
  checkpoint.update({ cursors: Object.fromEntries(cursors), accessKey: null });
  await checkpoint.save();
  await loadStatsOfOtherTeams(context, actor);
  assertOpen(context);

  for (const collection of COLLECTION_NAMES) {
    const scopes = listReadScopes(actor, collection);
    repository.removeEntries(
      repository
        .listEntries(collection)
        .filter(({ record, isPending }) => !isPending && !scopes.some((s) => isInScope(record, s)))
        .map(({ record }) => getRecordAddress(collection, record)),
    );
  }
  checkpoint.update({ accessKey });
  return true;
}

/**
 * A colleague's session that moves to another team drops out of a coach's queries without a trace.
 * One count per team reveals that, and only then are the team's sessions listed again.
 */
export async function removeMovedSessions(context: SyncContext, actor: Actor): Promise<void> {
  if (actor.role !== 'coach') return;
  const { repository, remoteStore, workspaceId, userId } = context;
  const sessions = repository
    .listEntries('sessions')
    .flatMap(({ record, revision }) => (revision > 0 ? record : []));
  const sessionsByTeamId = groupBy(sessions, ({ teamId }) => teamId ?? '');

  for (const teamId of actor.teamIds) {
    const teamSessions = sessionsByTeamId[teamId] ?? [];
    if (teamSessions.every(({ ownerId }) => ownerId === userId)) continue;
    const query = {
      collectionPath: getCollectionPath(workspaceId, 'sessions'),
      filters: [
        { field: 'teamId', values: [teamId] },
        { field: 'purgedAt', values: [null] },
      ],
    };
    if ((await remoteStore.countDocuments(query)) === teamSessions.length) continue;

    const documents = parseDocuments('sessions', await readAllDocuments(remoteStore, query));
    const serverIds = new Set(documents.map(({ id }) => id));
    assertOpen(context);
    repository.removeEntries(
      teamSessions
        .filter(({ id, ownerId }) => ownerId !== userId && !serverIds.has(id))
        .map(({ id }) => ({ collection: 'sessions' as const, id }))
        .filter((address) => !repository.getEntry(address)?.isPending),
    );
  }
}
