import { act, screen } from '@testing-library/react-native';

import { seedTeams } from '../../dev/seed/seedTeams';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';
import { FORMAT_VERSION_KEY } from '../../repositories/storageKeys';

it('opens Library from the cached sign-in after an offline relaunch', async () => {
  const app = await (await renderApp()).relaunch();

  expect(app.getRouteName()).toBe('Library');
});

it('hides the offline banner when the connection returns', async () => {
  const { services } = await renderApp();
  expect(screen.getByText(/^Offline\. Your work/)).toBeOnTheScreen();

  await act(async () => services.connectivity.set(true));

  expect(screen.queryByText(/^Offline\. Your work/)).toBeNull();
});

it('shows a scorer only the Schedule and Settings tabs', async () => {
  await renderApp({ role: 'scorer' });

  expect(screen.getAllByTestId(/^tab-/).map((tab) => tab.props.testID)).toEqual([
    'tab-Schedule',
    'tab-Settings',
  ]);
});

it('asks for an update and changes nothing when storage has a newer format', async () => {
  const storage = createMemoryStorage([[FORMAT_VERSION_KEY, '2']]);

  await renderApp({ role: null, storage });

  expect(screen.getByText('Update Rondobook')).toBeOnTheScreen();
  expect([...storage.values]).toEqual([[FORMAT_VERSION_KEY, '2']]);
});

it('stores an edit whose write failed when the user retries', async () => {
  const app = await renderApp();
  app.services.storage.isFull = true;
  await act(async () => seedTeams(app.store));
  app.services.storage.isFull = false;

  await pressButton('Try again');

  expect((await app.relaunch()).store.getState().records.teams.size).toBe(2);
});
