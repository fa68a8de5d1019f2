import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { showToast } from '../../components/ui/ToastOutlet';
import { parseRoster, type ParsedRoster } from '../../domain/teams/parseRoster';
import type { PlayerProfile } from '../../domain/teams/planRosterAdditions';
import { MAX_ROSTER_MEGABYTES } from '../../domain/teams/roster/readRosterTable';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { pickTextFile } from '../../state/files/pickTextFile';
import { addPlayerProfiles } from '../../state/teams/playerActions';
import { selectManagedTeam } from '../../state/teams/playerSelectors';
import { RosterPreview } from './rosterImport/RosterPreview';
import { RosterSource } from './rosterImport/RosterSource';
import { describeAdditions } from './teamText';

export function RosterImportScreen({ route }: ScreenProps<'RosterImport'>): ReactElement {
  const { teamId } = route.params;
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useToday();
  const { runAction, isRunning } = useAsyncAction();
  const { t } = useTranslation();
  const team = useAppState((state) => selectManagedTeam(state, teamId));
  const [pastedText, setPastedText] = useState('');
  const [roster, setRoster] = useState<ParsedRoster | null>(null);
  const { allowExit } = useUnsavedChangesGuard(pastedText.trim() !== '' || roster !== null);
  if (!team) return <MissingRecordScreen />;

  const previewText = (text: string): void => {
    setRoster(parseRoster(text, today));
    Keyboard.dismiss();
  };
  const previewFile = async (): Promise<void> => {
    const file = await pickTextFile(store, MAX_ROSTER_MEGABYTES);
    if (file) previewText(file.text);
  };
  const importProfiles = (profiles: readonly PlayerProfile[]): void => {
    showToast({ message: describeAdditions(t, addPlayerProfiles(store, teamId, profiles)) });
    allowExit();
    navigation.goBack();
  };
  return roster ? (
    <RosterPreview
      team={team}
      roster={roster}
      onBack={() => setRoster(null)}
      onImport={(profiles) => runAction(() => importProfiles(profiles))}
    />
  ) : (
    <RosterSource
      team={team}
      pastedText={pastedText}
      isReading={isRunning}
      onChangeText={setPastedText}
      onPickFile={() => runAction(previewFile)}
      onSubmitText={() => runAction(() => previewText(pastedText))}
    />
  );
}
