import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { showToast } from '../../components/ui/ToastOutlet';
import { AppError } from '../../domain/errors/AppError';
import { parseRoster, type ParsedRoster } from '../../domain/teams/parseRoster';
import type { PlayerProfile } from '../../domain/teams/planRosterAdditions';
import { MAX_ROSTER_MEGABYTES } from '../../domain/teams/roster/readRosterTable';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { translateKey } from '../../locales/translateKey';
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { allowExit } = useUnsavedChangesGuard(pastedText.trim() !== '' || roster !== null);
  if (!team) return <MissingRecordScreen />;

  // A refusal stays on screen, because its remedy is carried out in another app.
  const previewRoster = (readText: () => Promise<string | undefined>): Promise<boolean> =>
    runAction(async () => {
      Keyboard.dismiss();
      setErrorMessage(null);
      try {
        const text = await readText();
        if (text !== undefined) setRoster(parseRoster(text, today));
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        setErrorMessage(translateKey(t, error.messageKey, error.messageValues));
      }
    });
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
      errorMessage={errorMessage}
      onChangeText={(text) => {
        setPastedText(text);
        setErrorMessage(null);
      }}
      onPickFile={() =>
        previewRoster(async () => (await pickTextFile(store, MAX_ROSTER_MEGABYTES))?.text)
      }
      onSubmitText={() => previewRoster(async () => pastedText)}
    />
  );
}
