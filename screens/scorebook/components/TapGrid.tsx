import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { EventIcon } from '../../../components/scorebook/EventIcon';
import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match } from '../../../schemas/collections';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { MAX_FONT_SCALE, useGridMetrics } from '../hooks/useScorebookLayout';
import { GRID_COLUMNS, type GridColumn } from './gridColumns';
import { PlayerCells } from './PlayerCells';
import { PlayerNameCell } from './PlayerNameCell';

const BENCH_HEADING_HEIGHT = 36;

type TapGridProps = {
  readonly match: Match;
  readonly onPressName: (playerId: string) => void;
  readonly onPressCell: (playerId: string, column: GridColumn) => void;
};

function GroupHeading({ label }: { readonly label: string }): ReactElement {
  return (
    <AppText
      variant="secondaryStrong"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {label}
    </AppText>
  );
}

function CornerHeading({ width }: { readonly width: number }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppState((state) => state.isOnline);
  return (
    <View style={[styles.corner, { width }]}>
      <GroupHeading label={t('scorebook.grid.onPitch')} />
      {!isOnline && (
        <AppText variant="caption" color="warningText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('scorebook.grid.offline')}
        </AppText>
      )}
    </View>
  );
}

/** Players by event type. The names and the column headings stay in view while the cells scroll. */
export const TapGrid = memo(function TapGrid({
  match,
  onPressName,
  onPressCell,
}: TapGridProps): ReactElement {
  const { t } = useTranslation();
  const { nameWidth, cellWidth, rowHeight } = useGridMetrics(
    GRID_COLUMNS.length,
    match.playersPerSide,
  );
  const pitchRowIds = useLiveMatch(match, (live) => [...live.onPitchIds, ...live.sentOffIds]);
  const benchRowIds = useLiveMatch(match, (live) => live.benchIds);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const headingOffset = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const cellsWidth = cellWidth * GRID_COLUMNS.length;

  if (pitchRowIds.length === 0 && benchRowIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          title={t('scorebook.grid.emptyTitle')}
          message={t('scorebook.grid.emptyMessage')}
        />
      </ScrollView>
    );
  }

  const renderName = (id: string): ReactElement => (
    <PlayerNameCell key={id} match={match} playerId={id} height={rowHeight} onPress={onPressName} />
  );
  const renderCells = (id: string): ReactElement => (
    <PlayerCells key={id} match={match} playerId={id} height={rowHeight} onPress={onPressCell} />
  );
  const hasBench = benchRowIds.length > 0;

  return (
    <View style={styles.filled}>
      <View style={styles.row}>
        <CornerHeading width={nameWidth} />
        <View aria-hidden style={styles.headingViewport}>
          <Animated.View style={[styles.row, { width: cellsWidth }, headingOffset]}>
            {GRID_COLUMNS.map((column) => (
              <View key={column} style={styles.columnHeading}>
                <EventIcon kind={column} size={17} />
                <AppText
                  variant="caption"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={styles.columnLabel}
                >
                  {t(`scorebook.grid.columns.${column}`)}
                </AppText>
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={{ width: nameWidth }}>
          {pitchRowIds.map(renderName)}
          {hasBench && (
            <View style={styles.benchHeading}>
              <GroupHeading label={t('scorebook.bench')} />
            </View>
          )}
          {benchRowIds.map(renderName)}
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          contentContainerStyle={styles.cells}
        >
          <View style={{ width: cellsWidth }}>
            {pitchRowIds.map(renderCells)}
            {hasBench && <View style={styles.benchHeading} />}
            {benchRowIds.map(renderCells)}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  filled: { flex: 1 },
  row: { flexDirection: 'row' },
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  corner: { justifyContent: 'center', paddingLeft: SPACING.md },
  headingViewport: { flex: 1, overflow: 'hidden' },
  columnHeading: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: 3 },
  columnLabel: { fontSize: 10.5, letterSpacing: -0.2 },
  body: { flexDirection: 'row', paddingBottom: SPACING.sm },
  cells: { paddingRight: SPACING.sm },
  benchHeading: {
    height: BENCH_HEADING_HEIGHT,
    justifyContent: 'flex-end',
    paddingLeft: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
