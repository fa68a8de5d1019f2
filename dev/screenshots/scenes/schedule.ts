import type { Page } from 'playwright-core';

import { updateRecord } from '../../../state/records/writeRecords';
import { createEvents, getNewEventValues } from '../../../state/schedule/saveEvent';
import { setAttendanceStatus, setRemainingPresent } from '../../../state/schedule/saveAttendance';
import { seedClub } from '../../seed/seedClub';
import { MATCH_IDS, U16_TEAM_ID } from '../../seed/seedIds';
import { seedTeams } from '../../seed/seedTeams';
import { createPickedFile } from '../../standIns/createDeviceStandIns';
import { buildCalendarText } from '../../testing/buildCalendarText';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const LONG_NAME =
  'Northgate and District Community Football Club Development Academy Under Sixteen';
const DAYS_UNTIL_MATCH_MS = 5 * 24 * 60 * 60 * 1000;
const FIXTURES_TEXT = buildCalendarText([
  ['UID:1', 'SUMMARY:Riverside U16 vs Northgate United', 'DTSTART:20270116T130000Z'],
  ['UID:2', 'SUMMARY:Oak Park vs Riverside U16', 'DTSTART:20270306T103000Z', 'LOCATION:Oak Park'],
  ['UID:3', 'SUMMARY:Oak Park vs Harbour Lights', 'DTSTART:20270313T103000Z'],
  ['UID:4', 'SUMMARY:County Cup: Riverside U16 vs St Anne’s', 'DTSTART;VALUE=DATE:20270320'],
  ['UID:5', 'SUMMARY:Goalkeeper training', 'DTSTART:20270322T180000Z', 'STATUS:CANCELLED'],
]);
const LEAGUE_TEXT = buildCalendarText([
  ['UID:1', 'SUMMARY:Division 2 - Oak Park - Harbour Lights', 'DTSTART:20270306T103000Z'],
  ['UID:2', 'SUMMARY:Division 2 - RFC Juniors - St Anne’s', 'DTSTART:20270306T130000Z'],
]);

const club = { seed: seedClub };
const scheduleRoute = { name: 'Tabs', params: { screen: 'Schedule' } } as const;
const importRoute = { name: 'CalendarImport', params: { teamId: U16_TEAM_ID } } as const;
const attendanceRoute = { name: 'Attendance', params: { eventId: MATCH_IDS.u16Next } } as const;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openTraining(page: Page, index = 0): Promise<void> {
  return page.getByText('U16 training').nth(index).click();
}

function openMonth(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Month' }).click();
}

function offerFile(text: string): (store: TestStore) => unknown {
  return (store) => store.services.filesToPick.push(createPickedFile('fixtures.ics', text));
}

function seedLongNames(store: TestStore): void {
  seedTeams(store);
  updateRecord(store, 'teams', U16_TEAM_ID, { name: LONG_NAME });
  const defaults = getNewEventValues(store, { teamId: U16_TEAM_ID });
  if (!defaults) return;
  const values = { ...defaults, location: `${LONG_NAME} ground` };
  createEvents(store, { ...values, kind: 'match', opponent: LONG_NAME, competition: LONG_NAME });
  createEvents(store, { ...values, title: 'Half-term camp', isAllDay: true, dayCount: 2 });
  const [cancelledId = ''] = createEvents(store, { ...values, date: '2027-01-12' });
  updateRecord(store, 'events', cancelledId, { isCancelled: true });
}

function markExceptions(store: TestStore): void {
  const event = store.getState().records.events.get(MATCH_IDS.u16Next);
  if (!event) return;
  setRemainingPresent(store, event, ['u16-1', 'u16-2', 'u16-4', 'u16-7', 'u16-8']);
  setAttendanceStatus(store, event, 'u16-3', 'late');
  setAttendanceStatus(store, event, 'u16-5', 'absent');
  setAttendanceStatus(store, event, 'u16-6', 'excused');
}

export const scheduleScenes: readonly Scene[] = [
  { name: 'schedule-list', store: club, routes: [scheduleRoute] },
  {
    name: 'schedule-list-past',
    store: club,
    routes: [scheduleRoute],
    interact: (page) => pressButton(page, 'Past'),
  },
  {
    name: 'schedule-list-long-names',
    store: { seed: seedLongNames, region: { locale: 'en-US', uses24HourClock: false } },
    routes: [scheduleRoute],
  },
  {
    name: 'schedule-list-scorer',
    store: { ...club, role: 'scorer' },
    prepare: (store) => store.services.clock.advance(DAYS_UNTIL_MATCH_MS),
  },
  { name: 'schedule-empty', store: { seed: seedTeams }, routes: [scheduleRoute] },
  { name: 'schedule-no-team', routes: [scheduleRoute] },
  {
    name: 'schedule-month',
    store: club,
    routes: [scheduleRoute],
    async interact(page) {
      await openMonth(page);
      await pressButton(page, /^Saturday 16 January/);
    },
  },
  {
    name: 'schedule-month-sunday-first',
    store: { ...club, region: { locale: 'en-US', firstWeekday: 0, uses24HourClock: false } },
    routes: [scheduleRoute],
    interact: openMonth,
  },
  {
    name: 'schedule-add-menu',
    store: club,
    routes: [scheduleRoute],
    interact: (page) => pressButton(page, 'Add event'),
  },
  { name: 'schedule-training', store: club, routes: [scheduleRoute], interact: openTraining },
  {
    name: 'schedule-training-menu',
    store: club,
    routes: [scheduleRoute],
    async interact(page) {
      await openTraining(page);
      await pressButton(page, 'More options');
    },
  },
  {
    name: 'schedule-training-unplanned',
    store: club,
    routes: [scheduleRoute],
    interact: (page) => openTraining(page, 2),
  },
  {
    name: 'schedule-form-series',
    store: club,
    routes: [scheduleRoute],
    async interact(page) {
      await openTraining(page);
      await pressButton(page, 'More options');
      await pressButton(page, /Edit$/);
    },
  },
  {
    name: 'schedule-form-training',
    store: { ...club, role: 'coach' },
    routes: [{ name: 'EventForm' }],
    interact: (page) => page.getByRole('switch', { name: 'Repeat weekly' }).last().click(),
  },
  {
    name: 'schedule-form-match-errors',
    store: club,
    routes: [{ name: 'EventForm', params: { kind: 'match', teamId: U16_TEAM_ID } }],
    interact: (page) => pressButton(page, 'Save'),
  },
  {
    name: 'schedule-form-match-details',
    store: club,
    routes: [{ name: 'EventForm', params: { eventId: MATCH_IDS.u16Next } }],
    interact: (page) => page.getByLabel('Notes').last().scrollIntoViewIfNeeded(),
  },
  { name: 'schedule-attendance-new', store: club, routes: [attendanceRoute] },
  { name: 'schedule-attendance', store: club, prepare: markExceptions, routes: [attendanceRoute] },
  { name: 'schedule-import-start', store: club, routes: [importRoute] },
  {
    name: 'schedule-import-error',
    store: club,
    prepare: offerFile('Date,Opponent'),
    routes: [importRoute],
    interact: (page) => pressButton(page, 'Choose a file'),
  },
  {
    name: 'schedule-import-preview',
    store: { ...club, role: 'coach' },
    prepare: offerFile(FIXTURES_TEXT),
    routes: [importRoute],
    interact: (page) => pressButton(page, 'Choose a file'),
  },
  {
    name: 'schedule-import-league',
    store: club,
    prepare: offerFile(LEAGUE_TEXT),
    routes: [importRoute],
    interact: (page) => pressButton(page, 'Choose a file'),
  },
  {
    name: 'schedule-import-row',
    store: club,
    prepare: offerFile(FIXTURES_TEXT),
    routes: [importRoute],
    async interact(page) {
      await pressButton(page, 'Choose a file');
      await page.getByText('at Oak Park').last().click();
    },
  },
];
