import { act, screen } from '@testing-library/react-native';

import { seedLibrary } from '../../../dev/seed/seedLibrary';
import { renderStore } from '../../../dev/testing/renderApp';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { syncNow } from '../../../state/sync/syncActions';

it('opens the folders of recent tactics when the first sync delivers them', async () => {
  const club = new MemoryClub();
  const firstPhone = await club.addDevice('admin');
  await seedLibrary(firstPhone);
  await syncNow(firstPhone);
  const { services } = await renderStore(await club.addDevice('admin', { isOnline: false }));

  await act(async () => services.connectivity.set(true));

  expect(await screen.findByRole('button', { name: 'High press 4-4-2' })).toBeOnTheScreen();
});
