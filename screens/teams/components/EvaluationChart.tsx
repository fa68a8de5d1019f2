import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartView } from '../../../components/charts/ChartView';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { buildEvaluationChart } from '../../../domain/charts/buildEvaluationChart';
import { useAppState } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { selectPlayerReports } from '../../../state/teams/reportSelectors';

/** Renders nothing until there are two evaluations to join. */
export function EvaluationChart({ playerId }: { readonly playerId: string }): ReactElement | null {
  const { formatDate } = useDateFormatter();
  const { t } = useTranslation();
  const reports = [...useAppState((state) => selectPlayerReports(state, playerId))].reverse();
  if (reports.length < 2) return null;
  return (
    <Card>
      <AppText variant="row">{t('teams.reports.chartTitle')}</AppText>
      <ChartView
        label={t('teams.reports.chartLabel', {
          evaluations: reports.map((report) => report.evaluation).join(', '),
        })}
        buildChart={(width) =>
          buildEvaluationChart(reports, (date) => formatDate(date, 'dayMonthYear'), width)
        }
      />
    </Card>
  );
}
