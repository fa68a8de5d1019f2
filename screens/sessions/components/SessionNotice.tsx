import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Session } from '../../../schemas/collections';
import { selectActor } from '../../../state/account/accountSelectors';
import { selectColleagueName } from '../../../state/library/librarySelectors';
import { updateRecord } from '../../../state/records/writeRecords';

type SessionNoticeProps = {
  readonly session: Session;
  readonly canEdit: boolean;
  readonly onDuplicate: () => void;
};

/** Explains a session that is read-only or a conflict copy. */
export function SessionNotice({
  session,
  canEdit,
  onDuplicate,
}: SessionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const isOwner = useAppState((state) => selectActor(state).userId === session.ownerId);
  const authorName = useAppState((state) => selectColleagueName(state, session.ownerId));

  if (!canEdit) {
    const name = authorName ?? t('sessions.unknownAuthor');
    return (
      <Notice
        icon="lock-closed-outline"
        message={
          isOwner ? t('sessions.planner.noAccess') : t('sessions.planner.readOnly', { name })
        }
        action={{ label: t('common.actions.duplicate'), onPress: onDuplicate }}
      />
    );
  }
  if (session.conflictOf === null) return null;
  return (
    <Notice
      tone="warning"
      icon="git-branch-outline"
      message={t('sessions.planner.conflict')}
      action={{
        label: t('sessions.planner.keepCopy'),
        onPress: () =>
          runAction(() => updateRecord(store, 'sessions', session.id, { conflictOf: null })),
      }}
    />
  );
}
