import { seedClub } from '../../dev/seed/seedClub';
import { createTestStore } from '../../dev/testing/createTestStore';
import { ROLES } from '../../schemas/account';
import { syncNow } from '../../state/sync/syncActions';
import { selectSyncPhase } from '../../state/sync/syncSelectors';

it.each(ROLES)('syncs the sample club as its %s', async (role) => {
  const store = await createTestStore({ role, isOnline: true, seed: seedClub });
  await syncNow(store);
  expect(selectSyncPhase(store.getState())).toBe('synced');
});
