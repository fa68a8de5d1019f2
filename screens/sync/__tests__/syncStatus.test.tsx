import { act, screen } from '@testing-library/react-native';

import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { renderApp, renderStore } from '../../../dev/testing/renderApp';
import { answerDialog, pressButton } from '../../../dev/testing/userActions';
import { RemoteStoreError } from '../../../services/remoteStore';
import { updateRecord } from '../../../state/records/writeRecords';
import { syncNow } from '../../../state/sync/syncActions';

/** Returns an online store whose edit of Ren Ito has not been pushed. */
async function createStoreWithEdit() {
  const store = await createTestStore({ isOnline: true, seed: seedTeams });
  await syncNow(store);
  updateRecord(store, 'players', 'u16-8', { position: 'AM' });
  return store;
}

async function openRefusedEdit() {
  const store = await createStoreWithEdit();
  store.services.remoteStore.isRefused = () => true;
  await renderStore(store);
  await pressButton('Some changes weren’t accepted');
  await pressButton(/Ren Ito/);
  return store;
}

it('shows when the last sync ended', async () => {
  const app = await renderApp({ isOnline: true });
  await app.navigate('SyncStatus');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  expect(screen.getByText('Last synced today at 09:41')).toBeOnTheScreen();
});

it('counts the changes that wait while offline', async () => {
  const store = await createStoreWithEdit();
  updateRecord(store, 'players', 'u16-9', { position: 'LW' });
  store.services.connectivity.set(false);
  await (await renderStore(store)).navigate('SyncStatus');
  expect(screen.getByText('Players')).toBeOnTheScreen();
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
});

it('syncs after a failure when the user presses Sync now', async () => {
  const store = await createStoreWithEdit();
  const commitSpy = jest.spyOn(store.services.remoteStore, 'commitWrites');
  commitSpy.mockRejectedValue(new RemoteStoreError('unavailable', 'Lost'));
  await (await renderStore(store)).navigate('SyncStatus');
  expect(screen.getByText('Sync didn’t finish')).toBeOnTheScreen();
  commitSpy.mockRestore();
  await pressButton('Sync now');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('retries a refused change', async () => {
  const store = await openRefusedEdit();
  store.services.remoteStore.isRefused = () => false;
  await pressButton('Try again');
  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

it('discards a refused change after a confirmation', async () => {
  const store = await openRefusedEdit();
  await pressButton('Discard change');
  await answerDialog('Discard');
  expect(store.getState().records.players.get('u16-8')?.position).toBe('CM');
});

it('keeps a refused change when the confirmation is cancelled', async () => {
  const store = await openRefusedEdit();
  await pressButton('Discard change');
  await answerDialog('Cancel');
  expect(store.getState().records.players.get('u16-8')?.position).toBe('AM');
});

it.each([
  ['the banner', 'Tabs', 'Sign in to keep syncing'],
  ['the sync screen', 'SyncStatus', 'Sign in'],
] as const)(
  'leads from %s to sign-in when the session has expired',
  async (_name, route, label) => {
    const store = await createStoreWithEdit();
    store.services.auth.sessionUserId = null;
    const app = await renderStore(store);
    await app.navigate(route);
    await pressButton(label);
    expect(app.getRouteName()).toBe('Reauthenticate');
  },
);

it('shows the progress of a first sync until it ends', async () => {
  const store = await createTestStore({ isOnline: true, seed: seedTeams });
  const { remoteStore } = store.services;
  const { queryDocuments } = remoteStore;
  let answerStatsQuery = () => {};
  const statsAnswer = new Promise<void>((resolve) => (answerStatsQuery = resolve));
  remoteStore.queryDocuments = async (query, pageSize) => {
    if (query.collectionPath.endsWith('stats')) await statsAnswer;
    return queryDocuments(query, pageSize);
  };
  await renderStore(store);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 92 });
  await act(async () => answerStatsQuery());
  expect(screen.queryByRole('progressbar')).toBeNull();
});
