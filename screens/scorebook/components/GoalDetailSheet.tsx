import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventFields } from '../../../domain/matches/eventForm';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match, MatchStat } from '../../../schemas/collections';
import { correctEvent } from '../../../state/scorebook/correctionActions';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { PlayerPickerSheet } from './PlayerPickerSheet';

export type GoalDetail = 'scorer' | 'assist' | 'ownGoal';

export function getMissingGoalDetail(stat: MatchStat): GoalDetail | undefined {
  if (stat.isOwnGoal) return undefined;
  if (stat.type === 'goalAgainst') return 'ownGoal';
  if (stat.type !== 'goal') return undefined;
  if (stat.playerId === null) return 'scorer';
  return stat.assistPlayerId === null ? 'assist' : undefined;
}

type GoalDetailSheetProps = {
  readonly match: Match;
  readonly goal: MatchStat;
  readonly detail: GoalDetail;
  readonly onClose: () => void;
};

/** Adds one detail to a goal that is already recorded. */
export function GoalDetailSheet({
  match,
  goal,
  detail,
  onClose,
}: GoalDetailSheetProps): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const playerIds = useLiveMatch(match, ({ onPitchIds, benchIds }) =>
    [...onPitchIds, ...benchIds].filter((id) => id !== goal.playerId && id !== goal.assistPlayerId),
  );
  const applyChanges = (changes: Partial<EventFields>): void =>
    void runAction(() => correctEvent(store, goal, changes));
  const theirOwnGoal = {
    label: t('scorebook.details.theirOwnGoal'),
    onPress: () => applyChanges({ isOwnGoal: true, assistPlayerId: null }),
  };
  return (
    <PlayerPickerSheet
      title={t(`scorebook.goalDetails.${detail}.title`)}
      playerIds={playerIds}
      alternative={detail === 'scorer' ? theirOwnGoal : undefined}
      onPick={(playerId) =>
        applyChanges(
          detail === 'assist'
            ? { assistPlayerId: playerId }
            : { playerId, isOwnGoal: detail === 'ownGoal' },
        )
      }
      onClose={onClose}
    />
  );
}
