import { deleteDoc, doc } from 'firebase/firestore/lite';

import { canWriteRecord, type Actor } from '../../domain/permissions/permissions';
import { isInScope, listReadScopes } from '../../domain/records/readScopes';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type SyncedRecord,
} from '../../schemas/collections';
import {
  buildDocument,
  getRemoteStore,
  getUserFirestore,
  isAllowed,
  listAllowedUsers,
  MEMBERS,
  RulesClub,
  TEAM_ID,
  USERS,
  type User,
} from '../support/RulesClub';

const ALL_STAFF: User[] = ['admin', 'coach', 'otherCoach'];
const TEAM_STAFF: User[] = ['admin', 'coach'];
const TEAM_MEMBERS: User[] = ['admin', 'coach', 'scorer'];

/** Who reads a colleague's record, writes their own, and edits a colleague's through a replica. */
const ACCESS: Record<CollectionName, { read: User[]; write: User[]; replicate: User[] }> = {
  folders: { read: ALL_STAFF, write: ALL_STAFF, replicate: [] },
  tactics: { read: ALL_STAFF, write: ALL_STAFF, replicate: [] },
  sessions: { read: TEAM_STAFF, write: TEAM_STAFF, replicate: [] },
  reports: { read: TEAM_STAFF, write: TEAM_STAFF, replicate: [] },
  teams: { read: TEAM_MEMBERS, write: TEAM_STAFF, replicate: TEAM_STAFF },
  players: { read: TEAM_MEMBERS, write: TEAM_STAFF, replicate: TEAM_STAFF },
  events: { read: TEAM_MEMBERS, write: TEAM_STAFF, replicate: TEAM_STAFF },
  matches: { read: TEAM_MEMBERS, write: TEAM_STAFF, replicate: TEAM_STAFF },
  playerDetails: { read: TEAM_STAFF, write: TEAM_STAFF, replicate: TEAM_STAFF },
  contacts: { read: TEAM_STAFF, write: TEAM_STAFF, replicate: TEAM_STAFF },
  attendance: { read: TEAM_STAFF, write: TEAM_STAFF, replicate: TEAM_STAFF },
  stats: { read: TEAM_MEMBERS, write: TEAM_MEMBERS, replicate: TEAM_STAFF },
};

function filterMembers(isIncluded: (actor: Actor) => boolean) {
  return USERS.filter(
    (userId) =>
      userId in MEMBERS && isIncluded({ userId, ...MEMBERS[userId as keyof typeof MEMBERS] }),
  );
}

let club: RulesClub;
beforeEach(async () => {
  club = await RulesClub.create();
});

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const { read, write, replicate } = ACCESS[collection];
  const seedDocument = (ownerId: User) =>
    club.seedDocument(collection, buildDocument(collection, ownerId));
  const buildRecord = (ownerId: string) =>
    buildDocument(collection, ownerId as User) as unknown as SyncedRecord;

  it(`lets only ${read} get a colleague's document`, async () => {
    const { id } = await seedDocument('colleague');
    const path = `${club.path}/${collection}/${id}`;
    expect(await listAllowedUsers((user) => getRemoteStore(user).getDocument(path))).toEqual(read);
  });

  it(`lets only ${read} query the team's documents`, async () => {
    const filters = read === ALL_STAFF ? [] : [{ field: 'teamId', values: [TEAM_ID] }];
    const query = { collectionPath: `${club.path}/${collection}`, filters, updatedAfter: 0 };
    const allowedUsers = await listAllowedUsers((user) =>
      getRemoteStore(user).queryDocuments(query, 10),
    );
    expect(allowedUsers).toEqual(read);
  });

  it('denies an unfiltered query to anyone who may not read every team', async () => {
    const query = { collectionPath: `${club.path}/${collection}`, filters: [] };
    const allowedUsers = await listAllowedUsers((user) =>
      getRemoteStore(user).queryDocuments(query, 10),
    );
    expect(allowedUsers).toEqual(read === ALL_STAFF ? ALL_STAFF : ['admin']);
  });

  it(`lets only ${write} create their own document`, async () => {
    const allowedUsers = await listAllowedUsers(async (user) => {
      const document = buildDocument(collection, user);
      await club.removeDocument(collection, document.id);
      await club.write(user, collection, document);
    });
    expect(allowedUsers).toEqual(write);
  });

  it(`lets only ${write} update their own document`, async () => {
    const allowedUsers = await listAllowedUsers(async (user) =>
      club.update(user, collection, await seedDocument(user), { deletedAt: 2000 }),
    );
    expect(allowedUsers).toEqual(write);
  });

  it('lets only its owner create a document', async () => {
    const document = buildDocument(collection, 'colleague');
    expect(await listAllowedUsers((user) => club.write(user, collection, document))).toEqual([]);
    expect(await isAllowed(club.write('colleague', collection, document))).toBe(true);
  });

  it('lets only its owner update a document, and not an admin', async () => {
    const document = await seedDocument('colleague');
    expect(await listAllowedUsers((user) => club.update(user, collection, document))).toEqual([]);
    expect(await isAllowed(club.update('colleague', collection, document))).toBe(true);
  });

  it('lets nobody take over a document', async () => {
    const document = await seedDocument('colleague');
    const allowedUsers = await listAllowedUsers((user) =>
      club.update(user, collection, document, { ownerId: user }),
    );
    expect(allowedUsers).toEqual([]);
    expect(await isAllowed(club.update('colleague', collection, document))).toBe(true);
  });

  it(`lets only [${replicate}] write a replica`, async () => {
    const original = await seedDocument('colleague');
    const allowedUsers = await listAllowedUsers((user) =>
      club.writeReplica(user, collection, original),
    );
    expect(allowedUsers).toEqual(replicate);
  });

  it('lets nobody delete their own document outright', async () => {
    const allowedUsers = await listAllowedUsers(async (user) => {
      const { id } = await seedDocument(user);
      await deleteDoc(doc(getUserFirestore(user), `${club.path}/${collection}/${id}`));
    });
    expect(allowedUsers).toEqual([]);
  });

  it("matches the app's own permission checks", () => {
    const record = buildRecord('colleague');
    expect({
      read: filterMembers((actor) =>
        listReadScopes(actor, collection).some((scope) => isInScope(record, scope)),
      ),
      write: filterMembers((actor) => canWriteRecord(actor, collection, buildRecord(actor.userId))),
      replicate: filterMembers((actor) => canWriteRecord(actor, collection, record)),
    }).toEqual(ACCESS[collection]);
  });
});
