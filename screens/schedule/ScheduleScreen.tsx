import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddEventMenu } from '../../components/schedule/AddEventMenu';
import { ScheduleList } from '../../components/schedule/ScheduleList';
import { NoTeamState } from '../../components/status/NoTeamState';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { isStaff } from '../../domain/permissions/permissions';
import { useAppState } from '../../hooks/useAppStore';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useToday } from '../../hooks/useToday';
import { selectActor } from '../../state/account/accountSelectors';
import { selectTeams } from '../../state/teams/teamSelectors';
import { MonthView } from './components/MonthView';

const VIEWS = ['list', 'month'] as const;

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const refreshControl = useSyncRefresh();
  const teams = useAppState(selectTeams);
  const canAdd = useAppState((state) => isStaff(selectActor(state)));
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [chosenTeamId, setChosenTeamId] = useState<string | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'teams' | 'add' | null>(null);

  const title = t('common.tabs.Schedule');
  if (teams.length === 0) {
    return (
      <ScreenLayout header={<TabHeader title={title} />} refreshControl={refreshControl}>
        {canAdd ? (
          <EmptyState
            title={t('schedule.empty.noTeam')}
            message={t('schedule.empty.noTeamMessage')}
            action={{
              label: t('schedule.empty.createTeam'),
              icon: 'add',
              onPress: () => navigation.navigate('TeamForm'),
            }}
          />
        ) : (
          <NoTeamState />
        )}
      </ScreenLayout>
    );
  }

  const team = teams.length === 1 ? teams[0] : teams.find(({ id }) => id === chosenTeamId);
  const teamId = team?.id ?? null;
  const selectedDate = chosenDate ?? today;
  const closeSheet = (): void => setOpenSheet(null);
  const openAddMenu = canAdd ? () => setOpenSheet('add') : undefined;
  const viewProps = { teamId, refreshControl, onAddEvent: openAddMenu };
  const actions = (
    <>
      {teams.length > 1 && (
        <IconButton
          icon={team ? 'funnel' : 'funnel-outline'}
          variant="outlined"
          color={team && 'accentText'}
          label={t('schedule.chooseTeam')}
          onPress={() => setOpenSheet('teams')}
        />
      )}
      <IconButton
        icon="share-outline"
        variant="outlined"
        label={t('schedule.share.title')}
        onPress={() => navigation.navigate('Share', { subject: { kind: 'schedule', teamId } })}
      />
      {openAddMenu && (
        <IconButton
          icon="add"
          variant="primary"
          label={t('schedule.addEvent')}
          onPress={openAddMenu}
        />
      )}
    </>
  );
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <TabHeader title={title} label={team?.name ?? t('schedule.allTeams')} actions={actions} />
      }
    >
      <View style={styles.views}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <ScheduleList {...viewProps} />
      ) : (
        <MonthView
          {...viewProps}
          today={today}
          selectedDate={selectedDate}
          onSelect={setChosenDate}
        />
      )}
      {openSheet === 'teams' && (
        <OptionSheet
          title={t('schedule.chooseTeam')}
          options={[
            { value: null, label: t('schedule.allTeams') },
            ...teams.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={teamId}
          onChange={setChosenTeamId}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'add' && (
        <AddEventMenu
          teamId={team?.id}
          date={view === 'month' ? selectedDate : undefined}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
