import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { BackHeader } from '../../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { formatScore } from '../../../domain/matches/formatFigures';
import type { Match } from '../../../schemas/collections';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';
import { FinalNotice } from './FinalNotice';
import { ResultForm } from './ResultForm';

/** Shows the result form, or the reason why the match takes no result. */
export function ResultView({ match }: { readonly match: Match }): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { openReport } = useMatchFlow(match);
  const { status, clock, statistics } = useLiveMatch(match, (liveMatch) => liveMatch);
  const isScoredLive = clock.phase !== 'notStarted';
  if (status !== 'final' && !isScoredLive) return <ResultForm match={match} />;

  const timelineAction = {
    label: t('scorebook.timeline.title'),
    onPress: () => navigation.navigate('MatchTimeline', { matchId: match.id }),
  };
  return (
    <ScreenLayout header={<BackHeader title={t('scorebook.result.title')} />}>
      {status === 'final' && <FinalNotice match={match} />}
      <EmptyState
        title={t('scorebook.result.summary', {
          score: formatScore(statistics, t),
          opponent: match.opponent,
        })}
        message={t(isScoredLive ? 'scorebook.result.scoredLive' : 'scorebook.result.enteredLater')}
        action={
          isScoredLive
            ? timelineAction
            : { label: t('scorebook.actions.report'), onPress: openReport }
        }
      />
    </ScreenLayout>
  );
}
