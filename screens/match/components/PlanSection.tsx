import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TacticPickerSheet } from '../../../components/library/TacticPickerSheet';
import { TacticRow } from '../../../components/library/TacticRow';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { SPACING } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTactic } from '../../../hooks/useTactic';
import type { Match } from '../../../schemas/collections';
import { MAX_MATCH_TACTIC_COUNT } from '../../../schemas/matches';
import { setTacticAttached, type PlanPhase } from '../../../state/matches/matchPlanActions';

function AttachedTactic({
  tacticId,
  onDetach,
}: {
  readonly tacticId: string;
  readonly onDetach: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tactic = useTactic(tacticId);
  const name = tactic?.name ?? t('match.plan.deletedTactic');
  const action = (
    <IconButton
      icon="close"
      color="textSecondary"
      label={t('match.plan.detach', { name })}
      onPress={onDetach}
    />
  );
  if (!tactic) return <ListRow icon="trash-outline" title={name} action={action} />;
  return (
    <TacticRow
      tactic={tactic}
      action={action}
      onPress={() => navigation.navigate('TacticPresenter', { tacticId })}
    />
  );
}

/** The coach's notes and attached tactics for before or after the match. */
export function PlanSection({
  match,
  phase,
}: {
  readonly match: Match;
  readonly phase: PlanPhase;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const notes = match[`${phase}Notes`];
  const tacticIds = match[`${phase}TacticIds`];
  const setAttached = (tacticId: string, isAttached: boolean): unknown =>
    runAction(() => setTacticAttached(store, match, phase, tacticId, isAttached));
  return (
    <Section title={t(`match.plan.${phase}.title`)}>
      <RowGroup>
        {notes !== '' && (
          <AppText selectable style={styles.notes}>
            {notes}
          </AppText>
        )}
        {tacticIds.map((tacticId) => (
          <AttachedTactic
            key={tacticId}
            tacticId={tacticId}
            onDetach={() => setAttached(tacticId, false)}
          />
        ))}
        <ListRow
          icon="create-outline"
          title={t(notes === '' ? 'match.plan.addNotes' : 'match.plan.editNotes')}
          subtitle={notes === '' ? t(`match.plan.${phase}.prompt`) : undefined}
          onPress={() => navigation.navigate('MatchNotes', { matchId: match.id, phase })}
        />
        {tacticIds.length < MAX_MATCH_TACTIC_COUNT && (
          <ListRow
            icon="add"
            title={t('match.plan.attach')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {(notes !== '' || tacticIds.length > 0) && (
        <AppText variant="secondary">{t(`match.plan.${phase}.sharingHint`)}</AppText>
      )}
      {isPickerOpen && (
        <TacticPickerSheet
          title={t('match.plan.attach')}
          onSelect={(tactic) => setAttached(tactic.id, true)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { padding: SPACING.lg } });
