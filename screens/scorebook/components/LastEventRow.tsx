import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { formatEvent } from '../../../domain/matches/describeTimelineEntry';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match, MatchStat } from '../../../schemas/collections';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { MAX_FONT_SCALE, useIsLandscape } from '../hooks/useScorebookLayout';
import { GoalDetailSheet, getMissingGoalDetail, type GoalDetail } from './GoalDetailSheet';

/** Names the user's latest event, with its undo and the detail that a goal still lacks. */
export function LastEventRow({ match }: { readonly match: Match }): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { undo } = useEventRecorder(match.id);
  const players = useAppState((state) => state.records.players);
  const stats = useLiveMatch(match, (liveMatch) => liveMatch.undoableStats);
  const [request, setRequest] = useState<{ goal: MatchStat; detail: GoalDetail } | null>(null);
  const [stat] = stats;
  const isSecondYellow = useLiveMatch(
    match,
    ({ statistics }) => !!stat && statistics.secondYellowIds.has(stat.id),
  );
  const detail = stat && getMissingGoalDetail(stat);

  function describeLastEvent(): string {
    if (!stat) return t('scorebook.lastEvent.hint');
    if (stats.length > 1) return t('scorebook.lastEvent.substitutions', { count: stats.length });
    const event = formatEvent(stat, { t, players, format: match });
    return isSecondYellow ? t('scorebook.lastEvent.sentOff', { event }) : event;
  }
  const description = describeLastEvent();

  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <AppText
        variant={stat ? 'bodyStrong' : 'secondary'}
        aria-live="polite"
        numberOfLines={isLandscape ? 4 : 2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.description}
      >
        {description}
      </AppText>
      {stat && (
        <View style={[styles.actions, !isLandscape && styles.growing]}>
          {detail && (
            <Touchable style={styles.action} onPress={() => setRequest({ goal: stat, detail })}>
              <AppText variant="bodyStrong" color="accentText" maxFontSizeMultiplier={1.1}>
                {t(`scorebook.goalDetails.${detail}.action`)}
              </AppText>
            </Touchable>
          )}
          <Touchable
            accessibilityLabel={t('scorebook.lastEvent.undo', { description })}
            style={[styles.action, styles.undo]}
            onPress={undo}
          >
            <Icon name="arrow-undo-outline" size={19} />
            <AppText variant="bodyStrong" maxFontSizeMultiplier={1.1}>
              {t('common.actions.undo')}
            </AppText>
          </Touchable>
        </View>
      )}
      {request && <GoalDetailSheet match={match} {...request} onClose={() => setRequest(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  column: { flexShrink: 1, paddingBottom: SPACING.xs },
  description: { flexShrink: 1, lineHeight: 18 },
  actions: { flexDirection: 'row', gap: SPACING.md },
  growing: { flexGrow: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  undo: { marginLeft: 'auto' },
});
