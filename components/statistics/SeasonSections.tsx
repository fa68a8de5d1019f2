import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildGoalChart } from '../../domain/charts/buildGoalChart';
import { buildPlayingTimeChart } from '../../domain/charts/buildPlayingTimeChart';
import type { PlayingTime } from '../../domain/statistics/computePlayingTime';
import type { SeasonStatistics } from '../../domain/statistics/computeSeasonStatistics';
import { listGoalFigures } from '../../domain/statistics/figures';
import type { Leaders } from '../../domain/statistics/statisticColumns';
import { ChartView } from '../charts/ChartView';
import { AppText } from '../ui/AppText';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { FigureGrid } from './FigureGrid';

export function GoalsSection({
  statistics,
}: {
  readonly statistics: SeasonStatistics;
}): ReactElement {
  const { t } = useTranslation();
  const scores = statistics.results.map((result) => result.summary);
  return (
    <Section title={t('statistics.goalsTitle')}>
      <Card>
        <FigureGrid figures={listGoalFigures(statistics, t)} />
        <ChartView
          label={t('statistics.goalChartCaption')}
          buildChart={(width) => buildGoalChart(scores, width)}
        />
        <AppText variant="secondary" isCentered aria-hidden>
          {t('statistics.goalChartCaption')}
        </AppText>
      </Card>
    </Section>
  );
}

export function LeadersSection({
  leaders,
}: {
  readonly leaders: readonly Leaders[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('statistics.leadersTitle')}>
      <RowGroup>
        {leaders.map(({ column, value, rows }) => (
          <ListRow
            key={column}
            accessible
            title={rows.map((row) => (rows.length > 1 ? row.shortName : row.name)).join(', ')}
            subtitle={t(`statistics.columns.${column}.name`)}
            trailing={<AppText variant="number">{value}</AppText>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PlayingTimeSection({
  playingTime: { bars, thresholdMinutes },
}: {
  readonly playingTime: PlayingTime;
}): ReactElement {
  const { t } = useTranslation();
  const names = bars
    .filter((bar) => bar.isLow)
    .map((bar) => bar.name)
    .join(', ');
  return (
    <Section title={t('statistics.playingTimeTitle')}>
      <Card>
        {names === '' ? (
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            message={t('statistics.fairPlayingTime')}
          />
        ) : (
          <Notice
            tone="accent"
            icon="time-outline"
            message={t('statistics.lowPlayingTime', { names })}
          />
        )}
        <ChartView
          label={t('statistics.playingTimeTitle')}
          buildChart={(width) => buildPlayingTimeChart(bars, thresholdMinutes, width)}
        />
        <AppText variant="secondary">
          {t('statistics.playingTimeCaption', { minutes: thresholdMinutes })}
        </AppText>
      </Card>
    </Section>
  );
}
