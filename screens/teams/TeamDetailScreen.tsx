import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TeamScheduleList } from '../../components/schedule/TeamScheduleList';
import { SeasonStatistics } from '../../components/statistics/SeasonStatistics';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useAppState } from '../../hooks/useAppStore';
import type { Team } from '../../schemas/collections';
import { selectManagedTeam } from '../../state/teams/playerSelectors';
import { KitShirt } from './components/KitShirt';
import { RosterList } from './components/RosterList';
import { TeamMenuButton } from './components/TeamMenuButton';
import { TeamReportList } from './components/TeamReportList';
import { describeTeam } from './teamText';

const SECTIONS = ['roster', 'schedule', 'stats', 'reports'] as const;
type TeamSection = (typeof SECTIONS)[number];

/** Beyond these, the large title would leave too little height for the list. */
const MIN_WINDOW_HEIGHT_FOR_TITLE = 700;
const MAX_NAME_LENGTH_FOR_TITLE = 28;

function SectionContent({
  section,
  team,
}: {
  readonly section: TeamSection;
  readonly team: Team;
}): ReactElement {
  switch (section) {
    case 'roster':
      return <RosterList team={team} />;
    case 'schedule':
      return <TeamScheduleList teamId={team.id} />;
    case 'stats':
      return (
        <ScrollView contentContainerStyle={styles.statistics}>
          <SeasonStatistics teamId={team.id} />
        </ScrollView>
      );
    case 'reports':
      return <TeamReportList team={team} />;
  }
}

export function TeamDetailScreen({ route }: ScreenProps<'TeamDetail'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const team = useAppState((state) => selectManagedTeam(state, route.params.teamId));
  const [section, setSection] = useState<TeamSection>('roster');
  if (!team) return <MissingRecordScreen />;

  const description = describeTeam(team) || t('teams.format.summary', team);
  const hasPageTitle =
    height >= MIN_WINDOW_HEIGHT_FOR_TITLE && team.name.length <= MAX_NAME_LENGTH_FOR_TITLE;
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <BackHeader
          {...(!hasPageTitle && { title: team.name, subtitle: description })}
          actions={<TeamMenuButton team={team} />}
        />
      }
    >
      <View style={styles.heading}>
        {hasPageTitle && (
          <PageTitle
            title={team.name}
            label={description}
            actions={<KitShirt kitColor={team.kitColor} size={52} />}
          />
        )}
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`teams.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      <SectionContent section={section} team={team} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  statistics: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.lg },
});
