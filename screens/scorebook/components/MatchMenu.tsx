import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { findRevertibleStats, isPeriodOpen } from '../../../domain/matches/matchClock';
import { getNextPeriodKind } from '../../../domain/matches/matchTime';
import { getPeriodName } from '../../../domain/matches/periodNames';
import { canWriteRecord } from '../../../domain/permissions/permissions';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match } from '../../../schemas/collections';
import { selectActor } from '../../../state/account/accountSelectors';
import { revertPeriodChange } from '../../../state/scorebook/clockActions';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';

type MatchMenuProps = {
  readonly match: Match;
  readonly onCorrectClock: () => void;
  readonly onOpenSheet: (name: 'rotation' | 'shootout') => void;
  readonly onClose: () => void;
};

export function MatchMenu({
  match,
  onCorrectClock,
  onOpenSheet,
  onClose,
}: MatchMenuProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const flow = useMatchFlow(match);
  const actor = useAppState(selectActor);
  const { stats, status, clock } = useLiveMatch(match, (liveMatch) => liveMatch);
  const isLive = status === 'live';
  const isBreak = isLive && clock.phase === 'break';
  const nextPeriodKind = getNextPeriodKind(clock.period, match);
  const revertibleStats = isLive ? findRevertibleStats(stats, clock) : [];
  const canRevert =
    revertibleStats.length > 0 &&
    revertibleStats.every((stat) => canWriteRecord(actor, 'stats', stat));
  return (
    <ActionSheet
      title={t('scorebook.title')}
      onClose={onClose}
      actions={[
        {
          icon: 'list-outline',
          title: t('scorebook.timeline.title'),
          subtitle: t('scorebook.menu.timeline'),
          onPress: () => navigation.navigate('MatchTimeline', { matchId: match.id }),
        },
        isLive && {
          icon: 'timer-outline',
          title: t('scorebook.rotation.title'),
          onPress: () => onOpenSheet('rotation'),
        },
        isLive &&
          isPeriodOpen(clock) && {
            icon: 'stopwatch-outline',
            title: t('scorebook.clock.correct'),
            onPress: onCorrectClock,
          },
        canRevert && {
          icon: 'arrow-undo-outline',
          title: t(isBreak ? 'scorebook.menu.revertEnd' : 'scorebook.menu.revertStart', {
            period: getPeriodName(clock.period, match, t),
          }),
          onPress: () => runAction(() => revertPeriodChange(store, match.id)),
        },
        isBreak &&
          nextPeriodKind === 'optional' && {
            icon: 'add-circle-outline',
            title: t('scorebook.actions.extraTime'),
            onPress: flow.startPeriod,
          },
        isBreak &&
          nextPeriodKind !== 'required' && {
            icon: 'football-outline',
            title: t('scorebook.shootout.title'),
            onPress: () => onOpenSheet('shootout'),
          },
        isLive && {
          icon: 'flag-outline',
          title: t('scorebook.endMatch.action'),
          onPress: flow.finishMatch,
        },
      ]}
    />
  );
}
