import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { canWriteRecord } from '../../domain/permissions/permissions';
import { getEvaluationLabel } from '../../domain/reports/getEvaluationLabel';
import { getFullName } from '../../domain/teams/playerNames';
import { useAppState } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { Player, PlayerReport } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { selectManagedPlayer } from '../../state/teams/playerSelectors';
import { EvaluationMark } from './components/EvaluationMark';
import { ReportEditor } from './components/ReportEditor';
import { joinDetails } from './teamText';

function ReadOnlyReport({
  player,
  report,
}: {
  readonly player: Player;
  readonly report: PlayerReport;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<BackHeader title={t('teams.report.title')} />}
      footer={
        <Button
          icon="document-text-outline"
          label={t('teams.report.export')}
          onPress={() =>
            navigation.navigate('Share', { subject: { kind: 'playerReport', reportId: report.id } })
          }
        />
      }
    >
      <PageTitle
        title={getFullName(player)}
        label={joinDetails([
          t(`teams.reportTypes.${report.type}`),
          formatDate(report.date, 'dayMonthYear'),
        ])}
      />
      <RowGroup>
        <ListRow
          leading={<EvaluationMark evaluation={report.evaluation} />}
          title={getEvaluationLabel(t, report.evaluation)}
          subtitle={t('teams.report.author', { name: report.authorName })}
        />
      </RowGroup>
      {report.text !== '' && (
        <Card>
          <AppText selectable>{report.text}</AppText>
        </Card>
      )}
      <Notice icon="lock-closed-outline" message={t('teams.report.readOnly')} />
    </ScreenLayout>
  );
}

export function PlayerReportScreen({ route }: ScreenProps<'PlayerReport'>): ReactElement {
  const { playerId, reportId } = route.params;
  const actor = useAppState(selectActor);
  const player = useAppState((state) => selectManagedPlayer(state, playerId));
  const report = useAppState((state) => state.records.reports.get(reportId ?? ''));
  if (!player || (reportId !== undefined && !report)) return <MissingRecordScreen />;
  if (report && !canWriteRecord(actor, 'reports', report))
    return <ReadOnlyReport player={player} report={report} />;
  return <ReportEditor player={player} report={report} />;
}
