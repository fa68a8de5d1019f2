import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { CardSegment } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { ReportSortKey } from '../../../domain/reports/sortReports';
import { useAppState } from '../../../hooks/useAppStore';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import type { Team } from '../../../schemas/collections';
import { selectTeamReports } from '../../../state/teams/reportSelectors';
import { selectRoster } from '../../../state/teams/teamSelectors';
import { EmptyListFrame, FooterAddButton, SORTED_LIST_PROPS, ToolbarAddButton } from './ListFrame';
import { ReportRow } from './ReportRow';
import { ReportToolbar } from './ReportToolbar';

export function TeamReportList({ team }: { readonly team: Team }): ReactElement {
  const navigation = useNavigation();
  const refreshControl = useSyncRefresh();
  const { t } = useTranslation();
  const [sortKey, setSortKey] = useState<ReportSortKey>('date');
  const [isChoosingPlayer, setIsChoosingPlayer] = useState(false);
  const reports = useAppState((state) => selectTeamReports(state, team.id, sortKey));
  const roster = useAppState((state) => selectRoster(state, team.id));
  const mainAction =
    roster.length > 0
      ? { label: t('teams.reports.new'), onPress: () => setIsChoosingPlayer(true) }
      : {
          label: t('teams.addPlayer'),
          onPress: () => navigation.navigate('PlayerForm', { teamId: team.id }),
        };
  return (
    <>
      {reports.length === 0 ? (
        <EmptyListFrame>
          <EmptyState
            title={t('teams.reports.emptyTitle')}
            message={t('teams.reports.emptyMessage')}
            action={{ ...mainAction, icon: 'add' }}
          />
        </EmptyListFrame>
      ) : (
        <>
          <FlashList
            {...SORTED_LIST_PROPS}
            data={reports}
            // Keys by index keep the views in sort order, which screen readers follow.
            keyExtractor={(_item, index) => String(index)}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === reports.length - 1}>
                <ReportRow {...item} />
              </CardSegment>
            )}
            refreshControl={refreshControl}
            ListHeaderComponent={
              <ReportToolbar
                reportCount={reports.length}
                sortKey={sortKey}
                onSortKeyChange={setSortKey}
              >
                <ToolbarAddButton {...mainAction} />
              </ReportToolbar>
            }
          />
          <FooterAddButton {...mainAction} />
        </>
      )}
      {isChoosingPlayer && (
        <BottomSheet
          title={t('teams.reports.choosePlayer')}
          isScrollable={false}
          onClose={() => setIsChoosingPlayer(false)}
        >
          <FlashList
            {...SORTED_LIST_PROPS}
            data={roster}
            keyExtractor={(player) => player.id}
            renderItem={({ item: player, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === roster.length - 1}>
                <PlayerRow
                  player={player}
                  kitColor={team.kitColor}
                  onPress={() => {
                    setIsChoosingPlayer(false);
                    navigation.navigate('PlayerReport', { playerId: player.id });
                  }}
                />
              </CardSegment>
            )}
          />
        </BottomSheet>
      )}
    </>
  );
}
