import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { showToast } from '../../components/ui/ToastOutlet';
import { canWriteRecord } from '../../domain/permissions/permissions';
import { formatSessionTitle } from '../../domain/sessions/sessionText';
import { computeBlockTimes } from '../../domain/sessions/sessionTimeline';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import type { Session } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { duplicateSession } from '../../state/sessions/sessionActions';
import { BlockEditor } from './components/BlockEditor';
import { BlockRow } from './components/BlockRow';
import { DurationSummary } from './components/DurationSummary';
import { SessionMenu } from './components/SessionMenu';
import { SessionNotice } from './components/SessionNotice';

type SessionProps = { readonly session: Session };

function ReadOnlyBlocks({ session }: SessionProps): ReactElement | null {
  if (session.blocks.length === 0) return null;
  return (
    <RowGroup>
      {computeBlockTimes(session.blocks).map((block) => (
        <BlockRow key={block.id} block={block} />
      ))}
    </RowGroup>
  );
}

function SessionPlanner({ session }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const canEdit = useAppState((state) => canWriteRecord(selectActor(state), 'sessions', session));
  const teamName = useAppState((state) => state.records.teams.get(session.teamId ?? '')?.name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sessionId = session.id;
  const dateText = store.dateFormatter.formatDate(session.date, 'weekdayDayMonth');

  const handleDuplicate = (): Promise<boolean> =>
    runAction(() => {
      // The second tap of a double tap arrives after the first has replaced the screen.
      if (!navigation.isFocused()) return;
      const copy = duplicateSession(store, session);
      navigation.dispatch(StackActions.replace('SessionPlanner', { sessionId: copy.id }));
      showToast({ message: t('sessions.planner.duplicated') });
    });

  const actions = (
    <>
      <IconButton
        icon="copy-outline"
        label={t('common.actions.duplicate')}
        onPress={handleDuplicate}
      />
      <IconButton
        icon="share-outline"
        label={t('common.actions.share')}
        onPress={() => navigation.navigate('Share', { subject: { kind: 'session', sessionId } })}
      />
      {canEdit && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.actions.more')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
    </>
  );
  return (
    <ScreenLayout
      header={<BackHeader actions={actions} />}
      footer={
        session.blocks.length > 0 && (
          <Button
            icon="play"
            label={t('sessions.planner.run')}
            onPress={() => navigation.navigate('RunSession', { sessionId })}
          />
        )
      }
    >
      <PageTitle
        label={teamName ? `${dateText} · ${teamName}` : dateText}
        title={formatSessionTitle(session, t)}
      />
      <SessionNotice session={session} canEdit={canEdit} onDuplicate={handleDuplicate} />
      {session.notes !== '' && <AppText color="textSecondary">{session.notes}</AppText>}
      <DurationSummary session={session} />
      {canEdit ? <BlockEditor session={session} /> : <ReadOnlyBlocks session={session} />}
      {isMenuOpen && <SessionMenu session={session} onClose={() => setIsMenuOpen(false)} />}
    </ScreenLayout>
  );
}

export function SessionPlannerScreen({ route }: ScreenProps<'SessionPlanner'>): ReactElement {
  const session = useAppState((state) => state.records.sessions.get(route.params.sessionId));
  return session ? <SessionPlanner session={session} /> : <MissingRecordScreen />;
}
