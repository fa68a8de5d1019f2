import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { listStarters } from '../../../domain/lineups/lineup';
import type { Starters } from '../../../domain/matches/matchLog';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { selectLineup } from '../../../state/matches/lineupSelectors';
import { startMatch } from '../../../state/scorebook/clockActions';
import { selectProposedStarters } from '../../../state/scorebook/scorebookSelectors';
import { selectRoster } from '../../../state/teams/teamSelectors';
import { useRotation } from '../hooks/useRotation';
import { RotationRow, RotationSheet } from './RotationSheet';
import { ScoreboardHeader } from './ScoreboardHeader';
import { StartersFields } from './StartersFields';

/** The scorebook before kick-off, where the starters are confirmed or picked. */
export function KickOffView({ match }: { readonly match: Match }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const rotation = useRotation(match);
  const hasPlayers = useAppState((state) => selectRoster(state, match.teamId).length > 0);
  const hasLineup = useAppState((state) => listStarters(selectLineup(state, match)).length > 0);
  const proposedStarters = useAppState((state) => selectProposedStarters(state, match));
  const [editedStarters, setEditedStarters] = useState<Starters | null>(null);
  const [isRotationOpen, setIsRotationOpen] = useState(false);
  const starters = editedStarters ?? proposedStarters;

  async function kickOff(): Promise<void> {
    const counts = { count: starters.lineup.length, total: match.playersPerSide };
    const isComplete = counts.count === counts.total || starters.bench.length === 0;
    const isConfirmed =
      isComplete ||
      (await confirm({
        title: t('scorebook.kickOff.shortTitle', counts),
        message: t('scorebook.kickOff.shortMessage'),
        confirmLabel: t('scorebook.kickOff.action'),
      }));
    if (isConfirmed) await runAction(() => startMatch(store, match.id, starters));
  }

  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  const { playersPerSide, periodCount, periodMinutes } = match;
  return (
    <View style={styles.screen}>
      <ScoreboardHeader match={match}>
        <AppText variant="secondary" color="onScoreboardSecondary" isCentered style={styles.format}>
          {t('scorebook.kickOff.format', { playersPerSide, periodCount, periodMinutes })}
        </AppText>
      </ScoreboardHeader>
      <View style={[styles.filled, padding]}>
        <ScrollView contentContainerStyle={[styles.column, styles.content]}>
          {hasPlayers ? (
            <>
              {!hasLineup && <Notice tone="warning" message={t('scorebook.kickOff.noLineup')} />}
              <StartersFields match={match} value={starters} onChange={setEditedStarters}>
                <RotationRow rotation={rotation} onPress={() => setIsRotationOpen(true)} />
              </StartersFields>
            </>
          ) : (
            <EmptyState
              title={t('scorebook.grid.emptyTitle')}
              message={t('scorebook.grid.emptyMessage')}
            />
          )}
          <Button
            variant="text"
            label={t('scorebook.kickOff.enterResult')}
            onPress={() =>
              navigation.dispatch(StackActions.replace('ResultForm', { matchId: match.id }))
            }
          />
        </ScrollView>
        <View style={[styles.column, styles.footer]}>
          <Button
            icon="play"
            label={t('scorebook.kickOff.action')}
            onPress={() => void kickOff()}
          />
        </View>
      </View>
      {isRotationOpen && (
        <RotationSheet
          rotation={rotation}
          benchIds={starters.bench}
          onClose={() => setIsRotationOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  filled: { flex: 1 },
  format: { paddingBottom: SPACING.xs },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.gutter,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md },
  footer: { paddingVertical: SPACING.md },
}));
