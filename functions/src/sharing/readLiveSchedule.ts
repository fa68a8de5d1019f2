import { TZDate } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { chunk, groupBy, uniq } from 'es-toolkit/array';
import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';

import { getCollectionPath, mergeDocuments } from '../../../domain/records/recordDocuments';
import { joinScheduleEntries } from '../../../domain/schedule/scheduleEntries';
import { buildScheduleContent } from '../../../exports/documents/buildScheduleContent';
import type { TextContext } from '../../../exports/documents/documentText';
import type { RecordOf } from '../../../schemas/collections';
import { parseRecordDocument } from '../../../schemas/recordDocument';
import type { SharedDocument } from '../../../schemas/sharedDocument';
import type { Dependencies } from '../createDependencies';

const MAX_IN_FILTER_SIZE = 30;

/** Runs `query` with an `in` filter on any number of `values`. */
async function queryByValues(
  query: Query,
  fieldName: 'id' | 'teamId',
  values: readonly string[],
): Promise<DocumentData[]> {
  const results = await Promise.all(
    chunk(values, MAX_IN_FILTER_SIZE).map((part) => query.where(fieldName, 'in', part).get()),
  );
  return results.flatMap((result) => result.docs.map((snapshot) => snapshot.data()));
}

/** Returns the undeleted records among `ids`, each merged from its original and its replicas. */
async function readRecords<Name extends 'teams' | 'events' | 'matches'>(
  firestore: Firestore,
  workspaceId: string,
  collection: Name,
  ids: readonly string[],
): Promise<RecordOf<Name>[]> {
  const reference = firestore.collection(getCollectionPath(workspaceId, collection));
  const documents = (await queryByValues(reference, 'id', ids)).flatMap(
    (data) => parseRecordDocument(collection, data) ?? [],
  );
  return Object.values(groupBy(documents, (document) => document.id)).flatMap((recordDocuments) => {
    const record = mergeDocuments<Name>(collection, recordDocuments);
    return record?.deletedAt === null ? [record] : [];
  });
}

/**
 * Returns the events of which any document ends at todayStart or later, so past seasons are never
 * read. Another document of the event may still move it into the past or delete it.
 */
async function listUpcomingEventIds(
  firestore: Firestore,
  workspaceId: string,
  teamIds: readonly string[],
  todayStart: number,
): Promise<string[]> {
  const query = firestore
    .collection(getCollectionPath(workspaceId, 'events'))
    .where('end', '>=', todayStart)
    .select('id');
  return uniq((await queryByValues(query, 'teamId', teamIds)).map(({ id }): string => id));
}

/** Rebuilds a schedule from the workspace's current records. Returns null when no team is left. */
export async function readLiveSchedule(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  workspaceId: string,
  document: SharedDocument,
  context: TextContext,
): Promise<SharedDocument | null> {
  const { teamIds, region } = document;
  const todayStart = startOfDay(new TZDate(clock.getTime(), region.timeZone)).getTime();
  const eventIds = await listUpcomingEventIds(firestore, workspaceId, teamIds, todayStart);
  const [teams, events, matches] = await Promise.all([
    readRecords(firestore, workspaceId, 'teams', teamIds),
    readRecords(firestore, workspaceId, 'events', eventIds),
    readRecords(firestore, workspaceId, 'matches', eventIds),
  ]);
  if (teams.length === 0) return null;
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const entries = joinScheduleEntries(events, matchesById, teams);
  return { ...document, ...buildScheduleContent({ teams, entries, todayStart }, context) };
}
