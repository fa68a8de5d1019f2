import { useScorebookSetting } from '../../../hooks/useScorebookSetting';
import type { Match } from '../../../schemas/collections';
import type { RotationSettings } from '../../../schemas/scorebookSettings';

const DEFAULT_CHANGES_PER_PERIOD = 4;

export type Rotation = {
  readonly settings: RotationSettings;
  readonly unavailableIds: readonly string[];
  updateSettings(changes: Partial<RotationSettings>): void;
  setUnavailableIds(playerIds: string[]): void;
};

/** The team's fair playing time settings, and the substitutes who cannot come on in this match. */
export function useRotation(match: Match): Rotation {
  const [storedSettings, setSettings] = useScorebookSetting('rotation', match.teamId);
  const [unavailableIds, setUnavailableIds] = useScorebookSetting('unavailablePlayerIds', match.id);
  const settings = storedSettings ?? {
    isEnabled: false,
    intervalMinutes: Math.round(match.periodMinutes / DEFAULT_CHANGES_PER_PERIOD),
    isGoalkeeperFixed: true,
  };
  return {
    settings,
    unavailableIds: unavailableIds ?? [],
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
    setUnavailableIds,
  };
}
