import type { TFunction } from 'i18next';

import type { Session, Tactic } from '../../schemas/collections';
import type { SessionBlock } from '../../schemas/sessions';

export function formatSessionTitle(
  { title, conflictOf }: Pick<Session, 'title' | 'conflictOf'>,
  t: TFunction,
): string {
  return conflictOf === null ? title : t('common.conflictCopy', { name: title });
}

/** `tactic` is the block's tactic, or undefined when it has none or that one was deleted. */
export function getBlockTitle(
  block: SessionBlock,
  tactic: Pick<Tactic, 'name'> | undefined,
): string {
  return tactic?.name ?? block.title;
}
