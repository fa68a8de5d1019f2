import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { EventFacts } from '../../components/schedule/EventFacts';
import { EventMenu } from '../../components/schedule/EventMenu';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { listStarters } from '../../domain/lineups/lineup';
import { getEventTitle } from '../../domain/schedule/eventText';
import { useAppState } from '../../hooks/useAppStore';
import { useLiveMatchSync } from '../../hooks/useLiveMatchSync';
import { selectLineup } from '../../state/matches/lineupSelectors';
import { selectMatchScore } from '../../state/matches/statisticsSelectors';
import { PlanSection } from './components/PlanSection';
import { ScoreCard } from './components/ScoreCard';
import { useMatchContext, type MatchContext } from './hooks/useMatchContext';

function MatchDetail({ match, event, team, canManage }: MatchContext): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const matchId = match.id;
  const summary = useAppState(useShallow((state) => selectMatchScore(state, matchId)));
  const starterCount = useAppState((state) => listStarters(selectLineup(state, match)).length);
  const status = summary?.status ?? 'scheduled';
  useLiveMatchSync(status === 'live' ? matchId : null);

  const menuButton = canManage && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.actions.more')}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  const footer =
    status === 'final' ? (
      <Button
        icon="stats-chart-outline"
        label={t('match.report.title')}
        onPress={() => navigation.navigate('MatchReport', { matchId })}
      />
    ) : (
      <Button
        icon="stopwatch-outline"
        label={t('match.scorebook')}
        onPress={() => navigation.navigate('Scorebook', { matchId })}
      />
    );
  return (
    <ScreenLayout
      header={<BackHeader actions={menuButton} />}
      footer={(!event.isCancelled || status !== 'scheduled') && footer}
    >
      <PageTitle
        label={[match.competition, match.season, t(`common.venues.${match.homeAway}`)]
          .filter(Boolean)
          .join(' · ')}
        title={getEventTitle(t, event, match, team.name)}
      />
      {summary && status !== 'scheduled' && (
        <ScoreCard match={match} team={team} summary={summary} />
      )}
      <EventFacts event={event} />
      <RowGroup>
        <ListRow
          icon="shirt-outline"
          title={t('match.lineup.title')}
          subtitle={`${starterCount === 0 ? t('match.lineup.notPicked') : t('match.lineup.progress', { count: starterCount, total: match.playersPerSide })} · ${t('teams.format.summary', match)}`}
          onPress={() => navigation.navigate('Lineup', { matchId })}
        />
        {status === 'scheduled' && !event.isCancelled && (
          <ListRow
            icon="flag-outline"
            title={t('match.enterResult')}
            subtitle={t('match.enterResultHint')}
            onPress={() => navigation.navigate('ResultForm', { matchId })}
          />
        )}
        {status === 'final' && (
          <ListRow
            icon="stopwatch-outline"
            title={t('match.scorebook')}
            onPress={() => navigation.navigate('Scorebook', { matchId })}
          />
        )}
      </RowGroup>
      {canManage && <PlanSection match={match} phase="plan" />}
      {canManage &&
        (status === 'final' || match.reviewNotes !== '' || match.reviewTacticIds.length > 0) && (
          <PlanSection match={match} phase="review" />
        )}
      {isMenuOpen && <EventMenu event={event} onClose={() => setIsMenuOpen(false)} />}
    </ScreenLayout>
  );
}

export function MatchDetailScreen({ route }: ScreenProps<'MatchDetail'>): ReactElement {
  const context = useMatchContext(route.params.matchId);
  return context ? <MatchDetail {...context} /> : <MissingRecordScreen />;
}
