import { millisecondsInDay } from 'date-fns/constants';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { CHILD_LINKS, type ChildLink } from '../../../domain/records/childLinks';
import { stripDocuments } from '../../../domain/records/purgeDocuments';
import { mergeDocuments } from '../../../domain/records/recordDocuments';
import type { CollectionName } from '../../../schemas/collections';
import { readRecordDocuments, visitRecords, writePurgedDocuments } from './storedDocuments';

/** A device that was offline can push a child after its parent's purge, so the search repeats. */
const ORPHAN_SEARCH_DURATION_MS = 90 * millisecondsInDay;

function purgeOrphan(
  { ref, updateTime }: QueryDocumentSnapshot,
  id: string,
  now: number,
): Promise<void> {
  return ref.firestore.runTransaction(async (transaction) => {
    const documents = await readRecordDocuments(transaction, ref.parent, id);
    // A session that changed since the query may have moved to another team. The next run decides.
    const isUnchanged = documents.some(({ snapshot }) => snapshot.updateTime.isEqual(updateTime));
    const values = documents.map(({ data }) => data);
    const record = mergeDocuments(ref.parent.id as CollectionName, values);
    if (record && isUnchanged)
      writePurgedDocuments(transaction, documents, stripDocuments(values, record, now));
  });
}

async function purgeChildren(
  parent: QueryDocumentSnapshot,
  { collection, parentIdField }: ChildLink,
  now: number,
): Promise<void> {
  // The teamId filter keeps a record from reaching another team's records that name its id.
  const values = {
    teamId: parent.get('teamId'),
    [parentIdField]: parent.get('id'),
    purgedAt: null,
  };
  const query = Object.entries(values).reduce(
    (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
    parent.ref.firestore.collection(`${parent.ref.parent.parent?.path}/${collection}`).select('id'),
  );
  const { docs } = await query.get();
  await visitRecords(docs, (snapshot) => purgeOrphan(snapshot, snapshot.get('id'), now));
}

/** Strips every record that belongs to a purged team, player, event or match, whoever owns it. */
export async function purgeOrphanedRecords(firestore: Firestore, now: number): Promise<void> {
  for (const [parentCollection, links] of Object.entries(CHILD_LINKS)) {
    const { docs } = await firestore
      .collectionGroup(parentCollection)
      .where('purgedAt', '>', now - ORPHAN_SEARCH_DURATION_MS)
      .get();
    await visitRecords(docs, async (parent) => {
      for (const link of links) await purgeChildren(parent, link, now);
    });
  }
}
