import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { PlayerReport } from '../../../schemas/collections';
import { joinDetails } from '../teamText';
import { EvaluationMark } from './EvaluationMark';

type ReportRowProps = {
  readonly report: PlayerReport;
  /** The title in a list of several players. Without it, the report's type is the title. */
  readonly playerName?: string;
};

export function ReportRow({ report, playerName }: ReportRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { t } = useTranslation();
  const type = t(`teams.reportTypes.${report.type}`);
  const title = playerName ?? t('teams.report.heading', { type });
  return (
    <Touchable
      testID="report-row"
      style={styles.row}
      onPress={() =>
        navigation.navigate('PlayerReport', { playerId: report.playerId, reportId: report.id })
      }
    >
      <EvaluationMark evaluation={report.evaluation} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {report.conflictOf === null ? title : t('common.conflictCopy', { name: title })}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails([
            playerName !== undefined && type,
            formatDate(report.date, 'dayMonthYear'),
            report.authorName,
          ])}
        </AppText>
        {report.text !== '' && (
          <AppText variant="secondary" color="textPrimary" numberOfLines={2}>
            {report.text}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
