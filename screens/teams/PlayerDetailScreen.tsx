import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerStatistics } from '../../components/statistics/PlayerStatistics';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, CardSegment } from '../../components/ui/Card';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';
import type { ReportSortKey } from '../../domain/reports/sortReports';
import { getFullName } from '../../domain/teams/playerNames';
import { useAppState } from '../../hooks/useAppStore';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectManagedPlayer, selectManagedTeam } from '../../state/teams/playerSelectors';
import { selectSortedPlayerReports } from '../../state/teams/reportSelectors';
import { ContactSection } from './components/ContactSection';
import { EvaluationChart } from './components/EvaluationChart';
import { SORTED_LIST_PROPS } from './components/ListFrame';
import { PlayerActions } from './components/PlayerActions';
import { PlayerSummary } from './components/PlayerSummary';
import { ReportRow } from './components/ReportRow';
import { ReportToolbar } from './components/ReportToolbar';

const SECTIONS = ['reports', 'stats'] as const;
/** Past this scroll offset, the header shows the name in place of the large title. */
const NAME_BOTTOM_OFFSET = 56;

export function PlayerDetailScreen({ route }: ScreenProps<'PlayerDetail'>): ReactElement {
  const { playerId } = route.params;
  const navigation = useNavigation();
  const refreshControl = useSyncRefresh();
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  const [sortKey, setSortKey] = useState<ReportSortKey>('date');
  const [isNameHidden, setIsNameHidden] = useState(false);
  const player = useAppState((state) => selectManagedPlayer(state, playerId));
  const team = useAppState((state) => selectManagedTeam(state, player?.teamId));
  const reports = useAppState((state) => selectSortedPlayerReports(state, playerId, sortKey));
  if (!player || !team) return <MissingRecordScreen />;

  const reportsHeading =
    reports.length === 0 ? (
      <Card style={styles.emptyReports}>
        <AppText variant="row">{t('teams.reports.emptyTitle')}</AppText>
        <AppText color="textSecondary">{t('teams.reports.emptyMessage')}</AppText>
      </Card>
    ) : (
      <View>
        <EvaluationChart playerId={playerId} />
        <ReportToolbar
          reportCount={reports.length}
          sortKey={sortKey}
          onSortKeyChange={setSortKey}
        />
      </View>
    );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <BackHeader
          title={isNameHidden ? getFullName(player) : undefined}
          actions={<PlayerActions player={player} />}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('teams.reports.new')}
          onPress={() => navigation.navigate('PlayerReport', { playerId })}
        />
      }
    >
      <FlashList
        {...SORTED_LIST_PROPS}
        data={section === 'reports' ? reports : []}
        // Keys by index keep the views in sort order, which screen readers follow.
        keyExtractor={(_item, index) => String(index)}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === reports.length - 1}>
            <ReportRow report={item.report} />
          </CardSegment>
        )}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)
        }
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            <PlayerSummary player={player} team={team} />
            <ContactSection player={player} />
            <SegmentedControl
              options={SECTIONS.map((value) => ({ value, label: t(`teams.sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'reports' ? reportsHeading : <PlayerStatistics playerId={playerId} />}
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingTop: SPACING.xs },
  emptyReports: { gap: SPACING.xs },
});
