import { seedClub } from '../../../dev/seed/seedClub';
import { SESSION_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { listTrainings } from '../../../dev/seed/seedTraining';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { buildSessionList } from '../../../domain/sessions/sessionList';
import { getRepository, updateRecord } from '../../records/writeRecords';
import { deleteTeam } from '../../teams/teamActions';
import { duplicateSession, getNewSessionValues, linkSession } from '../sessionActions';
import { selectEventSessions, selectSessions } from '../sessionSelectors';

const createStore = (role?) => createTestStore({ role, seed: seedClub });
const getSession = (store, id = SESSION_ID) => store.getState().records.sessions.get(id);
const getFreeTraining = (store) => listTrainings(store, U16_TEAM_ID).at(-1);

describe('getNewSessionValues', () => {
  it('proposes the next training without a session to the coach of one team', async () => {
    expect(getNewSessionValues(await createStore('coach'))).toMatchObject({
      eventId: expect.any(String),
      date: '2027-01-19',
    });
  });

  it('proposes no training to a user with several teams', async () => {
    expect(getNewSessionValues(await createStore('admin')).eventId).toBeNull();
  });
});

describe('duplicateSession', () => {
  it('dates the copy of a past session today', async () => {
    const store = await createStore();
    expect(duplicateSession(store, getSession(store, 'pressing-triggers')).date).toBe('2027-01-11');
  });

  it('keeps the title within its limit', async () => {
    const store = await createStore();
    const session = updateRecord(store, 'sessions', SESSION_ID, { title: 'x'.repeat(80) });
    expect(duplicateSession(store, session).title).toHaveLength(80);
  });
});

describe('linkSession', () => {
  it('links an own session that has no training', async () => {
    const store = await createStore();
    const session = updateRecord(store, 'sessions', SESSION_ID, { eventId: null });
    const event = getFreeTraining(store);
    linkSession(store, session, event);
    expect(selectEventSessions(store.getState(), event.id)).toMatchObject([{ id: SESSION_ID }]);
  });

  it('copies a session that belongs to another training', async () => {
    const store = await createStore();
    const session = getSession(store);
    const event = getFreeTraining(store);
    linkSession(store, session, event);
    expect(getSession(store)).toBe(session);
    expect(selectEventSessions(store.getState(), event.id)).toMatchObject([
      { title: session.title, blocks: session.blocks },
    ]);
  });
});

describe('the session list', () => {
  const listTitles = (store, query = '') =>
    buildSessionList(selectSessions(store.getState()), '2027-01-11', query).map(
      (item) => item.title ?? item,
    );

  it('orders the sessions of a coach’s teams outwards from today', async () => {
    expect(listTitles(await createStore('coach'))).toEqual([
      'upcoming',
      'Winning it high',
      'Ready for Saturday',
      'past',
      'Pressing triggers',
      'Keeping the ball',
    ]);
  });

  it('searches block notes regardless of case and accents', async () => {
    expect(listTitles(await createStore(), 'TÁGGERS')).toEqual(['upcoming', 'Finding space']);
  });
});

it('lists no session of a deleted team, whoever owns it', async () => {
  const store = await createStore();
  const record = { ...getSession(store), id: 'colleague-session', ownerId: 'coach-user' };
  const entry = { record, isPending: false, revision: 1 };
  getRepository(store).putEntries([{ collection: 'sessions', entry }]);
  deleteTeam(store, U16_TEAM_ID);
  expect(selectSessions(store.getState()).map(({ teamId }) => teamId)).not.toContain(U16_TEAM_ID);
});
