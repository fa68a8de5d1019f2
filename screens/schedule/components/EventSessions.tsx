import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '../../../components/sessions/SessionList';
import { SessionRow } from '../../../components/sessions/SessionRow';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useToday } from '../../../hooks/useToday';
import type { ScheduleEvent, Session } from '../../../schemas/collections';
import { linkSession } from '../../../state/sessions/sessionActions';
import { selectEventSessions, selectSessions } from '../../../state/sessions/sessionSelectors';

/** The sessions that are linked to a training, or the ways to give it one. */
export function EventSessions({ event }: { readonly event: ScheduleEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const today = useToday();
  const sessions = useAppState((state) => selectEventSessions(state, event.id));
  const hasAnySession = useAppState((state) => selectSessions(state).length > 0);
  const [isPicking, setIsPicking] = useState(false);

  const handlePick = (session: Session): void => {
    setIsPicking(false);
    void runAction(() => {
      const outcome = linkSession(store, session, event);
      showToast({ message: t(`sessions.link.${outcome}`) });
    });
  };

  if (sessions.length > 0) {
    return (
      <Section title={t('schedule.detail.session')}>
        <RowGroup>
          {sessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              today={today}
              onSelect={({ id }) => navigation.navigate('SessionPlanner', { sessionId: id })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={t('schedule.detail.session')}>
      <Button
        icon="add"
        label={t('schedule.detail.planSession')}
        onPress={() => navigation.navigate('SessionForm', { eventId: event.id })}
      />
      {hasAnySession && (
        <Button
          variant="outlined"
          label={t('schedule.detail.linkSession')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <BottomSheet
          title={t('schedule.detail.linkSession')}
          isScrollable={false}
          onClose={() => setIsPicking(false)}
        >
          <SessionList onSelect={handlePick} />
        </BottomSheet>
      )}
    </Section>
  );
}
