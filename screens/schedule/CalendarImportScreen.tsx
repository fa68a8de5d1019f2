import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import {
  MAX_CALENDAR_MEGABYTES,
  MAX_OCCURRENCE_COUNT,
} from '../../domain/schedule/calendar/calendarOccurrence';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { pickCalendarFile, type CalendarFile } from '../../state/schedule/importCalendar';
import { selectTeams } from '../../state/teams/teamSelectors';
import { ImportPreview } from './components/ImportPreview';

export function CalendarImportScreen({ route }: ScreenProps<'CalendarImport'>): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { runAction, isRunning } = useAsyncAction();
  const teams = useAppState(selectTeams);
  const [teamId, setTeamId] = useState(route.params?.teamId);
  const [file, setFile] = useState<CalendarFile | null>(null);
  const team = teams.find(({ id }) => id === teamId) ?? teams[0];

  if (!team) return <MissingRecordScreen />;
  if (file) return <ImportPreview file={file} team={team} onChangeTeam={setTeamId} />;
  return (
    <ScreenLayout header={<BackHeader title={t('calendarImport.title')} />}>
      <EmptyState
        title={t('calendarImport.intro.title')}
        message={t('calendarImport.intro.message')}
        action={{
          label: t('calendarImport.chooseFile'),
          icon: 'document-outline',
          isLoading: isRunning,
          onPress: () => runAction(async () => setFile(await pickCalendarFile(store))),
        }}
      />
      <AppText variant="secondary" isCentered>
        {t('calendarImport.intro.limits', {
          maxMegabytes: MAX_CALENDAR_MEGABYTES,
          maximum: MAX_OCCURRENCE_COUNT,
        })}
      </AppText>
    </ScreenLayout>
  );
}
