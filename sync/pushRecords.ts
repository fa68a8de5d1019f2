import { partition } from 'es-toolkit/array';

import { AppError } from '../domain/errors/AppError';
import { canWriteRecord, isStaff } from '../domain/permissions/permissions';
import { getTeamId } from '../domain/records/readScopes';
import type { EntryChange } from '../repositories/records/recordEntry';
import { planBatches } from './planBatches';
import { markRefused, pushBatch } from './pushBatch';
import { getServerActor, refreshMembership } from './refreshMembership';
import { runConcurrently } from './runConcurrently';
import { assertOpen, type SyncContext } from './SyncContext';

const MAX_CONCURRENT_BATCH_COUNT = 4;

type PushOptions = {
  readonly includesRefused: boolean;
  /** Scales the size of requests, from 0 to 1. */
  readonly sizeFactor: number;
};

/** Does nothing for a team that the server refuses, whose records are then refused as well. */
async function registerTeam(context: SyncContext, teamId: string): Promise<void> {
  const { repository, serverFunctions, workspaceId } = context;
  const actor = getServerActor(context.getMembership());
  if (!isStaff(actor)) return;
  if (!actor.teamIds.includes(teamId)) {
    try {
      await serverFunctions.call('registerTeam', { workspaceId, teamId });
    } catch (error) {
      if (error instanceof AppError && error.messageKey === 'common.errors.notAllowed') return;
      throw error;
    }
    await refreshMembership(context, false);
    // The team could be taken away before the next pull, which would then see no change of access.
    repository.checkpoint.update({ accessKey: null });
    await repository.checkpoint.save();
  }
  assertOpen(context);
  const entry = repository.getEntry({ collection: 'teams', id: teamId });
  if (!entry) return;
  repository.putEntries([{ collection: 'teams', entry: { ...entry, isUnregistered: undefined } }]);
}

async function pushChanges(
  context: SyncContext,
  changes: readonly EntryChange[],
  sizeFactor: number,
): Promise<void> {
  const { repository, userId } = context;
  const actor = getServerActor(context.getMembership());
  const [allowedChanges, forbiddenChanges] = partition(changes, ({ collection, entry }) => {
    const isNew = entry.revision === 0 && entry.record.createdBy === userId;
    const isTeamRefused = repository.snapshot.unregisteredTeamIds.includes(
      getTeamId(entry.record) ?? '',
    );
    return !isTeamRefused && canWriteRecord(actor, collection, entry.record, isNew);
  });
  markRefused(context, forbiddenChanges, 'notAllowed');
  await runConcurrently(
    planBatches(allowedChanges, userId, sizeFactor),
    MAX_CONCURRENT_BATCH_COUNT,
    (batch) => pushBatch(context, batch),
  );
}

/** Writes the pending records. Those of a new team follow its registration, which may fail alone. */
export async function pushRecords(
  context: SyncContext,
  { includesRefused, sizeFactor }: PushOptions,
): Promise<void> {
  const pendingChanges = await context.repository.readPendingChanges();
  const { unregisteredTeamIds } = context.repository.snapshot;
  const changes = pendingChanges.filter(({ entry }) => includesRefused || !entry.refusal);
  const [newTeamChanges, otherChanges] = partition(changes, ({ entry }) =>
    unregisteredTeamIds.includes(getTeamId(entry.record) ?? ''),
  );
  await pushChanges(context, otherChanges, sizeFactor);
  if (newTeamChanges.length === 0) return;
  for (const teamId of unregisteredTeamIds) await registerTeam(context, teamId);
  await pushChanges(context, newTeamChanges, sizeFactor);
}
