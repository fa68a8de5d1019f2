import type { Firestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../createDependencies';
import type { CloudFunctions } from '../shared/defineCallable';
import { purgeSharingData } from '../sharing/sharingCleanup';
import { purgeDeletedRecords } from './purgeDeletedRecords';
import { purgeExpiredDocuments } from './purgeExpiredDocuments';
import { purgeOrphanedRecords } from './purgeOrphanedRecords';

function purgeRecords(firestore: Firestore, now: number): Promise<void> {
  return purgeDeletedRecords(firestore, now).finally(() => purgeOrphanedRecords(firestore, now));
}

const PURGE_STEPS = [purgeRecords, purgeExpiredDocuments, purgeSharingData];

/** Runs every step, even when another fails. */
export async function runDailyPurge({
  firestore,
  clock,
}: Pick<Dependencies, 'firestore' | 'clock'>): Promise<void> {
  const now = clock.getTime();
  const results = await Promise.allSettled(PURGE_STEPS.map((purge) => purge(firestore, now)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}

export function createPurgeFunctions(dependencies: Dependencies): CloudFunctions {
  const options = { schedule: 'every day 03:00', timeoutSeconds: 1800, memory: '512MiB' } as const;
  return { purgeExpiredData: onSchedule(options, () => runDailyPurge(dependencies)) };
}
