import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Prompt } from '../../../components/scorebook/Prompt';
import { formatEvent } from '../../../domain/matches/describeTimelineEntry';
import { formatDuration, getNextPeriodKind } from '../../../domain/matches/matchTime';
import { findReplaceableShot } from '../../../domain/matches/repeatedEvents';
import { pairSubstitutions } from '../../../domain/matches/substitutions';
import { suggestRotation } from '../../../domain/matches/suggestRotation';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match } from '../../../schemas/collections';
import { removeEvent } from '../../../state/scorebook/correctionActions';
import { useDoubleTapCheck } from '../hooks/useDoubleTapCheck';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useClockValue, useLiveMatch } from '../hooks/useLiveMatch';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import type { Rotation } from '../hooks/useRotation';
import { PlayerPickerSheet } from './PlayerPickerSheet';

type MatchProps = { readonly match: Match };

/** Offers to remove the shot that was tapped just before the user's latest goal. */
export function ReplaceShotPrompt({ match }: MatchProps): ReactElement | null {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const players = useAppState((state) => state.records.players);
  const [answeredGoalId, setAnsweredGoalId] = useState<string>();
  const offer = useLiveMatch(match, ({ stats, undoableStats: [goal] }) => {
    const shot = goal && findReplaceableShot(stats, goal);
    return goal && shot && goal.id !== answeredGoalId ? { goalId: goal.id, shot } : null;
  });
  if (!offer) return null;
  return (
    <Prompt
      tone="accent"
      title={t('scorebook.replaceShot.title')}
      detail={formatEvent(offer.shot, { t, players, format: match })}
      actions={[
        { label: t('scorebook.replaceShot.keep'), onPress: () => setAnsweredGoalId(offer.goalId) },
        {
          label: t('scorebook.replaceShot.replace'),
          onPress() {
            setAnsweredGoalId(offer.goalId);
            void runAction(() => removeEvent(store, offer.shot));
          },
        },
      ]}
    />
  );
}

/** Asks for a goalkeeper after the previous one has left the pitch without a replacement. */
export function GoalkeeperPrompt({ match }: MatchProps): ReactElement | null {
  const { t } = useTranslation();
  const { record } = useEventRecorder(match.id);
  const [isPicking, setIsPicking] = useState(false);
  const candidateIds = useLiveMatch(match, ({ onPitchIds, statistics: { pitch, totals } }) =>
    pitch.goalkeeperId === null && totals.secondsInGoal > 0 ? onPitchIds : [],
  );
  if (candidateIds.length === 0) return null;
  const title = t('scorebook.goalkeeperPrompt.title');
  return (
    <>
      <Prompt
        tone="warning"
        title={title}
        detail={t('scorebook.goalkeeperPrompt.detail')}
        actions={[
          { label: t('scorebook.goalkeeperPrompt.choose'), onPress: () => setIsPicking(true) },
        ]}
      />
      {isPicking && (
        <PlayerPickerSheet
          title={title}
          playerIds={candidateIds}
          onPick={(playerId) => record({ type: 'goalkeeperChange', playerId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** Counts down to the next fair playing time change, and applies it with one tap. */
export function RotationPrompt({
  match,
  rotation,
}: MatchProps & { readonly rotation: Rotation }): ReactElement | null {
  const { t } = useTranslation();
  const playHaptic = useHapticFeedback();
  const { getName } = usePlayerLookup();
  const { substitute } = useEventRecorder(match.id);
  const isDoubleTap = useDoubleTapCheck(match.id);
  const liveMatch = useLiveMatch(match, (value) => value);
  const elapsedSeconds = useClockValue(match, (value) => value);
  const { phase, period } = liveMatch.clock;
  const isOver = phase === 'break' && getNextPeriodKind(period, match) !== 'required';
  const suggestion = isOver
    ? null
    : suggestRotation(liveMatch, elapsedSeconds, rotation.settings, rotation.unavailableIds);
  const isDue = suggestion?.remainingSeconds === 0;
  useEffect(() => {
    if (isDue) playHaptic('warning');
  }, [isDue, playHaptic]);
  if (!suggestion) return null;

  const { remainingSeconds, outgoingIds, incomingIds } = suggestion;
  return (
    <Prompt
      tone={isDue ? 'accent' : 'success'}
      title={
        isDue
          ? t('scorebook.rotation.due')
          : t('scorebook.rotation.countdown', { time: formatDuration(remainingSeconds) })
      }
      detail={t('scorebook.details.swap', {
        incoming: incomingIds.map(getName).join(', '),
        outgoing: outgoingIds.map(getName).join(', '),
      })}
      actions={[
        {
          label: t('scorebook.rotation.apply'),
          onPress() {
            if (!isDoubleTap()) substitute(pairSubstitutions(outgoingIds, incomingIds));
          },
        },
      ]}
    />
  );
}
