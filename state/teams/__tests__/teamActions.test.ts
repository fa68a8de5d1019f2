import { range } from 'es-toolkit/math';

import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { MATCH_IDS, U10_TEAM_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedMatchStats } from '../../../dev/seed/seedMatchStats';
import { seedPlayerRecords } from '../../../dev/seed/seedPlayerRecords';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { syncNow } from '../../sync/syncActions';
import {
  addPlayerProfiles,
  archivePlayers,
  copyPlayers,
  createPlayer,
  deletePlayer,
  updatePlayer,
} from '../playerActions';
import { selectPlayerProfiles } from '../playerSelectors';
import { selectPlayerReports, selectTeamReports } from '../reportSelectors';
import { deleteTeam } from '../teamActions';
import { selectRoster } from '../teamSelectors';

const ANA = { firstName: 'Ana', lastName: 'Ruiz', number: 20, position: '', birthDate: null };

function createClubStore(role = 'admin') {
  return createTestStore({
    role,
    async seed(store) {
      seedTeams(store);
      seedFixtures(store);
      await seedPlayerRecords(store);
    },
  });
}

function getPlayer(store, playerId) {
  return store.getState().records.players.get(playerId);
}

function findProfile(store, teamId, firstName) {
  return selectPlayerProfiles(store.getState(), teamId).find(
    (profile) => profile.firstName === firstName,
  );
}

function listRecords(store) {
  return Object.values(store.getState().records).flatMap((records) => [...records.values()]);
}

it('creates the playerDetails record with the player', async () => {
  const store = await createClubStore();

  const { id } = createPlayer(store, U16_TEAM_ID, ANA);

  expect(store.getState().records.playerDetails.get(id)).toMatchObject({
    teamId: U16_TEAM_ID,
    birthDate: null,
  });
});

it('keeps the birth date out of the player record, which scorers read', async () => {
  const player = createPlayer(await createClubStore(), U16_TEAM_ID, {
    ...ANA,
    birthDate: '2011-03-25',
  });

  expect(player).not.toHaveProperty('birthDate');
});

it('keeps the offline edits that two coaches make to different fields of one player', async () => {
  const club = new MemoryClub();
  const [admin, coach] = [await club.addDevice('admin'), await club.addDevice('coach')];
  seedTeams(admin);
  for (const store of [admin, coach]) await syncNow(store);

  updatePlayer(admin, 'u16-9', { number: 19 });
  updatePlayer(coach, 'u16-9', { position: 'LW', birthDate: '2011-02-02' });
  for (const store of [admin, coach, admin]) await syncNow(store);

  for (const store of [admin, coach])
    expect(findProfile(store, U16_TEAM_ID, 'Mateo')).toMatchObject({
      number: 19,
      position: 'LW',
      birthDate: '2011-02-02',
    });
});

it('takes an archived player off the roster and keeps the reports', async () => {
  const store = await createClubStore();

  archivePlayers(store, ['u16-9']);

  expect(selectRoster(store.getState(), U16_TEAM_ID)).toHaveLength(15);
  expect(selectPlayerReports(store.getState(), 'u16-9')).toHaveLength(5);
});

describe('copyPlayers', () => {
  it('copies the birth date and contacts, without the invite state', async () => {
    const store = await createClubStore();
    const source = findProfile(store, U16_TEAM_ID, 'Mateo');

    copyPlayers(store, U16_TEAM_ID, ['u16-9'], U10_TEAM_ID);

    expect(findProfile(store, U10_TEAM_ID, 'Mateo')).toMatchObject({
      birthDate: source.birthDate,
      contacts: source.contacts.map(({ name, email, phone }) => ({
        name,
        email,
        phone,
        teamId: U10_TEAM_ID,
        invitedAt: null,
      })),
    });
  });

  it('writes nothing when it is repeated', async () => {
    const store = await createClubStore();
    copyPlayers(store, U16_TEAM_ID, ['u16-9'], U10_TEAM_ID);
    const { records } = store.getState();

    copyPlayers(store, U16_TEAM_ID, ['u16-9'], U10_TEAM_ID);

    expect(store.getState().records).toBe(records);
  });
});

describe('addPlayerProfiles', () => {
  it('brings back an archived player in place of adding a second one', async () => {
    const store = await createClubStore();
    archivePlayers(store, ['u16-9']);

    addPlayerProfiles(store, U16_TEAM_ID, [
      { ...ANA, firstName: 'Mateo', lastName: 'Alvarez', contacts: [] },
    ]);

    expect(getPlayer(store, 'u16-9').archivedAt).toBeNull();
  });

  it('adds nobody when the roster would exceed 100 players', async () => {
    const store = await createClubStore();
    const profiles = range(85).map((index) => ({
      ...ANA,
      lastName: `Ruiz ${index}`,
      contacts: [],
    }));

    expect(() => addPlayerProfiles(store, U16_TEAM_ID, profiles)).toThrow(
      'playerCount 101 exceeds 100',
    );
    expect(selectRoster(store.getState(), U16_TEAM_ID)).toHaveLength(16);
  });
});

describe('deletePlayer', () => {
  it('deletes the details, contacts and reports', async () => {
    const store = await createClubStore();

    deletePlayer(store, getPlayer(store, 'u16-9'));

    expect(
      listRecords(store).filter(({ id, playerId }) => [id, playerId].includes('u16-9')),
    ).toEqual([]);
  });

  it('hides the reports that a colleague wrote', async () => {
    const store = await createClubStore('coach');

    deletePlayer(store, getPlayer(store, 'u16-9'));

    const playerIds = selectTeamReports(store.getState(), U16_TEAM_ID, 'date').map(
      ({ report }) => report.playerId,
    );
    expect(new Set(playerIds)).toEqual(new Set(['u16-1', 'u16-4', 'u16-6', 'u16-7']));
  });

  it('changes only the line-ups of matches that have not started', async () => {
    const store = await createClubStore();
    await seedMatchStats(store);

    deletePlayer(store, getPlayer(store, 'u16-1'));

    const { matches } = store.getState().records;
    expect(matches.get(MATCH_IDS.u16Next)).toMatchObject({
      goalkeeperId: null,
      lineup: expect.not.arrayContaining(['u16-1']),
    });
    expect(matches.get(MATCH_IDS.u16Last).lineup).toContain('u16-1');
  });
});

it('deletes every record of a team and none of another', async () => {
  const store = await createClubStore();
  const expectedRecords = listRecords(store).filter(({ teamId }) => teamId === U10_TEAM_ID);

  deleteTeam(store, U16_TEAM_ID);

  expect(listRecords(store)).toEqual(expectedRecords);
});
