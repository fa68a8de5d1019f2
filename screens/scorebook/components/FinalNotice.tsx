import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { Match } from '../../../schemas/collections';
import { useMatchFlow } from '../hooks/useMatchFlow';

/** Says that the match is final, and lets an admin or coach reopen it. */
export function FinalNotice({ match }: { readonly match: Match }): ReactElement {
  const { t } = useTranslation();
  const { canManage, reopen } = useMatchFlow(match);
  return (
    <Notice
      icon="lock-closed-outline"
      message={t(canManage ? 'scorebook.reopenToCorrect' : 'scorebook.errors.matchIsFinal')}
      action={canManage ? { label: t('scorebook.actions.reopen'), onPress: reopen } : undefined}
    />
  );
}
