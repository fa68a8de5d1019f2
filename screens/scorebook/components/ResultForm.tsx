import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { Section } from '../../../components/ui/Section';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { getMatchResult } from '../../../domain/matches/getMatchResult';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { Match } from '../../../schemas/collections';
import { matchResultSchema, MAX_RESULT_GOAL_COUNT } from '../../../schemas/matchResult';
import { enterResult } from '../../../state/scorebook/enterResult';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';
import { ResultGoalFields } from './ResultGoalFields';

type CountRowProps = {
  readonly title: string;
  readonly label: string;
  readonly value: number;
  readonly onChange: (value: number) => void;
};

function CountRow({ title, ...stepperProps }: CountRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      action={<Stepper min={0} max={MAX_RESULT_GOAL_COUNT} {...stepperProps} />}
    />
  );
}

/** Enters the result of a match that is not final and has not been scored live. */
export function ResultForm({ match }: { readonly match: Match }): ReactElement {
  const store = useAppStore();
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const { openReport } = useMatchFlow(match);
  const teamName = useAppState((state) => state.records.teams.get(match.teamId)?.name ?? '');
  const stats = useLiveMatch(match, (liveMatch) => liveMatch.stats);
  const { control, handleSubmit, formState } = useValidatedForm(
    matchResultSchema,
    getMatchResult(stats),
  );
  const { allowExit } = useUnsavedChangesGuard(formState.isDirty);
  const goals = useFieldArray({ control, name: 'goals' });
  const goalsAgainst = useController({ control, name: 'goalsAgainst' }).field;
  const { field: shootoutField, fieldState } = useController({ control, name: 'shootout' });
  const shootout = shootoutField.value;

  const save = handleSubmit((result) =>
    runAction(() => {
      enterResult(store, match.id, result);
      allowExit();
      openReport();
    }),
  );

  function changeGoalCount(count: number): void {
    if (count < goals.fields.length) goals.remove(count);
    else goals.append({ playerId: null, assistPlayerId: null, isOwnGoal: false });
  }

  return (
    <ScreenLayout
      header={<BackHeader title={t('scorebook.result.title')} />}
      footer={<Button label={t('scorebook.result.save')} onPress={() => save()} />}
    >
      <Section title={t('scorebook.result.score')}>
        <RowGroup>
          <CountRow
            title={teamName}
            label={t('scorebook.result.ourGoals')}
            value={goals.fields.length}
            onChange={changeGoalCount}
          />
          <CountRow
            title={match.opponent}
            label={t('scorebook.result.theirGoals')}
            value={goalsAgainst.value}
            onChange={goalsAgainst.onChange}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <SwitchRow
          title={t('scorebook.shootout.title')}
          value={shootout !== null}
          onChange={(isOn) =>
            shootoutField.onChange(isOn ? { goalsFor: 0, goalsAgainst: 0 } : null)
          }
        />
        {shootout && (
          <CountRow
            title={teamName}
            label={t('scorebook.result.ourPenalties')}
            value={shootout.goalsFor}
            onChange={(count) => shootoutField.onChange({ ...shootout, goalsFor: count })}
          />
        )}
        {shootout && (
          <CountRow
            title={match.opponent}
            label={t('scorebook.result.theirPenalties')}
            value={shootout.goalsAgainst}
            onChange={(count) => shootoutField.onChange({ ...shootout, goalsAgainst: count })}
          />
        )}
      </RowGroup>
      {fieldState.error && (
        <AppText variant="secondary" color="dangerText" aria-live="polite">
          {fieldState.error.message}
        </AppText>
      )}
      {goals.fields.length > 0 && (
        <Section title={t('scorebook.result.scorers')}>
          {goals.fields.map(({ id }, index) => (
            <ResultGoalFields key={id} control={control} index={index} teamId={match.teamId} />
          ))}
        </Section>
      )}
      <AppText variant="secondary">{t('scorebook.result.note')}</AppText>
    </ScreenLayout>
  );
}
