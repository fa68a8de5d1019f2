import { sumBy } from 'es-toolkit/math';

import { isEntitlementActive } from '../../domain/subscriptions/entitlements';
import type { Entitlement, PlanUsage } from '../../schemas/entitlement';
import type { RecordMetadata } from '../../schemas/recordMetadata';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';

export function selectEntitlement({ subscription, account }: AppState): Entitlement | null {
  return subscription.userId === account?.user.id ? subscription.entitlement : null;
}

export function selectIsSubscribed(state: AppState, now: number): boolean {
  return isEntitlementActive(selectEntitlement(state), now);
}

function countCreatedBy(
  records: ReadonlyMap<string, RecordMetadata>,
  userId: string | undefined,
): number {
  return sumBy([...records.values()], (record) => Number(record.createdBy === userId));
}

/** The live tactics and teams that the user created in the open workspace. */
export const selectWorkspaceUsage = createSelector(
  [
    (state) => state.records.tactics,
    (state) => state.records.teams,
    (state) => state.account?.user.id,
  ],
  (tactics, teams, userId): PlanUsage => ({
    tactics: countCreatedBy(tactics, userId),
    teams: countCreatedBy(teams, userId),
  }),
);

/** Adds the counts that the user's other workspaces had when they were last open. */
export const selectPlanUsage = createSelector(
  [
    selectWorkspaceUsage,
    (state) => state.subscription.usageByWorkspaceId,
    (state) => state.account,
  ],
  (workspaceUsage, usageByWorkspaceId, account): PlanUsage => {
    const usages = (account?.memberships ?? [])
      .filter(
        ({ workspace, isRevoked }) => !isRevoked && workspace.id !== account?.activeWorkspaceId,
      )
      .flatMap(({ workspace }) => usageByWorkspaceId[workspace.id] ?? [])
      .concat(workspaceUsage);
    return {
      tactics: sumBy(usages, (usage) => usage.tactics),
      teams: sumBy(usages, (usage) => usage.teams),
    };
  },
);
