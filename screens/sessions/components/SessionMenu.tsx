import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Session } from '../../../schemas/collections';
import { deleteRecord, restoreRecord } from '../../../state/records/writeRecords';

type SessionMenuProps = { readonly session: Session; readonly onClose: () => void };

export function SessionMenu({ session, onClose }: SessionMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const event = useAppState((state) => state.records.events.get(session.eventId ?? ''));

  const deleteSession = (): void => {
    deleteRecord(store, 'sessions', session.id);
    navigation.goBack();
    showToast({
      message: t('sessions.planner.deleted'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => runAction(() => restoreRecord(store, 'sessions', session.id)),
      },
    });
  };

  return (
    <ActionSheet
      title={session.title}
      onClose={onClose}
      actions={[
        {
          title: t('sessions.planner.editDetails'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('SessionForm', { sessionId: session.id }),
        },
        !!event && {
          title: t('sessions.planner.openEvent'),
          icon: 'calendar-outline',
          onPress: () => navigation.navigate('EventDetail', { eventId: event.id }),
        },
        {
          title: t('common.actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(deleteSession),
        },
      ]}
    />
  );
}
