import { uniq } from 'es-toolkit/array';

import { MemoryClub } from '../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../dev/testing/sync/sampleFields';
import { CHILD_LINKS } from '../../domain/records/childLinks';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { ROLES } from '../../schemas/account';
import { COLLECTION_NAMES } from '../../schemas/collections';
import type { RemoteQuery } from '../../services/remoteStore';
import { createRecord } from '../../state/records/writeRecords';
import { pullMatchStats, syncNow } from '../../state/sync/syncActions';

// The emulator needs no indexes, so these tests apply Firestore's documented requirements.

/** The query of listUpcomingEventIds, for a schedule's share page. */
const SERVER_INDEXES = ['events: teamId ASCENDING,end ASCENDING'];

async function recordQueries() {
  const club = new MemoryClub();
  const fields = createSampleFields();
  const queries: { collection: string; fields: string[] }[] = [];
  const addQuery = ({ collectionPath, filters, updatedAfter }: RemoteQuery) =>
    queries.push({
      collection: collectionPath.split('/').at(-1)!,
      fields: [
        ...filters.map(({ field }) => field),
        ...(updatedAfter === undefined ? [] : ['updatedAt']),
      ],
    });

  for (const role of ROLES) {
    const store = await club.addDevice(role);
    const querySpy = jest.spyOn(store.services.remoteStore, 'queryDocuments');
    const countSpy = jest.spyOn(store.services.remoteStore, 'countDocuments');
    if (role === 'admin') {
      createRecord(store, 'matches', fields.matches, 'match-1');
      createRecord(store, 'sessions', fields.sessions);
    }
    await syncNow(store);
    await pullMatchStats(store, 'match-1');
    for (const [query] of [...querySpy.mock.calls, ...countSpy.mock.calls]) addQuery(query);
  }
  return queries;
}

function listGroupIndexedFields() {
  return fieldOverrides
    .filter((override) => override.indexes.some((i) => i.queryScope === 'COLLECTION_GROUP'))
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
}

it('has exactly one composite index for each query that filters and orders', async () => {
  const requiredIndexes = (await recordQueries())
    .filter(({ fields }) => fields.length > 1 && fields.includes('updatedAt'))
    .map(({ collection, fields }) => `${collection}: ${fields.map((f) => `${f} ASCENDING`)}`);
  const declaredIndexes = indexes.map(
    ({ collectionGroup, fields }) =>
      `${collectionGroup}: ${fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`)}`,
  );
  expect(declaredIndexes.sort()).toEqual(uniq([...requiredIndexes, ...SERVER_INDEXES]).sort());
});

it('exempts no queried field from indexing', async () => {
  const queriedFields = (await recordQueries()).flatMap(({ collection, fields }) =>
    fields.map((field) => `${collection}.${field}`),
  );
  const exemptFields = fieldOverrides
    .filter((override) => override.indexes.length === 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(exemptFields).toContain('tactics.board');
  expect(exemptFields.filter((field) => queriedFields.includes(field))).toEqual([]);
});

it("indexes the server's queries across workspaces", () => {
  expect(listGroupIndexedFields()).toEqual(
    expect.arrayContaining([
      'members.userId',
      ...COLLECTION_NAMES.map((c) => `${c}.deletedAt`),
      ...Object.keys(CHILD_LINKS).map((c) => `${c}.purgedAt`),
    ]),
  );
});
