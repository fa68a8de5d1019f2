import { TZDate } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { chunk, groupBy } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollectionPath, mergeDocuments } from '../../../domain/records/recordDocuments';
import { joinScheduleEntries } from '../../../domain/schedule/scheduleEntries';
import { buildScheduleContent } from '../../../exports/documents/buildScheduleContent';
import type { TextContext } from '../../../exports/documents/documentText';
import type { RecordOf } from '../../../schemas/collections';
import { parseRecordDocument } from '../../../schemas/recordDocument';
import type { SharedDocument } from '../../../schemas/sharedDocument';
import type { Dependencies } from '../createDependencies';

const MAX_IN_FILTER_SIZE = 30;

/** Returns the teams' undeleted records, each merged from its original and its replicas. */
async function readTeamRecords<Name extends 'teams' | 'events' | 'matches'>(
  firestore: Firestore,
  workspaceId: string,
  collection: Name,
  teamIds: readonly string[],
): Promise<RecordOf<Name>[]> {
  const reference = firestore.collection(getCollectionPath(workspaceId, collection));
  const results = await Promise.all(
    chunk(teamIds, MAX_IN_FILTER_SIZE).map((ids) => reference.where('teamId', 'in', ids).get()),
  );
  const documents = results
    .flatMap((result) => result.docs)
    .flatMap((snapshot) => parseRecordDocument(collection, snapshot.data()) ?? []);
  return Object.values(groupBy(documents, (document) => document.id)).flatMap((recordDocuments) => {
    const record = mergeDocuments<Name>(collection, recordDocuments);
    return record?.deletedAt === null ? [record] : [];
  });
}

/** Rebuilds a schedule from the workspace's current records. Returns null when no team is left. */
export async function readLiveSchedule(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  workspaceId: string,
  document: SharedDocument,
  context: TextContext,
): Promise<SharedDocument | null> {
  const [teams, events, matches] = await Promise.all([
    readTeamRecords(firestore, workspaceId, 'teams', document.teamIds),
    readTeamRecords(firestore, workspaceId, 'events', document.teamIds),
    readTeamRecords(firestore, workspaceId, 'matches', document.teamIds),
  ]);
  if (teams.length === 0) return null;
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const entries = joinScheduleEntries(events, matchesById, teams);
  const todayStart = startOfDay(new TZDate(clock.getTime(), document.region.timeZone)).getTime();
  return { ...document, ...buildScheduleContent({ teams, entries, todayStart }, context) };
}
