import { U10_TEAM_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createPickedFile } from '../../../dev/standIns/createDeviceStandIns';
import { buildCalendarText } from '../../../dev/testing/buildCalendarText';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { resetTimeZone, setTimeZone } from '../../../dev/testing/setTimeZone';
import { planImport } from '../../../domain/schedule/calendar/planImport';
import { toFormValues } from '../../../domain/schedule/eventFormValues';
import { updateRecord } from '../../records/writeRecords';
import { createSession, getNewSessionValues } from '../../sessions/sessionActions';
import { importRows, pickCalendarFile } from '../importCalendar';
import { createEvents, getNewEventValues } from '../saveEvent';
import { selectScheduleEntries } from '../scheduleSelectors';
import { shareCalendar } from '../shareCalendar';

const createStore = () => createTestStore({ seed: seedTeams });
const listEntries = (store, teamId = U16_TEAM_ID) =>
  selectScheduleEntries(store.getState(), teamId);
const buildMatchLines = (start = '20270619T130000Z', uid = 'm1') => [
  `UID:${uid}`,
  'SUMMARY:Oak Park vs Riverside U16',
  `DTSTART:${start}`,
];
const WEEKLY = [
  'UID:t1',
  'SUMMARY:Training',
  'DTSTART:20270202T180000Z',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];

/** Returns the status of each row. */
async function importText(store, text, teamId = U16_TEAM_ID) {
  store.services.filesToPick.push(createPickedFile('fixtures.ics', text));
  const { occurrences } = await pickCalendarFile(store);
  const team = store.getState().records.teams.get(teamId);
  const rows = planImport(occurrences, {
    team,
    entries: listEntries(store, teamId),
    ownSide: 'Riverside U16',
    choices: new Map(),
    now: store.services.clock.getTime(),
  });
  importRows(store, rows, { team, competition: 'League', season: '2026/27' });
  return rows.map((row) => row.status);
}

const importEvents = (store, events, teamId?) =>
  importText(store, buildCalendarText(events), teamId);

function createEvent(store, values) {
  const defaults = getNewEventValues(store, { teamId: U16_TEAM_ID, date: '2027-06-19' });
  return createEvents(store, { ...defaults, ...values })[0];
}

async function exportText(store) {
  await shareCalendar(store, U16_TEAM_ID);
  return store.services.sharedFiles.at(-1).content;
}

afterEach(resetTimeZone);

describe('import', () => {
  it('creates a match with the opponent, the venue and the format of the team', async () => {
    const store = await createStore();
    await importEvents(store, [buildMatchLines()]);
    expect(listEntries(store)[0].match).toMatchObject({
      opponent: 'Oak Park',
      homeAway: 'away',
      competition: 'League',
      season: '2026/27',
      playersPerSide: 11,
    });
  });

  it('leaves out a match between other teams', async () => {
    const store = await createStore();
    await importEvents(store, [['SUMMARY:Hill vs Vale', 'DTSTART:20270619T130000Z']]);
    expect(listEntries(store)).toEqual([]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const store = await createStore();
    await importEvents(store, [buildMatchLines(), WEEKLY]);
    const { records } = store.getState();
    await importEvents(store, [buildMatchLines(), WEEKLY]);
    expect(store.getState().records).toBe(records);
  });

  it('moves a match by its UID and keeps what the coach added', async () => {
    const store = await createStore();
    await importEvents(store, [buildMatchLines()]);
    const { id } = listEntries(store)[0].event;
    updateRecord(store, 'matches', id, { lineup: ['u16-1'] });
    updateRecord(store, 'events', id, {
      notes: 'Blue kit',
      meetingTime: Date.UTC(2027, 5, 19, 12),
    });

    await importEvents(store, [buildMatchLines('20270626T150000Z')]);

    expect(listEntries(store)).toMatchObject([
      {
        event: {
          start: Date.UTC(2027, 5, 26, 15),
          meetingTime: Date.UTC(2027, 5, 26, 14),
          notes: 'Blue kit',
        },
        match: { id, lineup: ['u16-1'] },
      },
    ]);
  });

  it('cancels a match by its UID', async () => {
    const store = await createStore();
    await importEvents(store, [buildMatchLines()]);
    await importEvents(store, [[...buildMatchLines(), 'STATUS:CANCELLED']]);
    expect(listEntries(store)).toMatchObject([{ event: { isCancelled: true } }]);
  });

  it('keeps the coach’s cancellation of a past match', async () => {
    const store = await createStore();
    const lines = buildMatchLines('20270102T130000Z');
    await importEvents(store, [lines]);
    updateRecord(store, 'events', listEntries(store)[0].event.id, { isCancelled: true });
    expect(await importEvents(store, [lines])).toEqual(['unchanged']);
  });

  it('reinstates a cancelled match that has a new date', async () => {
    const store = await createStore();
    await importEvents(store, [[...buildMatchLines('20270102T130000Z'), 'STATUS:CANCELLED']]);
    await importEvents(store, [buildMatchLines('20270109T130000Z')]);
    expect(listEntries(store)).toMatchObject([{ event: { isCancelled: false } }]);
  });

  it('keeps the coach’s end time when the file has none', async () => {
    const store = await createStore();
    await importEvents(store, [buildMatchLines()]);
    const { id, start } = listEntries(store)[0].event;
    updateRecord(store, 'events', id, { end: start + 40 * 60_000 });
    expect(await importEvents(store, [buildMatchLines()])).toEqual(['unchanged']);
  });

  it('moves a linked session with its training', async () => {
    const store = await createStore();
    const lines = ['UID:t2', 'SUMMARY:Training'];
    await importEvents(store, [[...lines, 'DTSTART:20270202T120000']]);
    const { id } = createSession(store, getNewSessionValues(store, listEntries(store)[0].event.id));
    await importEvents(store, [[...lines, 'DTSTART:20270204T120000']]);
    expect(store.getState().records.sessions.get(id).date).toBe('2027-02-04');
  });

  it('cancels an occurrence that has left its series', async () => {
    const store = await createStore();
    await importEvents(store, [WEEKLY]);
    await importEvents(store, [[...WEEKLY, 'EXDATE:20270209T180000Z']]);
    expect(listEntries(store).map(({ event }) => event.isCancelled)).toEqual([false, true, false]);
  });

  it('updates a typed match against the same opponent on the same day', async () => {
    const store = await createStore();
    createEvent(store, { kind: 'match', opponent: 'oak park FC' });
    expect(await importEvents(store, [buildMatchLines()])).toEqual(['changed']);
  });

  it('does not update the event of another team that has the same UID', async () => {
    const store = await createStore();
    await importEvents(store, [WEEKLY]);
    expect(await importEvents(store, [WEEKLY], U10_TEAM_ID)).toEqual(['new', 'new', 'new']);
  });

  it('shortens a location above the limit', async () => {
    const store = await createStore();
    await importEvents(store, [[...buildMatchLines(), `LOCATION:${'x'.repeat(300)}`]]);
    expect(listEntries(store)[0].event.location).toBe(`${'x'.repeat(199)}…`);
  });

  it('refuses a file above the size limit without reading it', async () => {
    const store = await createStore();
    const readText = jest.fn();
    store.services.filesToPick.push({ name: 'big.ics', byteCount: 2_000_001, readText });
    await expect(pickCalendarFile(store)).rejects.toMatchObject({
      messageKey: 'common.errors.fileTooLarge',
    });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  it('keeps a 15:00 summer match in Warsaw at 15:00 after a round trip', async () => {
    setTimeZone('Europe/Warsaw');
    const [source, target] = [await createStore(), await createStore()];
    createEvent(source, { kind: 'match', opponent: 'Legia', startMinute: 15 * 60 });
    const text = await exportText(source);
    await importText(target, text);

    expect(text).toContain('DTSTART:20270619T130000Z');
    expect(target.dateFormatter.formatTime(listEntries(target)[0].event.start)).toBe('15:00');
  });

  it.each([
    { kind: 'match', opponent: 'Łódź; "B", 2', homeAway: 'away', competition: 'Cup' },
    { kind: 'match', opponent: 'Hill - Vale (A)', competition: 'Cup' },
    { title: 'Attack vs defence', meetingLeadMinutes: 20, location: 'C:\\new, pitch 2' },
    { title: 'Camp', isAllDay: true, dayCount: 3, notes: 'Bring\nEND:VEVENT\r\nboots \\n ⚽' },
  ])('keeps every value of %j after a round trip', async (values) => {
    const [source, target] = [await createStore(), await createStore()];
    createEvent(source, { season: '2026/27', ...values });
    await importText(target, await exportText(source));
    expect(listEntries(target).map(toFormValues)).toEqual(listEntries(source).map(toFormValues));
  });

  it('recognises its own events when the file is imported into the same team', async () => {
    const store = await createStore();
    createEvent(store, { kind: 'match', opponent: 'Oak Park', meetingLeadMinutes: 45 });
    expect(await importText(store, await exportText(store))).toEqual(['unchanged']);
  });

  it('refuses an empty schedule', async () => {
    await expect(exportText(await createStore())).rejects.toMatchObject({
      messageKey: 'schedule.share.empty',
    });
  });
});
