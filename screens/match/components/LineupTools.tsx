import { pick } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TacticPickerSheet } from '../../../components/library/TacticPickerSheet';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/ToastOutlet';
import { SPACING } from '../../../constants/theme';
import {
  getStandardFormationId,
  listStandardFormations,
} from '../../../domain/lineups/lineupFormation';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match } from '../../../schemas/collections';
import { copyLineup, setFormation } from '../../../state/matches/lineupActions';
import { selectPreviousLineupMatch } from '../../../state/matches/lineupSelectors';
import { updateRecord } from '../../../state/records/writeRecords';

const FORMATION_TYPES = ['formation', 'lineup', 'matchTactic', 'strategy'] as const;

/** The formation chooser and "Use last line-up". */
export function LineupTools({
  match,
  formationName,
}: {
  readonly match: Match;
  readonly formationName: string;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const previousMatch = useAppState((state) => selectPreviousLineupMatch(state, match));
  const [openSheet, setOpenSheet] = useState<'standard' | 'library' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const chooseFormation = (formationId: string): unknown =>
    runAction(() => setFormation(store, match, formationId));

  const copyPreviousLineup = (sourceMatch: Match): void => {
    const previousFields = pick(match, [
      'formationTacticId',
      'lineup',
      'positionIdByPlayerId',
      'goalkeeperId',
      'bench',
    ]);
    copyLineup(store, match, sourceMatch);
    showToast({
      message: t('match.lineup.copied', { opponent: sourceMatch.opponent }),
      action: {
        label: t('common.actions.undo'),
        onPress: () => runAction(() => updateRecord(store, 'matches', match.id, previousFields)),
      },
    });
  };
  return (
    <View style={styles.row}>
      <Button
        variant="outlined"
        isCompact
        icon="grid-outline"
        label={formationName}
        accessibilityHint={t('match.lineup.formation')}
        style={styles.button}
        onPress={() => setOpenSheet('standard')}
      />
      {previousMatch && (
        <Button
          variant="outlined"
          isCompact
          label={t('match.lineup.useLast')}
          style={styles.button}
          onPress={() => runAction(() => copyPreviousLineup(previousMatch))}
        />
      )}
      {openSheet === 'standard' && (
        <ActionSheet
          title={t('match.lineup.formation')}
          onClose={closeSheet}
          actions={[
            {
              title: t('match.lineup.fromLibrary'),
              icon: 'albums-outline',
              onPress: () => setOpenSheet('library'),
            },
            ...listStandardFormations(match.playersPerSide).map((formation) => ({
              title: formation.name,
              icon: 'grid-outline' as const,
              onPress: () => chooseFormation(getStandardFormationId(formation)),
            })),
          ]}
        />
      )}
      {openSheet === 'library' && (
        <TacticPickerSheet
          title={t('match.lineup.formation')}
          types={FORMATION_TYPES}
          onSelect={(tactic) => chooseFormation(tactic.id)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
