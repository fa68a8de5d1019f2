import { setImmediate } from 'node:timers/promises';

import { SAMPLE_MEMBERS } from '../../../dev/seed/sampleAccounts';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../../dev/testing/sync/sampleFields';
import type { Tactic } from '../../../schemas/collections';
import {
  createRecord,
  deleteRecord,
  restoreRecord,
  updateRecord,
} from '../../../state/records/writeRecords';
import { runSync, syncNow } from '../../../state/sync/syncActions';
import { EDITED_FIELDS, EditHistory } from './EditHistory';
import { SimulatedDevice } from './SimulatedDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIELDS = createSampleFields();
const PLAYER_FIELDS = ['firstName', 'lastName', 'position'] as const;

export type Command = {
  action: keyof Simulation['actions'];
  deviceIndex: number;
  /** Selects the record, or sizes the fault. */
  parameter: number;
  fieldIndex: number;
  /** How many storage and network steps pass before the next command. */
  stepCount: number;
};

function listOwnTactics({ store, options }: SimulatedDevice, map: 'records' | 'deletedRecords') {
  const { userId } = SAMPLE_MEMBERS[options.role];
  return [...store.getState()[map].tactics.values()].filter(({ ownerId }) => ownerId === userId);
}

function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** An admin's two phones and a coach's phone, with clocks that are a day apart. */
export class Simulation {
  readonly club = new MemoryClub();
  readonly history = new EditHistory();
  /** Each conflict copy as it first reached a device's state. */
  readonly copiesById = new Map<string, Tactic>();
  readonly devices = (['admin', 'admin', 'coach'] as const).map(
    (role, index) =>
      new SimulatedDevice({
        club: this.club,
        role,
        deviceId: `device${index}`,
        clockOffsetMs: (index - 1) * DAY_MS,
        waitForStep: () => new Promise((resolve) => this.blockedOperations.push(resolve)),
        onStored: (text) => this.history.markSaved(text),
      }),
  );

  private readonly blockedOperations: (() => void)[] = [];

  readonly actions = {
    createTactic: ({ store }: SimulatedDevice) => {
      const id = store.services.generateId();
      const values = EDITED_FIELDS.map((field) => [field, this.history.addEdit(id, field)]);
      createRecord(store, 'tactics', { ...FIELDS.tactics, ...Object.fromEntries(values) }, id);
    },
    editTactic: (device: SimulatedDevice, { parameter, fieldIndex }: Command) => {
      const tactic = selectItem(listOwnTactics(device, 'records'), parameter);
      const field = EDITED_FIELDS[fieldIndex]!;
      if (!tactic) return;
      const value = this.history.addEdit(tactic.id, field, tactic[field]);
      updateRecord(device.store, 'tactics', tactic.id, { [field]: value });
    },
    deleteTactic: (device: SimulatedDevice, { parameter }: Command) => {
      const tactic = selectItem(listOwnTactics(device, 'records'), parameter);
      if (!tactic) return;
      this.history.addDeletion(tactic);
      deleteRecord(device.store, 'tactics', tactic.id);
    },
    restoreTactic: (device: SimulatedDevice, { parameter }: Command) => {
      const tactic = selectItem(listOwnTactics(device, 'deletedRecords'), parameter);
      if (!tactic) return;
      this.history.addRestoration(tactic);
      restoreRecord(device.store, 'tactics', tactic.id);
    },
    /** Uses three ids, so that two users create the same one. */
    editPlayer: ({ store, options }: SimulatedDevice, { parameter, fieldIndex }: Command) => {
      const id = `player-${parameter % 3}`;
      const changes = { [PLAYER_FIELDS[fieldIndex]!]: `${options.deviceId} ${parameter}` };
      if (store.getState().records.players.has(id)) updateRecord(store, 'players', id, changes);
      else createRecord(store, 'players', { ...FIELDS.players, ...changes }, id);
    },
    deletePlayer: ({ store }: SimulatedDevice, { parameter }: Command) => {
      const id = selectItem([...store.getState().records.players.keys()], parameter);
      if (id) deleteRecord(store, 'players', id);
    },
    push: ({ store }: SimulatedDevice) => void runSync(store, 'push'),
    sync: ({ store }: SimulatedDevice) => void runSync(store, 'periodic'),
    toggleConnection: (device: SimulatedDevice) => void (device.isConnected = !device.isConnected),
    loseAcknowledgement: (device: SimulatedDevice) => void (device.losesNextAcknowledgement = true),
    scheduleKill: (device: SimulatedDevice, { parameter }: Command) =>
      void (device.writeCountUntilKill = parameter % 5),
    purge: () => this.club.purgeTrash(),
  };

  /** Starts from one tactic on every device, runs `commands`, and syncs until nothing changes. */
  async run(commands: readonly Command[]) {
    for (const device of this.devices) await this.launchDevice(device);
    this.actions.createTactic(this.devices[0]!);
    await this.settle();
    for (const command of commands) {
      const device = this.devices[command.deviceIndex]!;
      if (device.isKilled) await this.launchDevice(device);
      this.actions[command.action](device, command);
      await this.runSteps(command.stepCount);
    }
    await this.runSteps(Infinity);
    for (const device of this.devices) {
      Object.assign(device, { isConnected: true, losesNextAcknowledgement: false });
      await this.launchDevice(device);
    }
    await this.settle();
  }

  private async launchDevice(device: SimulatedDevice) {
    await device.launch();
    device.store.subscribe(({ records, deletedRecords }) => {
      for (const tactic of [...records.tactics.values(), ...deletedRecords.tactics.values()]) {
        const isNewCopy = tactic.conflictOf !== null && !this.copiesById.has(tactic.id);
        if (isNewCopy) this.copiesById.set(tactic.id, tactic);
      }
    });
  }

  /** The first round brings every edit to the server, and the second to every device. */
  private async settle() {
    for (const { store } of [...this.devices, ...this.devices]) {
      await Promise.all([syncNow(store), this.runSteps(Infinity)]);
    }
  }

  private async runSteps(maxStepCount: number) {
    await setImmediate();
    for (let count = 0; count < maxStepCount && this.blockedOperations.length > 0; count += 1) {
      this.club.clock.advance(2000);
      for (const resume of this.blockedOperations.splice(0)) resume();
      await setImmediate();
    }
  }
}
