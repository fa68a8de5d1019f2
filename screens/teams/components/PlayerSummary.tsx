import { meanBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureGrid } from '../../../components/statistics/FigureGrid';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { PageTitle } from '../../../components/ui/ScreenHeader';
import { ShirtNumber } from '../../../components/ui/ShirtNumber';
import { SPACING } from '../../../constants/theme';
import { MISSING_VALUE_TEXT } from '../../../domain/matches/matchTime';
import { computeAge } from '../../../domain/teams/computeAge';
import { getFullName } from '../../../domain/teams/playerNames';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useToday } from '../../../hooks/useToday';
import type { Player, Team } from '../../../schemas/collections';
import { selectAttendanceRate } from '../../../state/schedule/attendanceSelectors';
import { unarchivePlayers } from '../../../state/teams/playerActions';
import { selectBirthDate } from '../../../state/teams/playerSelectors';
import { selectPlayerReports } from '../../../state/teams/reportSelectors';
import { joinDetails } from '../teamText';

export function PlayerSummary({
  player,
  team,
}: {
  readonly player: Player;
  readonly team: Team;
}): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const today = useToday();
  const { t } = useTranslation();
  const { formatDate } = store.dateFormatter;
  const birthDate = useAppState((state) => selectBirthDate(state, player));
  const { rate } = useAppState((state) => selectAttendanceRate(state, player.id));
  const reports = useAppState((state) => selectPlayerReports(state, player.id));
  const details = joinDetails([
    player.position,
    birthDate && t('teams.player.born', { date: formatDate(birthDate, 'dayMonthYear') }),
  ]);
  const figures = [
    { label: t('teams.player.age'), value: birthDate && String(computeAge(birthDate, today)) },
    {
      label: t('teams.player.attendance'),
      value:
        rate === null ? null : t('teams.player.percentage', { percentage: Math.round(rate * 100) }),
    },
    {
      label: t('teams.player.averageEvaluation'),
      value:
        reports.length === 0 ? null : meanBy(reports, (report) => report.evaluation).toFixed(1),
    },
  ].map(({ label, value }) => ({ label, value: value ?? MISSING_VALUE_TEXT }));
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.name}>
          <PageTitle title={getFullName(player)} label={team.name} />
          {details !== '' && <AppText color="textSecondary">{details}</AppText>}
        </View>
        {player.number !== null && (
          <ShirtNumber number={player.number} kitColor={team.kitColor} size={60} />
        )}
      </View>
      {player.archivedAt !== null && (
        <Notice
          icon="archive-outline"
          message={t('teams.archive.notice', {
            date: formatDate(player.archivedAt, 'dayMonthYear'),
          })}
          action={{
            label: t('teams.archive.restore'),
            onPress: () => runAction(() => unarchivePlayers(store, team.id, [player.id])),
          }}
        />
      )}
      <Card>
        <FigureGrid figures={figures} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, gap: 2 },
});
