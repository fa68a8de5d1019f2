import { format } from 'date-fns/format';

import { U10_TEAM_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { resetTimeZone, setTimeZone } from '../../../dev/testing/setTimeZone';
import { toFormValues } from '../../../domain/schedule/eventFormValues';
import { updateRecord } from '../../records/writeRecords';
import { createSession, getNewSessionValues } from '../../sessions/sessionActions';
import { selectAttendanceRate, selectPresentPlayerIds } from '../attendanceSelectors';
import { deleteEvents, restoreEvents } from '../deleteEvents';
import { setAttendanceStatus } from '../saveAttendance';
import { createEvents, getNewEventValues, updateEvents } from '../saveEvent';
import { selectScheduleEntries, selectScheduleEntry } from '../scheduleSelectors';

const SERIES = { date: '2027-03-09', repeatUntil: '2027-04-06' };
const MATCH = { kind: 'match', opponent: 'Oak Park' };

const createStore = () => createTestStore({ seed: seedTeams });
const listEvents = (store) =>
  selectScheduleEntries(store.getState(), null).map(({ event }) => event);
const formatStarts = (store, pattern) =>
  listEvents(store).map(({ start }) => format(start, pattern));
const getEvent = (store, id) => store.getState().records.events.get(id);

function addEvents(store, values = {}) {
  return createEvents(store, { ...getNewEventValues(store, { teamId: U16_TEAM_ID }), ...values });
}

function editEvent(store, eventId, changes, scope = 'single') {
  const initialValues = toFormValues(selectScheduleEntry(store.getState(), eventId));
  updateEvents(store, { eventId, initialValues, values: { ...initialValues, ...changes }, scope });
}

afterEach(resetTimeZone);

describe('weekly training', () => {
  it.each(['Europe/Warsaw', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps its local time across the clock change in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const store = await createStore();
      addEvents(store, SERIES);
      expect(new Set(formatStarts(store, 'xxx')).size).toBe(2);
      expect(formatStarts(store, 'EEE HH:mm')).toEqual(Array(5).fill('Tue 18:00'));
    },
  );

  it('applies an edit to one occurrence', async () => {
    const store = await createStore();
    editEvent(store, addEvents(store, SERIES)[2], { startMinute: 19 * 60 });
    expect(formatStarts(store, 'H')).toEqual(['18', '18', '19', '18', '18']);
  });

  it('moves this and the following occurrences to a new weekday and time', async () => {
    setTimeZone('Europe/Warsaw');
    const store = await createStore();
    const ids = addEvents(store, SERIES);
    editEvent(store, ids[2], { date: '2027-03-24', startMinute: 19 * 60 }, 'following');
    expect(formatStarts(store, 'EEE H')).toEqual([
      'Tue 18',
      'Tue 18',
      'Wed 19',
      'Wed 19',
      'Wed 19',
    ]);
  });

  it('keeps the exceptions of the following occurrences', async () => {
    const store = await createStore();
    const ids = addEvents(store, SERIES);
    editEvent(store, ids[3], { notes: 'Photo day' });
    editEvent(store, ids[1], { location: 'Sports hall' }, 'following');
    expect(getEvent(store, ids[3])).toMatchObject({ notes: 'Photo day', location: 'Sports hall' });
  });

  it('deletes this and the following occurrences', async () => {
    const store = await createStore();
    const ids = addEvents(store, SERIES);
    deleteEvents(store, getEvent(store, ids[2]), 'following');
    expect(listEvents(store).map(({ id }) => id)).toEqual(ids.slice(0, 2));
  });
});

describe('editing', () => {
  it('keeps a change that synced while the form was open', async () => {
    const store = await createStore();
    const [eventId] = addEvents(store);
    const initialValues = toFormValues(selectScheduleEntry(store.getState(), eventId));
    updateRecord(store, 'events', eventId, { location: 'Sports hall' });
    const values = { ...initialValues, notes: 'Bring bibs' };
    updateEvents(store, { eventId, initialValues, values, scope: 'single' });
    expect(getEvent(store, eventId)).toMatchObject({
      location: 'Sports hall',
      notes: 'Bring bibs',
    });
  });

  it('moves a linked session with its training', async () => {
    const store = await createStore();
    const [eventId] = addEvents(store, { title: 'Pressing' });
    const { id } = createSession(store, getNewSessionValues(store, eventId));
    editEvent(store, eventId, { date: '2027-02-01' });
    expect(store.getState().records.sessions.get(id).date).toBe('2027-02-01');
  });
});

describe('matches', () => {
  it('takes the spelling of a season in use', async () => {
    const store = await createStore();
    addEvents(store, { ...MATCH, season: '2024/25' });
    const [id] = addEvents(store, { ...MATCH, season: '2024 / 25 ' });
    expect(store.getState().records.matches.get(id).season).toBe('2024/25');
  });

  it('defaults to the season of the nearest match', async () => {
    const store = await createStore();
    addEvents(store, { ...MATCH, season: 'Spring 2027', date: '2027-03-01' });
    addEvents(store, { ...MATCH, season: 'Autumn 2026', date: '2026-10-01' });
    expect(getNewEventValues(store, { teamId: U16_TEAM_ID }).season).toBe('Spring 2027');
  });

  it.each([
    ['the next season after the summer', '2026/27', '2027-05-15', '2027-08-21', '2027/28'],
    ['the same season after the winter', '2026/27', '2026-11-28', '2027-03-06', '2026/27'],
    ['the same season a week later in July', '2026/27', '2027-06-26', '2027-07-03', '2026/27'],
    ['the next calendar year', '2026', '2026-10-10', '2027-04-03', '2027'],
    ['the coach’s own name', 'Under 16s', '2027-05-15', '2027-08-21', 'Under 16s'],
  ])('defaults to %s', async (_name, season, matchDate, date, expectedSeason) => {
    const store = await createStore();
    addEvents(store, { ...MATCH, season, date: matchDate });
    expect(getNewEventValues(store, { teamId: U16_TEAM_ID, date }).season).toBe(expectedSeason);
  });

  it('defaults to the current season once the next one has fixtures', async () => {
    const store = await createStore();
    addEvents(store, { ...MATCH, season: 'Winter', date: '2027-01-09' });
    addEvents(store, { ...MATCH, season: 'Autumn', date: '2027-09-04' });
    expect(getNewEventValues(store, { teamId: U16_TEAM_ID }).season).toBe('Winter');
  });

  it('restores a deleted match with its attendance', async () => {
    const store = await createStore();
    const [id] = addEvents(store, MATCH);
    setAttendanceStatus(store, getEvent(store, id), 'u16-1', 'present');
    restoreEvents(store, deleteEvents(store, getEvent(store, id), 'single'));
    expect(selectScheduleEntry(store.getState(), id).match.opponent).toBe('Oak Park');
    expect(selectPresentPlayerIds(store.getState(), id)).toEqual(['u16-1']);
  });
});

it('hides the events of a team that the coach is not assigned to', async () => {
  const store = await createTestStore({
    role: 'coach',
    seed(adminStore) {
      seedTeams(adminStore);
      addEvents(adminStore, { teamId: U10_TEAM_ID });
    },
  });
  expect(listEvents(store)).toEqual([]);
});

describe('attendance rate', () => {
  async function createStoreWithStatuses(statuses) {
    const store = await createStore();
    const ids = addEvents(store, SERIES);
    statuses.forEach((status, index) =>
      setAttendanceStatus(store, getEvent(store, ids[index]), 'u16-9', status),
    );
    return store;
  }
  const getRate = (store) => selectAttendanceRate(store.getState(), 'u16-9').rate;

  it('is null before any attendance is taken', async () => {
    expect(getRate(await createStoreWithStatuses([]))).toBeNull();
  });

  it('counts late as attended', async () => {
    expect(getRate(await createStoreWithStatuses(['late', 'absent']))).toBe(0.5);
  });

  it('excludes an excused absence', async () => {
    expect(getRate(await createStoreWithStatuses(['present', 'excused']))).toBe(1);
  });

  it('excludes a cancelled event', async () => {
    const store = await createStoreWithStatuses(['absent', 'present']);
    updateRecord(store, 'events', listEvents(store)[0].id, { isCancelled: true });
    expect(getRate(store)).toBe(1);
  });
});
