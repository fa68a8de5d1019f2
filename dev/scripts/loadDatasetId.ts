import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../testing/emulators/adminServices';

/** Returns an id that is stored with the emulators' data, and so changes when that is discarded. */
export async function loadDatasetId(): Promise<string> {
  const reference = getAdminFirestore().doc('development/dataset');
  const datasetId: string = (await reference.get()).get('id') ?? randomUUID();
  await reference.set({ id: datasetId });
  return datasetId;
}
