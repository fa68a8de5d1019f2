import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../components/ui/Field';
import { SelectField } from '../../../components/ui/SelectField';
import type { MatchResult } from '../../../schemas/matchResult';
import { usePlayerOptions } from '../hooks/usePlayerLookup';
import { PlayerSelectField } from './PlayerSelectField';

/** Not a valid record id, so it cannot name a player. */
const OWN_GOAL_VALUE = 'ownGoal';

type ResultGoalFieldsProps = {
  readonly control: Control<MatchResult>;
  readonly index: number;
  readonly teamId: string;
};

/** The scorer and the assist of one goal of a result. */
export function ResultGoalFields({ control, index, teamId }: ResultGoalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: goal, onChange } = useController({ control, name: `goals.${index}` }).field;
  const playerOptions = usePlayerOptions(teamId, goal.playerId);
  const number = index + 1;
  return (
    <FieldRow>
      <SelectField
        label={t('scorebook.result.scorer', { number })}
        options={[
          { value: null, label: t('scorebook.result.unknownScorer') },
          ...playerOptions,
          { value: OWN_GOAL_VALUE, label: t('scorebook.details.theirOwnGoal') },
        ]}
        value={goal.isOwnGoal ? OWN_GOAL_VALUE : goal.playerId}
        onChange={(value) =>
          onChange(
            value === OWN_GOAL_VALUE
              ? { playerId: null, assistPlayerId: null, isOwnGoal: true }
              : { ...goal, playerId: value, isOwnGoal: false },
          )
        }
      />
      {!goal.isOwnGoal && (
        <PlayerSelectField
          control={control}
          name={`goals.${index}.assistPlayerId`}
          label={t('scorebook.result.assist', { number })}
          teamId={teamId}
        />
      )}
    </FieldRow>
  );
}
