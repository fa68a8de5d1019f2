import { millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import type { Dependencies } from '../createDependencies';
import { hashText } from './hashText';

export type RateLimit = {
  /** Names the operation and who is limited, such as `joinWorkspace/${userId}`. */
  readonly key: string;
  readonly maxCount: number;
  readonly windowMs: number;
};

type RateWindow = { readonly count: number; readonly expiresAt: number };

/**
 * Counts one use against every limit, or throws and counts none when one is exhausted. Resolves to
 * the function that refunds the use.
 */
export async function consumeRateLimit(
  { firestore, clock }: Dependencies,
  ...limits: readonly RateLimit[]
): Promise<() => Promise<unknown>> {
  const counters = limits.map((limit) => ({
    ...limit,
    reference: firestore.doc(`rateLimits/${hashText(limit.key)}`),
  }));
  await firestore.runTransaction(async (transaction) => {
    const now = clock.getTime();
    const snapshots = await transaction.getAll(...counters.map(({ reference }) => reference));
    counters.forEach(({ maxCount, windowMs, reference }, index) => {
      const stored = snapshots[index]?.data() as RateWindow | undefined;
      const { count, expiresAt } =
        stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
      if (count >= maxCount) {
        throw new AppError(
          `Rate limit of ${maxCount} per ${windowMs} ms is exhausted`,
          'auth.errors.rateLimited',
          {
            count: Math.ceil((expiresAt - now) / millisecondsInMinute),
          },
        );
      }
      transaction.set(reference, { count: count + 1, expiresAt });
    });
  });
  return () =>
    Promise.all(
      counters.map(({ reference }) => reference.update({ count: FieldValue.increment(-1) })),
    );
}
