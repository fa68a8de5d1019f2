import { uniqBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { getFieldVersion } from '../../domain/records/versions';
import type { AppState } from '../../state/AppState';
import { listValues } from './simulation/EditHistory';
import { Simulation, type Command } from './simulation/Simulation';

/** Set SIMULATION_SEED_COUNT to run more histories, and SIMULATION_SEED to run different ones. */
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
jest.setTimeout(Math.max(120_000, SEED_COUNT * 2000));

type Weights = Partial<Record<Command['action'], number>>;

const FAULTS: Weights = {
  push: 3,
  sync: 8,
  toggleConnection: 2,
  loseAcknowledgement: 2,
  scheduleKill: 2,
};
const EDITS: Weights = {
  createTactic: 1,
  editTactic: 12,
  deleteTactic: 2,
  restoreTactic: 1,
  editPlayer: 4,
  deletePlayer: 1,
  purge: 1,
};

function generateCommands(weights: Weights): fc.Arbitrary<Command[]> {
  const actions = Object.entries(weights).map(([action, weight]) => ({
    arbitrary: fc.constant(action as Command['action']),
    weight,
  }));
  const command = fc.record({
    action: fc.oneof(...actions),
    deviceIndex: fc.nat(2),
    parameter: fc.nat(20),
    fieldIndex: fc.nat(2),
    stepCount: fc.nat(10),
  });
  return fc.noBias(fc.array(command, { maxLength: 120, size: 'max' }));
}

function checkHistories(
  commands: fc.Arbitrary<Command[]>,
  runCount: number,
  check: (simulation: Simulation) => void,
) {
  const property = fc.asyncProperty(commands, async (history) => {
    const simulation = new Simulation();
    await simulation.run(history);
    check(simulation);
  });
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}

function listStates({ devices }: Simulation) {
  return devices.map(({ store }) => store.getState());
}

function listTactics({ records, deletedRecords }: AppState) {
  return [...records.tactics.values(), ...deletedRecords.tactics.values()];
}

function listPurgedIds({ club }: Simulation) {
  return [...club.listDocuments('tactics'), ...club.listDocuments('players')]
    .filter(({ data }) => data.purgedAt !== null)
    .map(({ data }) => data.id);
}

function expectEqualDevices(simulation: Simulation) {
  const [firstState, ...otherStates] = listStates(simulation);
  for (const { records, deletedRecords } of otherStates) {
    expect(records).toEqual(firstState!.records);
    expect(deletedRecords).toEqual(firstState!.deletedRecords);
  }
  for (const { sync } of listStates(simulation)) {
    expect(sync).toMatchObject({ status: 'idle', pendingCount: 0 });
  }
}

function expectNoLostEdit(simulation: Simulation) {
  const { history } = simulation;
  const expectedValues = history.listLatestValues();
  const purgedValues = listPurgedIds(simulation).length > 0 ? history.listDeletedValues() : [];
  const presentValues = listTactics(listStates(simulation)[0]!).flatMap(listValues);
  expect(
    expectedValues.filter((value) => ![...presentValues, ...purgedValues].includes(value)),
  ).toEqual([]);
}

function expectNoFalseOrDuplicateCopy({ copiesById, history }: Simulation) {
  const copies = [...copiesById.values()];
  expect(copies.filter((copy) => !history.isCopyJustified(copy))).toEqual([]);
  const distinctCopies = uniqBy(copies, (copy) =>
    JSON.stringify([copy.conflictOf, listValues(copy), getFieldVersion(copy, 'deletedAt')]),
  );
  expect(distinctCopies).toEqual(copies);
}

function expectNoPurgedRecord(simulation: Simulation) {
  const ids = listStates(simulation).flatMap((state) => [
    ...listTactics(state).map(({ id }) => id),
    ...state.records.players.keys(),
    ...state.deletedRecords.players.keys(),
  ]);
  expect(listPurgedIds(simulation).filter((id) => ids.includes(id))).toEqual([]);
}

it('converges without losing an edit after random edits, faults and purges', async () => {
  let copyCount = 0;
  let purgeCount = 0;
  await checkHistories(generateCommands({ ...EDITS, ...FAULTS }), SEED_COUNT, (simulation) => {
    expectEqualDevices(simulation);
    expectNoLostEdit(simulation);
    expectNoFalseOrDuplicateCopy(simulation);
    expectNoPurgedRecord(simulation);
    copyCount += simulation.copiesById.size;
    purgeCount += listPurgedIds(simulation).length;
  });
  // The histories prove nothing unless they contain conflicts and purges.
  expect(copyCount).toBeGreaterThan(SEED_COUNT / 2);
  expect(purgeCount).toBeGreaterThan(SEED_COUNT / 10);
});

it('makes no conflict copy under any fault while each device edits its own field', async () => {
  const commands = generateCommands({ ...FAULTS, editTactic: 12 }).map((history) =>
    history.map((command) => ({ ...command, fieldIndex: command.deviceIndex })),
  );
  await checkHistories(commands, SEED_COUNT / 4, (simulation) => {
    expectNoLostEdit(simulation);
    expect(simulation.copiesById.size).toBe(0);
  });
});
