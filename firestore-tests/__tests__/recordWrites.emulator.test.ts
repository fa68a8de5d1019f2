import { range } from 'es-toolkit/math';
import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore/lite';

import {
  buildDocument,
  getRemoteStore,
  getUserFirestore,
  isAllowed,
  listAllowedUsers,
  RulesClub,
  TEAM_ID,
} from '../support/RulesClub';

let club: RulesClub;
beforeEach(async () => {
  club = await RulesClub.create();
});

async function expectOnlyDenied(deniedRequest: Promise<void>, sendAllowed: () => Promise<void>) {
  expect(await isAllowed(deniedRequest)).toBe(false);
  expect(await isAllowed(sendAllowed())).toBe(true);
}

describe('creating a document', () => {
  it.each([
    ['a revision other than 1', { revision: 2 }],
    ['another user as createdBy', { createdBy: 'colleague' }],
    ['purgedAt', { purgedAt: 1 }],
    ['an id that differs from the path', { id: 'other-id' }],
    ['a version of an unknown field', { fieldVersions: { role: { time: 1, deviceId: 'a' } } }],
  ])('denies %s', async (_name, changes) => {
    const player = buildDocument('players', 'coach');
    await expectOnlyDenied(
      club.write('coach', 'players', { ...player, ...changes }, player.id),
      () => club.write('coach', 'players', player),
    );
  });

  it("denies an id that could take a replica's place", async () => {
    const writePlayer = (id: string) =>
      club.write('coach', 'players', buildDocument('players', 'coach', { id }));
    await expectOnlyDenied(writePlayer('player_admin'), () => writePlayer('player-admin'));
  });

  it("denies an updatedAt other than the server's time", async () => {
    const player = buildDocument('players', 'coach');
    const reference = doc(getUserFirestore('coach'), `${club.path}/players/${player.id}`);
    await expectOnlyDenied(setDoc(reference, { ...player, updatedAt: Timestamp.now() }), () =>
      setDoc(reference, { ...player, updatedAt: serverTimestamp() }),
    );
  });

  it("denies an admin's team until it is registered", async () => {
    const team = buildDocument('teams', 'admin', { id: 'team-c', teamId: 'team-c' });
    await expectOnlyDenied(club.write('admin', 'teams', team), async () => {
      await club.seedDocument('teamRegistrations', { id: 'team-c' });
      await club.write('admin', 'teams', team);
    });
  });

  it("denies a report in another author's name", async () => {
    const report = buildDocument('reports', 'admin');
    await expectOnlyDenied(club.write('admin', 'reports', { ...report, authorId: 'coach' }), () =>
      club.write('admin', 'reports', report),
    );
  });

  it("keeps the author in a conflict copy only when the report is the admin's own", async () => {
    const writeCopy = async (ownerId: string) => {
      const report = buildDocument('reports', 'coach', { ownerId });
      await club.seedDocument('reports', report);
      const copy = buildDocument('reports', 'admin', { authorId: 'coach', conflictOf: report.id });
      await club.write('admin', 'reports', copy);
    };
    await expectOnlyDenied(writeCopy('coach'), () => writeCopy('admin'));
  });
});

describe('updating a document', () => {
  it.each([
    ['players', 'the stored revision', { revision: 1 }],
    ['players', 'a skipped revision', { revision: 3 }],
    ['players', 'a new teamId', { teamId: 'team-b' }],
    ['players', 'a new ownerId', { ownerId: 'coach' }],
    ['players', 'a new createdBy', { createdBy: 'coach' }],
    ['players', 'a new id', { id: 'other-id' }],
    ['reports', 'a new teamId', { teamId: 'team-b' }],
    ['reports', 'a new authorId', { authorId: 'coach' }],
    ['reports', 'a new authorName', { authorName: 'Priya Raman' }],
    ['stats', 'a new type', { type: 'shot' }],
    ['stats', 'a new matchId', { matchId: 'match-2' }],
  ] as const)('in %s denies %s', async (collection, _name, changes) => {
    const stored = await club.seedDocument(collection, buildDocument(collection, 'admin'));
    await expectOnlyDenied(club.update('admin', collection, stored, changes), () =>
      club.update('admin', collection, stored),
    );
  });

  it('denies reviving a purged record', async () => {
    const updateTactic = async (purgedAt: number | null) => {
      const tactic = buildDocument('tactics', 'coach', { purgedAt });
      await club.update('coach', 'tactics', await club.seedDocument('tactics', tactic), {
        purgedAt: null,
      });
    };
    await expectOnlyDenied(updateTactic(5000), () => updateTactic(null));
  });
});

describe('replicas', () => {
  it.each([
    ['players', 'a different createdBy', { createdBy: 'coach' }],
    ['players', 'a different teamId', { teamId: 'team-b' }],
    ['players', "another user's ownerId", { ownerId: 'coach' }],
    ['stats', 'a different type', { type: 'shot' }],
    ['stats', 'a different matchId', { matchId: 'match-2' }],
  ] as const)('in %s denies %s', async (collection, _name, changes) => {
    const original = await club.seedDocument(collection, buildDocument(collection, 'colleague'));
    await expectOnlyDenied(club.writeReplica('admin', collection, original, changes), () =>
      club.writeReplica('admin', collection, original),
    );
  });

  it('denies a replica without an original', async () => {
    const player = buildDocument('players', 'colleague');
    await expectOnlyDenied(club.writeReplica('coach', 'players', player), async () =>
      club.writeReplica('coach', 'players', await club.seedDocument('players', player)),
    );
  });

  it('denies a replica of a purged original', async () => {
    const replicatePlayer = async (purgedAt: number | null) => {
      const player = buildDocument('players', 'colleague', { purgedAt });
      await club.seedDocument('players', player);
      await club.writeReplica('coach', 'players', player, { purgedAt: null });
    };
    await expectOnlyDenied(replicatePlayer(5000), () => replicatePlayer(null));
  });

  it('lets only team staff update their replica of a stat', async () => {
    const allowedUsers = await listAllowedUsers(async (user) => {
      const replica = buildDocument('stats', 'colleague', { ownerId: user });
      const documentId = `${replica.id}_${user}`;
      await club.seedDocument('stats', replica, documentId);
      await club.write(user, 'stats', { ...replica, revision: 2 }, documentId);
    });
    expect(allowedUsers).toEqual(['admin', 'coach']);
  });

  it('accepts 19 new replicas of the largest record in one batch', async () => {
    const originals = await Promise.all(
      range(19).map(() => club.seedDocument('matches', buildDocument('matches', 'colleague'))),
    );
    const writes = originals.map((original) => ({
      path: `${club.path}/matches/${original.id}_coach`,
      data: { ...original, ownerId: 'coach' },
    }));
    expect(await isAllowed(getRemoteStore('coach').commitWrites(writes))).toBe(true);
  });
});

describe('scorers', () => {
  it('may end a match but not reopen it', async () => {
    const createStat = (type: string) =>
      club.write('scorer', 'stats', buildDocument('stats', 'scorer', { type }));
    await expectOnlyDenied(createStat('matchReopen'), () => createStat('matchEnd'));
  });

  it('may undo a goal but not the end of the match', async () => {
    const deleteStat = async (type: string) => {
      const stat = await club.seedDocument('stats', buildDocument('stats', 'scorer', { type }));
      await club.update('scorer', 'stats', stat, { deletedAt: 2000 });
    };
    await expectOnlyDenied(deleteStat('matchEnd'), () => deleteStat('goal'));
  });
});

describe('sessions', () => {
  it('shows one without a team only to its owner and admins', async () => {
    const session = buildDocument('sessions', 'otherCoach', { teamId: null });
    await club.write('otherCoach', 'sessions', session);
    const allowedUsers = await listAllowedUsers((user) =>
      getRemoteStore(user).getDocument(`${club.path}/sessions/${session.id}`),
    );
    expect(allowedUsers).toEqual(['admin', 'otherCoach']);
  });

  it("lets a coach query their own, but not a colleague's", async () => {
    const querySessions = async (ownerId: string) => {
      const filters = [{ field: 'ownerId', values: [ownerId] }];
      const query = { collectionPath: `${club.path}/sessions`, filters };
      await getRemoteStore('coach').queryDocuments(query, 10);
    };
    await expectOnlyDenied(querySessions('colleague'), () => querySessions('coach'));
  });

  it("moves one only to its coach's teams", async () => {
    const session = buildDocument('sessions', 'coach', { teamId: null });
    await club.seedDocument('sessions', session);
    await expectOnlyDenied(club.update('coach', 'sessions', session, { teamId: 'team-b' }), () =>
      club.update('coach', 'sessions', session, { teamId: TEAM_ID }),
    );
  });
});

it('denies a query that includes one team that the coach lacks', async () => {
  const queryPlayers = async (values: string[]) => {
    const query = {
      collectionPath: `${club.path}/players`,
      filters: [{ field: 'teamId', values }],
    };
    await getRemoteStore('coach').queryDocuments(query, 10);
  };
  await club.seedDocument('members', { id: 'coach', role: 'coach', teamIds: [TEAM_ID, 'team-c'] });
  await expectOnlyDenied(queryPlayers([TEAM_ID, 'team-b']), () =>
    queryPlayers([TEAM_ID, 'team-c']),
  );
});
