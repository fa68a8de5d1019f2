import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventFacts } from '../../components/schedule/EventFacts';
import { EventMenu } from '../../components/schedule/EventMenu';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { canManageTeam } from '../../domain/permissions/permissions';
import { useAppState } from '../../hooks/useAppStore';
import { selectActor } from '../../state/account/accountSelectors';
import { selectScheduleEntry } from '../../state/schedule/scheduleSelectors';
import { EventSessions } from './components/EventSessions';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const entry = useAppState((state) => selectScheduleEntry(state, route.params.eventId));
  const actor = useAppState(selectActor);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!entry) return <MissingRecordScreen />;

  const { event, team } = entry;
  const canManage = canManageTeam(actor, team.id);
  const menuButton = canManage && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.actions.more')}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <ScreenLayout header={<BackHeader actions={menuButton} />}>
      <PageTitle label={team.name} title={event.title || t(`schedule.kinds.${event.kind}`)} />
      <EventFacts event={event} />
      {canManage && event.kind === 'training' && <EventSessions event={event} />}
      {isMenuOpen && <EventMenu event={event} onClose={() => setIsMenuOpen(false)} />}
    </ScreenLayout>
  );
}
