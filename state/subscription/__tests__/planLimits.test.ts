import { range } from 'es-toolkit/math';

import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { PlanLimitError } from '../../../domain/subscriptions/PlanLimitError';
import { saveAccount } from '../../account/applyAccount';
import { copyTactic, createTactic, deleteTactic, restoreTactic } from '../../library/tacticActions';
import { updateRecord } from '../../records/writeRecords';
import { watchSubscription } from '../watchSubscription';

function createFreeStore(tacticCount, options = {}) {
  const seed = (store) =>
    range(tacticCount).forEach((index) => createTactic(store, {}, `tactic-${index}`));
  return createTestStore({ isSubscribed: false, seed, ...options });
}

const getTactic = (store, id) => store.getState().records.tactics.get(id);

it('allows the 10th tactic', async () => {
  const store = await createFreeStore(9);

  createTactic(store);

  expect(store.getState().records.tactics.size).toBe(10);
});

it('refuses a copy at the limit', async () => {
  const store = await createFreeStore(10);

  expect(() => copyTactic(store, getTactic(store, 'tactic-0'))).toThrow(PlanLimitError);
});

it('refuses a restore at the limit', async () => {
  const store = await createFreeStore(11);
  deleteTactic(store, 'tactic-0');

  expect(() => restoreTactic(store, 'tactic-0')).toThrow(PlanLimitError);
});

it('creates nothing of a transaction that adds 2 teams', async () => {
  const store = await createFreeStore(0);

  expect(() => seedTeams(store)).toThrow(PlanLimitError);
  expect(store.getState().records.players.size).toBe(0);
});

it('keeps tactics above the limit editable', async () => {
  const store = await createFreeStore(15);

  updateRecord(store, 'tactics', 'tactic-14', { name: 'Renamed' });

  expect(getTactic(store, 'tactic-14').name).toBe('Renamed');
});

it("does not count a colleague's tactics", async () => {
  const store = await createFreeStore(10, { role: 'coach' });

  createTactic(store);

  expect(store.getState().records.tactics.size).toBe(11);
});

it("counts the tactics in the user's other workspace", async () => {
  const store = await createFreeStore(9);
  watchSubscription(store);
  createTactic(store);
  const { account } = store.getState();
  const [membership] = account.memberships;
  const otherMembership = { ...membership, workspace: { ...membership.workspace, id: 'other' } };

  await saveAccount(store, {
    ...account,
    memberships: [membership, otherMembership],
    activeWorkspaceId: 'other',
  });

  expect(() => createTactic(store)).toThrow(PlanLimitError);
});
