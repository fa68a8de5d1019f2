import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DuplicateNotice } from '../../components/scorebook/DuplicateNotice';
import { TimelineRow } from '../../components/scorebook/TimelineRow';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { buildTimeline, isKeyEntry, type TimelineEntry } from '../../domain/matches/buildTimeline';
import { formatScore } from '../../domain/matches/formatFigures';
import { canWriteRecord } from '../../domain/permissions/permissions';
import { useAppState } from '../../hooks/useAppStore';
import type { Match } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { EventSheet } from './components/EventSheet';
import { FinalNotice } from './components/FinalNotice';
import { MatchGate } from './components/MatchGate';
import { TimelineEntrySheet } from './components/TimelineEntrySheet';
import { useLiveMatch } from './hooks/useLiveMatch';
import { useMatchFlow } from './hooks/useMatchFlow';

/** New entries appear at the top, and must not be scrolled past to keep the old ones still. */
const SCROLL_ANCHORING = { disabled: true };

function MatchTimeline({ match }: { readonly match: Match }): ReactElement {
  const { t } = useTranslation();
  const actor = useAppState(selectActor);
  const { finishMatch } = useMatchFlow(match);
  const { stats, status, statistics } = useLiveMatch(match, (liveMatch) => liveMatch);
  const [isKeyOnly, setIsKeyOnly] = useState(false);
  const [openEntry, setOpenEntry] = useState<TimelineEntry | 'new' | null>(null);
  const closeSheet = (): void => setOpenEntry(null);
  const entries = useMemo(
    () =>
      buildTimeline(stats)
        .filter((entry) => !isKeyOnly || isKeyEntry(entry))
        .reverse(),
    [stats, isKeyOnly],
  );
  const isReopened = status !== 'final' && stats.some((stat) => stat.type === 'matchReopen');

  function canCorrect({ kind, stat }: TimelineEntry): boolean {
    const hasFields = kind !== 'periodStart' || stat.lineup !== null;
    return status === 'live' && hasFields && canWriteRecord(actor, 'stats', stat);
  }

  const subtitle = t('scorebook.result.summary', {
    score: formatScore(statistics, t),
    opponent: match.opponent,
  });
  const footer = (status === 'live' || isReopened) && (
    <View style={styles.buttons}>
      <Button
        icon="add"
        label={t('scorebook.timeline.add')}
        variant={isReopened ? 'outlined' : 'primary'}
        style={styles.filled}
        onPress={() => setOpenEntry('new')}
      />
      {isReopened && (
        <Button
          label={t('scorebook.endMatch.action')}
          style={styles.filled}
          onPress={finishMatch}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      header={<BackHeader title={t('scorebook.timeline.title')} subtitle={subtitle} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.controls}>
        {status === 'final' && <FinalNotice match={match} />}
        <DuplicateNotice match={match} />
        {(entries.length > 0 || isKeyOnly) && (
          <SegmentedControl
            options={[
              { value: false, label: t('scorebook.timeline.all') },
              { value: true, label: t('scorebook.timeline.keyOnly') },
            ]}
            value={isKeyOnly}
            onChange={setIsKeyOnly}
          />
        )}
      </View>
      {entries.length === 0 ? (
        <EmptyState
          title={t('scorebook.timeline.emptyTitle')}
          message={t('scorebook.timeline.emptyMessage')}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.key}
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
              <TimelineRow
                entry={item}
                format={match}
                onPress={canCorrect(item) ? () => setOpenEntry(item) : undefined}
              />
            </CardSegment>
          )}
        />
      )}
      {openEntry === 'new' ? (
        <EventSheet
          match={match}
          title={t('scorebook.timeline.addTitle')}
          stat={null}
          onClose={closeSheet}
        />
      ) : (
        openEntry && <TimelineEntrySheet match={match} entry={openEntry} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}

export function MatchTimelineScreen({ route }: ScreenProps<'MatchTimeline'>): ReactElement {
  return <MatchGate matchId={route.params.matchId} Content={MatchTimeline} />;
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  filled: { flex: 1 },
});
