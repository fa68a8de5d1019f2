import type { TFunction } from 'i18next';

import type { Team } from '../../schemas/collections';
import type { AdditionCounts } from '../../state/teams/playerActions';

export function joinDetails(details: readonly (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function describeTeam({ ageGroup, level }: Team): string {
  return joinDetails([ageGroup, level]);
}

export function describeAdditions(
  t: TFunction,
  { newCount, updatedCount }: AdditionCounts,
): string {
  const text = joinDetails([
    newCount > 0 && t('teams.additions.added', { count: newCount }),
    updatedCount > 0 && t('teams.additions.updated', { count: updatedCount }),
  ]);
  return text || t('teams.additions.none');
}
