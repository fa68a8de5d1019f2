import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import type { TimelineEntry } from '../../../domain/matches/buildTimeline';
import { describeTimelineEntry } from '../../../domain/matches/describeTimelineEntry';
import { getStarters } from '../../../domain/matches/matchLog';
import { getPeriodName } from '../../../domain/matches/periodNames';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Match } from '../../../schemas/collections';
import { correctPeriodEnd, correctStarters } from '../../../state/scorebook/correctionActions';
import { ClockSheet } from './ClockSheet';
import { EventSheet } from './EventSheet';
import { StartersFields } from './StartersFields';

type TimelineEntrySheetProps = {
  readonly match: Match;
  readonly entry: TimelineEntry;
  readonly onClose: () => void;
};

function StartersSheet({ match, entry, onClose }: TimelineEntrySheetProps): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const [starters, setStarters] = useState(() => getStarters([entry.stat]));
  async function save(): Promise<void> {
    if (await runAction(() => correctStarters(store, match.id, starters))) onClose();
  }
  return (
    <BottomSheet
      title={t('scorebook.periods.kickOff')}
      footer={<Button label={t('common.actions.save')} onPress={save} />}
      onClose={onClose}
    >
      <StartersFields match={match} value={starters} onChange={setStarters} />
    </BottomSheet>
  );
}

/** Corrects an entry: the starters of the kick-off, the time of a period's end, or an event. */
export function TimelineEntrySheet(props: TimelineEntrySheetProps): ReactElement {
  const store = useAppStore();
  const { t } = useTranslation();
  const players = useAppState((state) => state.records.players);
  const { match, entry, onClose } = props;
  const { kind, stat } = entry;
  const { period, elapsedSeconds } = stat;
  if (kind === 'periodStart') return <StartersSheet {...props} />;
  if (kind === 'periodEnd' && period !== null && elapsedSeconds !== null) {
    return (
      <ClockSheet
        title={t('scorebook.clock.endedAt', { period: getPeriodName(period, match, t) })}
        time={{ period, elapsedSeconds }}
        format={match}
        onSave={(seconds) => correctPeriodEnd(store, stat, seconds)}
        onClose={onClose}
      />
    );
  }
  const { title } = describeTimelineEntry(entry, { t, players, format: match });
  return <EventSheet match={match} title={title} stat={stat} onClose={onClose} />;
}
