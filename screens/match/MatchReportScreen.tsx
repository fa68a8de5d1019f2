import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartView } from '../../components/charts/ChartView';
import { DuplicateNotice } from '../../components/scorebook/DuplicateNotice';
import { TimelineRow } from '../../components/scorebook/TimelineRow';
import { FigureGrid } from '../../components/statistics/FigureGrid';
import { PlayerTable } from '../../components/statistics/PlayerTable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { EmptyState, LoadingState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { buildShotChart } from '../../domain/charts/buildShotChart';
import { getMatchStatus } from '../../domain/matches/matchLog';
import { buildMatchReport } from '../../domain/statistics/buildMatchReport';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useMatchStats } from '../../hooks/useMatchStats';
import { useAsyncAction } from '../../hooks/useRunAction';
import type { MatchStat } from '../../schemas/collections';
import { sharePdf } from '../../state/sharing/shareFiles';
import { ScoreCard } from './components/ScoreCard';
import { useMatchContext, type MatchContext } from './hooks/useMatchContext';

function MatchReport({
  match,
  event,
  team,
  stats,
}: MatchContext & { readonly stats: readonly MatchStat[] }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();
  const players = useAppState((state) => state.records.players);
  const report = useMemo(
    () => buildMatchReport(match, stats, players, t),
    [match, stats, players, t],
  );
  const matchId = match.id;
  const subject = { kind: 'matchReport', matchId } as const;
  const label = [
    match.competition,
    match.season,
    store.dateFormatter.formatDate(event.start, 'weekdayDayMonth'),
  ]
    .filter(Boolean)
    .join(' · ');
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      onPress={() => navigation.navigate('Share', { subject })}
    />
  );
  return (
    <ScreenLayout
      header={<BackHeader title={t('match.report.title')} actions={shareButton} />}
      footer={
        <Button
          icon="document-text-outline"
          label={t('match.report.exportPdf')}
          isLoading={isRunning}
          onPress={() => runAction(() => sharePdf(store, subject))}
        />
      }
    >
      <DuplicateNotice match={match} />
      <ScoreCard match={match} team={team} label={label} {...report} />
      {report.figures.length > 0 && (
        <Card>
          <FigureGrid figures={report.figures} />
          {report.shotIntervals.length > 0 && (
            <>
              <ChartView
                label={t('statistics.shotChartCaption')}
                buildChart={(width) => buildShotChart(report.shotIntervals, width)}
              />
              <AppText variant="secondary" isCentered aria-hidden>
                {t('statistics.shotChartCaption')}
              </AppText>
            </>
          )}
        </Card>
      )}
      {report.columns.length > 0 && <PlayerTable rows={report.rows} columns={report.columns} />}
      <Section title={t('match.report.timeline')}>
        <RowGroup>
          {report.keyEntries.map((entry) => (
            <TimelineRow key={entry.key} entry={entry} format={match} />
          ))}
          <ListRow
            icon="list-outline"
            title={t('match.report.allEvents')}
            onPress={() => navigation.navigate('MatchTimeline', { matchId })}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="clipboard-outline"
          title={t('match.details')}
          onPress={() => navigation.navigate('MatchDetail', { matchId }, { pop: true })}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

export function MatchReportScreen({
  route: {
    params: { matchId },
  },
}: ScreenProps<'MatchReport'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useMatchContext(matchId);
  const stats = useMatchStats(matchId);
  if (!context) return <MissingRecordScreen />;
  if (stats && getMatchStatus(stats) !== 'scheduled')
    return <MatchReport {...context} stats={stats} />;
  return (
    <ScreenLayout header={<BackHeader title={t('match.report.title')} />}>
      {stats ? (
        <EmptyState
          title={t('match.report.notStarted.title')}
          message={t('match.report.notStarted.message')}
          action={{
            label: t('match.scorebook'),
            onPress: () => navigation.navigate('Scorebook', { matchId }),
          }}
        />
      ) : (
        <LoadingState />
      )}
    </ScreenLayout>
  );
}
