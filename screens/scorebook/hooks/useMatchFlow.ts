import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { formatScore } from '../../../domain/matches/formatFigures';
import { isPeriodOpen, readClock } from '../../../domain/matches/matchClock';
import { formatClock, getPeriodMinutes } from '../../../domain/matches/matchTime';
import { canManageTeam } from '../../../domain/permissions/permissions';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match } from '../../../schemas/collections';
import { selectActor } from '../../../state/account/accountSelectors';
import {
  endMatch,
  endPeriod,
  reopenMatch,
  startNextPeriod,
} from '../../../state/scorebook/clockActions';
import { selectLiveMatch } from '../../../state/scorebook/scorebookSelectors';

/** Longer stoppage time suggests that the clock was left running. */
const MAX_STOPPAGE_SECONDS = 15 * 60;

type MatchFlow = {
  readonly canManage: boolean;
  startPeriod(): void;
  finishPeriod(): void;
  finishMatch(): void;
  reopen(): void;
  /** Replaces this screen with the report, or returns to the report beneath it. */
  openReport(): void;
};

/** The steps from one period or status to the next, with their confirmations. */
export function useMatchFlow(match: Match): MatchFlow {
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const canManage = useAppState((state) => canManageTeam(selectActor(state), match.teamId));

  async function finishPeriod(): Promise<unknown> {
    const { clock } = selectLiveMatch(store.getState(), match);
    const { period } = clock;
    const elapsedSeconds = readClock(clock, store.services.clock.getTime());
    const scheduledSeconds = getPeriodMinutes(period, match) * 60;
    const times = {
      actual: formatClock({ period, elapsedSeconds }, match),
      scheduled: formatClock({ period, elapsedSeconds: scheduledSeconds }, match),
    };
    const isEndedOnSchedule =
      isPeriodOpen(clock) &&
      elapsedSeconds > scheduledSeconds + MAX_STOPPAGE_SECONDS &&
      (await confirm({
        title: t('scorebook.overrun.title'),
        message: t('scorebook.overrun.message', times),
        confirmLabel: t('scorebook.overrun.endAt', { time: times.scheduled }),
        cancelLabel: t('scorebook.overrun.endAt', { time: times.actual }),
      }));
    return runAction(() =>
      endPeriod(store, match.id, isEndedOnSchedule ? scheduledSeconds : undefined),
    );
  }

  function openReport(): void {
    navigation.dispatch(StackActions.popTo('MatchReport', { matchId: match.id }));
  }

  async function finishMatch(): Promise<void> {
    const { statistics, clock } = selectLiveMatch(store.getState(), match);
    const isConfirmed = await confirm({
      title: t('scorebook.endMatch.title', { score: formatScore(statistics, t) }),
      message: t('scorebook.endMatch.message'),
      confirmLabel: t('scorebook.endMatch.action'),
    });
    if (!isConfirmed) return;
    if (isPeriodOpen(clock)) await finishPeriod();
    if (await runAction(() => endMatch(store, match.id))) openReport();
  }

  return {
    canManage,
    startPeriod: () => runAction(() => startNextPeriod(store, match.id)),
    finishPeriod: () => void finishPeriod(),
    finishMatch: () => void finishMatch(),
    reopen: () => runAction(() => reopenMatch(store, match.id)),
    openReport,
  };
}
