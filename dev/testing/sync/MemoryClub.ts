import { groupBy } from 'es-toolkit/array';

import { purgeDocuments, TRASH_RETENTION_MS } from '../../../domain/records/purgeDocuments';
import { getCollectionPath } from '../../../domain/records/recordDocuments';
import type { Member, Role } from '../../../schemas/account';
import { COLLECTION_NAMES, type CollectionName } from '../../../schemas/collections';
import type { RecordDocument } from '../../../schemas/recordDocument';
import { saveAccount } from '../../../state/account/applyAccount';
import { createSampleAccount, SAMPLE_MEMBERS } from '../../seed/sampleAccounts';
import { WORKSPACE_ID } from '../../seed/seedIds';
import type { DeviceStandInOptions } from '../../standIns/createDeviceStandIns';
import { createManualClock } from '../../standIns/createManualClock';
import { assignTeam, createMemoryRemoteStore } from '../../standIns/createMemoryRemoteStore';
import { createStandInServices, type StandInServices } from '../../standIns/createStandInServices';
import { launchTestStore, type TestStore } from '../createTestStore';
import { setSubscriptionActive } from '../setSubscriptionActive';

type StoredDocument = { path: string; data: RecordDocument; updatedAt: number };

/** The sample club on one in-memory server, which any number of devices share. */
export class MemoryClub {
  readonly clock = createManualClock();
  readonly server = createMemoryRemoteStore(createSampleAccount('admin'), this.clock);

  /** The device has its own remoteStore object, so a test can intercept its requests alone. */
  createServices(role: Role, options: DeviceStandInOptions = {}): StandInServices {
    const account = createSampleAccount(role);
    const services = createStandInServices(account, {
      isOnline: true,
      clock: this.clock,
      ...options,
    });
    services.serverFunctions.handlers.registerTeam = (input) => {
      assignTeam(this.server, account.user.id, input);
      return {};
    };
    return { ...services, remoteStore: { ...this.server } };
  }

  async addDevice(role: Role, options?: DeviceStandInOptions): Promise<TestStore> {
    const store = await launchTestStore(this.createServices(role, options));
    await saveAccount(store, createSampleAccount(role));
    await setSubscriptionActive(store, true);
    return store;
  }

  /** Changes the member who has `role` in the sample club. Null removes them. */
  updateMember(role: Role, changes: Partial<Member> | null): void {
    const member = SAMPLE_MEMBERS[role];
    const path = `workspaces/${WORKSPACE_ID}/members/${member.userId}`;
    if (changes) this.server.setDocument(path, { ...member, ...changes });
    else this.server.documents.delete(path);
  }

  listDocuments(collection: CollectionName): StoredDocument[] {
    return [...this.server.documents]
      .filter(([path]) => path.startsWith(`${getCollectionPath(WORKSPACE_ID, collection)}/`))
      .map(([path, { data, updatedAt }]) => ({ path, data: data as RecordDocument, updatedAt }));
  }

  /** Advances the clock past the trash's retention, and purges as the daily function does. */
  purgeTrash(): void {
    this.clock.advance(TRASH_RETENTION_MS);
    for (const collection of COLLECTION_NAMES) {
      const documentsById = groupBy(this.listDocuments(collection), ({ data }) => data.id);
      for (const documents of Object.values(documentsById)) {
        const purgedDocuments = purgeDocuments(
          collection,
          documents.map(({ data }) => data),
          Math.max(...documents.map(({ updatedAt }) => updatedAt)),
          this.clock.getTime(),
        );
        for (const [index, data] of purgedDocuments?.entries() ?? []) {
          this.server.setDocument((documents[index] as StoredDocument).path, data);
        }
      }
    }
  }
}
