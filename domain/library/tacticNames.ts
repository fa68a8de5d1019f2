import type { TFunction } from 'i18next';

import type { Tactic } from '../../schemas/collections';

export function formatTacticName(
  { name, conflictOf }: Pick<Tactic, 'name' | 'conflictOf'>,
  t: TFunction,
): string {
  return conflictOf === null ? name : t('common.conflictCopy', { name });
}
