import { chunk, partition } from 'es-toolkit/array';

import { needsReplica } from '../domain/records/recordDocuments';
import type { EntryChange } from '../repositories/records/recordEntry';

const MAX_BATCH_LENGTH = 100;
const MAX_BATCH_BOARD_LENGTH = 2_000_000;
/** The rules may read 20 documents per batch: the member, and the original of each new replica. */
const MAX_NEW_REPLICA_COUNT = 19;

function chunkBySize(changes: readonly EntryChange[], sizeFactor: number): EntryChange[][] {
  const batches: EntryChange[][] = [];
  let boardLength = 0;
  for (const change of changes) {
    const { record } = change.entry;
    const addedLength = 'board' in record ? record.board.length : 0;
    const batch = batches.at(-1);
    const hasCapacity =
      batch &&
      batch.length < MAX_BATCH_LENGTH * sizeFactor &&
      boardLength + addedLength <= MAX_BATCH_BOARD_LENGTH * sizeFactor;
    if (hasCapacity) batch.push(change);
    else batches.push([change]);
    boardLength = (hasCapacity ? boardLength : 0) + addedLength;
  }
  return batches;
}

/** Groups `changes` into batches. sizeFactor, from 0 to 1, scales their size. */
export function planBatches(
  changes: readonly EntryChange[],
  userId: string,
  sizeFactor: number,
): EntryChange[][] {
  const [refusedChanges, otherChanges] = partition(changes, ({ entry }) => !!entry.refusal);
  const [newReplicas, plainChanges] = partition(
    otherChanges,
    ({ collection, entry }) =>
      entry.revision === 0 && needsReplica(collection, entry.record, userId),
  );
  return [
    ...chunkBySize(plainChanges, sizeFactor),
    ...chunk(newReplicas, MAX_NEW_REPLICA_COUNT),
    // Each is likely to be refused again, and would take its batch with it.
    ...chunk(refusedChanges, 1),
  ];
}
