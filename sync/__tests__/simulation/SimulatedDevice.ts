import { createSampleAccount } from '../../../dev/seed/sampleAccounts';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { launchTestStore, type TestStore } from '../../../dev/testing/createTestStore';
import { setSubscriptionActive } from '../../../dev/testing/setSubscriptionActive';
import type { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import type { Role } from '../../../schemas/account';
import { RemoteStoreError, type RemotePage } from '../../../services/remoteStore';
import { saveAccount } from '../../../state/account/applyAccount';

type DeviceOptions = {
  club: MemoryClub;
  role: Role;
  deviceId: string;
  clockOffsetMs: number;
  /** Resolves on the simulation's next step, so that devices and edits interleave. */
  waitForStep: () => Promise<void>;
  onStored: (text: string) => void;
};

const SIMULATED_PAGE_SIZE = 3;

/** A phone whose storage and network can fail between any two operations. */
export class SimulatedDevice {
  store!: TestStore;
  isConnected = true;
  losesNextAcknowledgement = false;
  /** The process dies when this many more keys have been written. */
  writeCountUntilKill = Infinity;

  private readonly storage = createMemoryStorage();
  private process = { isKilled: false };
  private idCount = 0;

  constructor(readonly options: DeviceOptions) {}

  get isKilled() {
    return this.process.isKilled;
  }

  async launch() {
    const { club, role, deviceId, clockOffsetMs } = this.options;
    this.process.isKilled = true;
    this.process = { isKilled: false };
    this.writeCountUntilKill = Infinity;
    const clock = { ...club.clock, getTime: () => club.clock.getTime() + clockOffsetMs };
    const services = club.createServices(role, { deviceId, clock, storage: { ...this.storage } });
    this.store = await launchTestStore({
      ...services,
      generateId: () => `${deviceId}-${(this.idCount += 1)}`,
    });
    await saveAccount(this.store, createSampleAccount(role));
    await setSubscriptionActive(this.store, true);
    this.injectStorageFaults(this.process);
    this.injectNetworkFaults(this.process);
  }

  private injectStorageFaults(process: { isKilled: boolean }) {
    const { values } = this.storage;
    const writeKey = async (key: string, text: string | null) => {
      await this.options.waitForStep();
      if (!process.isKilled && this.writeCountUntilKill-- <= 0) process.isKilled = true;
      if (process.isKilled) throw new Error('The process was killed');
      if (text === null) return void values.delete(key);
      values.set(key, text);
      this.options.onStored(text);
    };
    Object.assign(this.store.services.storage, {
      setItem: writeKey,
      // The reverse order exposes any reliance on the order of keys.
      async multiSet(pairs: [string, string][]) {
        for (const [key, text] of [...pairs].reverse()) await writeKey(key, text);
      },
      async multiRemove(keys: string[]) {
        for (const key of keys) await writeKey(key, null);
      },
    });
  }

  private injectNetworkFaults(process: { isKilled: boolean }) {
    const { server } = this.options.club;
    const transmit = async () => {
      await this.options.waitForStep();
      if (process.isKilled || !this.isConnected) throw new RemoteStoreError('unavailable', 'Lost');
    };
    const send = async <Result>(request: () => Promise<Result>) => {
      await transmit();
      const result = await request();
      await transmit();
      return result;
    };
    const sendPage = async (readPage: () => Promise<RemotePage>): Promise<RemotePage> => {
      const { documents, readNextPage } = await send(readPage);
      return { documents, readNextPage: readNextPage && (() => sendPage(readNextPage)) };
    };
    const { remoteStore } = this.store.services;
    remoteStore.getDocument = (path) => send(() => server.getDocument(path));
    remoteStore.queryDocuments = (query) =>
      sendPage(() => server.queryDocuments(query, SIMULATED_PAGE_SIZE));
    remoteStore.commitWrites = async (writes) => {
      await send(() => server.commitWrites(writes));
      if (!this.losesNextAcknowledgement) return;
      this.losesNextAcknowledgement = false;
      throw new RemoteStoreError('timeout', 'The acknowledgement was lost');
    };
  }
}
