import { act, waitFor } from '@testing-library/react-native';

import { textDateInput } from '../../../dev/standIns/TextDatePicker';
import { createSecondDeviceStore } from '../../../dev/testing/emulators/createEmulatorStore';
import { renderStore } from '../../../dev/testing/renderApp';
import { createTeamAdminStore, syncInOrder, TEAM_ID } from '../../../dev/testing/sync/emulatorClub';
import { enterText, openTab, pressButton } from '../../../dev/testing/userActions';
import { selectSyncPhase } from '../../../state/sync/syncSelectors';

it('acceptance check 4: a session and a player made in airplane mode reach a second device in one sync', async () => {
  const phone = await createTeamAdminStore({ dateInput: textDateInput });
  const tablet = await createSecondDeviceStore(phone);
  phone.services.connectivity.set(false);
  const app = await renderStore(phone);

  await openTab('Sessions');
  await pressButton('New session');
  await enterText('Title', 'Playing out from the back');
  await pressButton('Create');
  await app.navigate('PlayerForm', { teamId: TEAM_ID });
  await enterText('Last name', 'Okafor');
  await pressButton('Save');
  await act(() => syncInOrder(tablet));
  expect(tablet.getState().records.sessions.size).toBe(0);

  act(() => phone.services.connectivity.set(true));
  await waitFor(
    () => {
      expect(selectSyncPhase(phone.getState())).toBe('synced');
      expect(phone.getState().sync.status).toBe('idle');
    },
    { timeout: 60_000 },
  );
  await act(() => syncInOrder(tablet));

  const { sessions, players } = tablet.getState().records;
  expect([...sessions.values()]).toMatchObject([{ title: 'Playing out from the back' }]);
  expect([...players.values()]).toMatchObject([{ lastName: 'Okafor' }]);
});
