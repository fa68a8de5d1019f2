import fc from 'fast-check';

import { U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { ATTENDANCE_STATUSES } from '../../../schemas/schedule';
import { syncNow } from '../../sync/syncActions';
import { selectAttendance } from '../attendanceSelectors';
import { setAttendanceStatus, setRemainingPresent } from '../saveAttendance';
import { createEvents, getNewEventValues } from '../saveEvent';

const PLAYER_IDS = ['u16-1', 'u16-2', 'u16-3'];

/** Returns the devices of two users, which hold the same training and no attendance. */
async function createDevices() {
  const club = new MemoryClub();
  const admin = await club.addDevice('admin', { deviceId: 'a' });
  const coach = await club.addDevice('coach', { deviceId: 'b' });
  const syncBoth = async () => {
    for (const store of [admin, coach, admin]) await syncNow(store);
  };
  seedTeams(admin);
  const [eventId] = createEvents(admin, getNewEventValues(admin, { teamId: U16_TEAM_ID }));
  await syncBoth();
  const event = admin.getState().records.events.get(eventId);
  const listStatuses = () =>
    [admin, coach].map((store) => selectAttendance(store.getState(), eventId)?.statusByPlayerId);
  return { clock: club.clock, admin, coach, event, syncBoth, listStatuses };
}

it('keeps the marks that two coaches give different players offline', async () => {
  const { admin, coach, event, syncBoth, listStatuses } = await createDevices();
  setAttendanceStatus(admin, event, 'u16-1', 'late');
  setAttendanceStatus(coach, event, 'u16-2', 'absent');
  await syncBoth();
  expect(listStatuses()).toEqual(Array(2).fill({ 'u16-1': 'late', 'u16-2': 'absent' }));
});

it('takes the later of two marks for one player', async () => {
  const { clock, admin, coach, event, syncBoth, listStatuses } = await createDevices();
  setAttendanceStatus(coach, event, 'u16-1', 'absent');
  clock.advance(60_000);
  setAttendanceStatus(admin, event, 'u16-1', 'late');
  await syncBoth();
  expect(listStatuses()).toEqual(Array(2).fill({ 'u16-1': 'late' }));
});

it('keeps an absence when a colleague later marks everyone present', async () => {
  const { clock, admin, coach, event, syncBoth, listStatuses } = await createDevices();
  setAttendanceStatus(admin, event, 'u16-1', 'absent');
  clock.advance(60_000);
  setRemainingPresent(coach, event, ['u16-1', 'u16-2']);
  await syncBoth();
  expect(listStatuses()).toEqual(Array(2).fill({ 'u16-1': 'absent', 'u16-2': 'present' }));
});

it('clears a mark on every device', async () => {
  const { admin, coach, event, syncBoth, listStatuses } = await createDevices();
  setAttendanceStatus(admin, event, 'u16-1', 'absent');
  await syncBoth();
  setAttendanceStatus(coach, event, 'u16-1', undefined);
  await syncBoth();
  expect(listStatuses()).toEqual([{}, {}]);
});

it('gives both devices the same marks after any sequence of edits and syncs', async () => {
  const stepArbitrary = fc.record({
    device: fc.constantFrom('admin', 'coach'),
    action: fc.constantFrom('sync', 'remaining', 'mark'),
    playerId: fc.constantFrom(...PLAYER_IDS),
    status: fc.constantFrom(undefined, ...ATTENDANCE_STATUSES),
    delayMs: fc.constantFrom(0, 1000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6, maxLength: 16 }), async (steps) => {
      const devices = await createDevices();
      for (const { device, action, playerId, status, delayMs } of steps) {
        const store = devices[device];
        devices.clock.advance(delayMs);
        if (action === 'sync') await syncNow(store);
        else if (action === 'remaining') setRemainingPresent(store, devices.event, PLAYER_IDS);
        else setAttendanceStatus(store, devices.event, playerId, status);
      }
      await devices.syncBoth();
      const [adminStatuses, coachStatuses] = devices.listStatuses();
      expect(adminStatuses).toEqual(coachStatuses);
    }),
    { seed: 7, numRuns: 25 },
  );
});
