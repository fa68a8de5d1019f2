import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DuplicateNotice } from '../../../components/scorebook/DuplicateNotice';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { readClock } from '../../../domain/matches/matchClock';
import type { MatchTime } from '../../../domain/matches/matchTime';
import { listRotatingSubstitutes } from '../../../domain/matches/suggestRotation';
import { useAppStore } from '../../../hooks/useAppStore';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { adjustClock } from '../../../state/scorebook/clockActions';
import { selectLiveMatch } from '../../../state/scorebook/scorebookSelectors';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';
import { useRotation } from '../hooks/useRotation';
import { useIsLandscape } from '../hooks/useScorebookLayout';
import { ActionBar } from './ActionBar';
import { ClockControls } from './ClockControls';
import { ClockSheet } from './ClockSheet';
import type { GridColumn } from './gridColumns';
import { MatchMenu } from './MatchMenu';
import { PlayerMenu } from './PlayerMenu';
import { RotationSheet } from './RotationSheet';
import { ScoreboardHeader } from './ScoreboardHeader';
import { GoalkeeperPrompt, ReplaceShotPrompt, RotationPrompt } from './ScorebookPrompts';
import { ShootoutSheet } from './ShootoutSheet';
import { SubstitutionSheet } from './SubstitutionSheet';
import { TapGrid } from './TapGrid';

type OpenSheet =
  | { readonly name: 'menu' | 'rotation' | 'shootout' }
  | { readonly name: 'clock'; readonly time: MatchTime }
  | { readonly name: 'player'; readonly playerId: string }
  | { readonly name: 'substitution'; readonly playerId?: string };

function KeepAwake(): null {
  // Android rejects the deactivation once its activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The scorebook after kick-off. Its parts subscribe to the match themselves, so a tap skips it. */
export function LiveScorebook({ match }: { readonly match: Match }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const rotation = useRotation(match);
  const { finishMatch } = useMatchFlow(match);
  const { record } = useEventRecorder(match.id);
  const isLive = useLiveMatch(match, ({ status }) => status === 'live');
  const benchIds = useLiveMatch(match, listRotatingSubstitutes);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  const openPlayerMenu = useCallback(
    (playerId: string) => setSheet({ name: 'player', playerId }),
    [],
  );
  const handleCellPress = useCallback(
    (playerId: string, type: GridColumn) =>
      type === 'substitution' ? setSheet({ name: type, playerId }) : record({ type, playerId }),
    [record],
  );
  function openClockSheet(): void {
    const { clock } = selectLiveMatch(store.getState(), match);
    const elapsedSeconds = readClock(clock, store.services.clock.getTime());
    setSheet({ name: 'clock', time: { period: clock.period, elapsedSeconds } });
  }

  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View testID="scorebook" style={styles.screen}>
      {isLive && <KeepAwake />}
      <ScoreboardHeader match={match} onOpenMenu={() => setSheet({ name: 'menu' })}>
        <ClockControls match={match} onCorrectClock={openClockSheet} />
      </ScoreboardHeader>
      <View style={[styles.filled, sidePadding, isLandscape && styles.row]}>
        <View style={[styles.filled, isLandscape && { paddingBottom: insets.bottom }]}>
          <TapGrid match={match} onPressName={openPlayerMenu} onPressCell={handleCellPress} />
          <View style={styles.prompts}>
            <DuplicateNotice match={match} />
            {isLive && <ReplaceShotPrompt match={match} />}
            {isLive && <GoalkeeperPrompt match={match} />}
            {isLive && rotation.settings.isEnabled && (
              <RotationPrompt match={match} rotation={rotation} />
            )}
          </View>
        </View>
        <ActionBar
          match={match}
          onOpenBench={() => setSheet({ name: 'substitution' })}
          onOpenShootout={() => setSheet({ name: 'shootout' })}
        />
      </View>

      {sheet?.name === 'menu' && (
        <MatchMenu
          match={match}
          onCorrectClock={openClockSheet}
          onOpenSheet={(name) => setSheet({ name })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'player' && (
        <PlayerMenu
          match={match}
          playerId={sheet.playerId}
          onSubstitute={() => setSheet({ name: 'substitution', playerId: sheet.playerId })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'substitution' && (
        <SubstitutionSheet
          match={match}
          initialPlayerId={sheet.playerId}
          rotation={rotation}
          onOpenRotation={() => setSheet({ name: 'rotation' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'rotation' && (
        <RotationSheet rotation={rotation} benchIds={benchIds} onClose={closeSheet} />
      )}
      {sheet?.name === 'clock' && (
        <ClockSheet
          title={t('scorebook.clock.correct')}
          time={sheet.time}
          format={match}
          onSave={(elapsedSeconds) => adjustClock(store, match.id, elapsedSeconds)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'shootout' && (
        <ShootoutSheet match={match} onEndMatch={finishMatch} onClose={closeSheet} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  filled: { flex: 1 },
  row: { flexDirection: 'row' },
  prompts: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
}));
