import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditScope } from '../../domain/schedule/eventSeries';
import { useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import type { ScheduleEvent } from '../../schemas/collections';
import { updateRecord } from '../../state/records/writeRecords';
import { deleteEvents, restoreEvents } from '../../state/schedule/deleteEvents';
import { ActionSheet } from '../ui/ActionSheet';
import { useConfirm } from '../ui/ConfirmDialog';
import { showToast } from '../ui/ToastOutlet';

type EventMenuProps = { readonly event: ScheduleEvent; readonly onClose: () => void };

/** The menu of an event's own screen, which it closes after a deletion. */
export function EventMenu({ event, onClose }: EventMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { id, kind, isCancelled, seriesId } = event;

  const confirmStatsDeletion = (): Promise<boolean> =>
    confirm({
      title: t('schedule.menu.scoredTitle'),
      message: t('schedule.menu.scoredMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });

  const handleDelete = (scope: EditScope): Promise<boolean> =>
    runAction(async () => {
      if (store.getState().matchSummaries.has(id) && !(await confirmStatsDeletion())) return;
      const eventIds = deleteEvents(store, event, scope);
      navigation.goBack();
      showToast({
        message: t('schedule.menu.deleted', { count: eventIds.length }),
        action: {
          label: t('common.actions.undo'),
          onPress: () => runAction(() => restoreEvents(store, eventIds)),
        },
      });
    });

  return (
    <ActionSheet
      title={t(`schedule.kinds.${kind}`)}
      onClose={onClose}
      actions={[
        {
          title: t('common.actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EventForm', { eventId: id }),
        },
        {
          title: t(isCancelled ? 'schedule.menu.reinstate' : 'schedule.menu.cancel'),
          subtitle: isCancelled ? undefined : t('schedule.menu.cancelHint'),
          icon: isCancelled ? 'refresh-outline' : 'close-circle-outline',
          onPress: () =>
            runAction(() => updateRecord(store, 'events', id, { isCancelled: !isCancelled })),
        },
        {
          title: t(seriesId === null ? 'common.actions.delete' : 'schedule.menu.deleteOne'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => handleDelete('single'),
        },
        seriesId !== null && {
          title: t('schedule.menu.deleteFollowing'),
          icon: 'trash-bin-outline',
          isDestructive: true,
          onPress: () => handleDelete('following'),
        },
      ]}
    />
  );
}
