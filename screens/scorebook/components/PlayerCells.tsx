import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import { MAX_FONT_SCALE } from '../hooks/useScorebookLayout';
import { GRID_COLUMNS, type GridColumn } from './gridColumns';

type CellProps = {
  readonly playerId: string;
  readonly playerName: string;
  readonly column: GridColumn;
  readonly count: number;
  readonly isLatest: boolean;
  readonly isSentOff: boolean;
  readonly isFinal: boolean;
  readonly onPress: (playerId: string, column: GridColumn) => void;
};

const Cell = memo(function Cell({
  playerId,
  playerName,
  column,
  count,
  isLatest,
  isSentOff,
  isFinal,
  onPress,
}: CellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isSubstitution = column === 'substitution';
  const hasCount = count > 0 && !isSubstitution;
  const isHighlighted = hasCount && isLatest && !isSentOff && !isFinal;
  // A final match stays legible, so its cells are plain views instead of disabled buttons.
  const Container = isFinal ? View : Touchable;
  return (
    <Container
      accessible
      accessibilityLabel={`${t(`scorebook.events.${column}`)}, ${playerName}`}
      aria-valuetext={hasCount ? String(count) : undefined}
      disabled={isSentOff}
      onPress={() => onPress(playerId, column)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          hasCount && styles.countedCell,
          isHighlighted && styles.latestCell,
          isSentOff && styles.disabledCell,
        ]}
      >
        {isSubstitution && !isFinal && <Icon name="swap-vertical" size={18} color="outline" />}
        {hasCount && (
          <AppText
            variant="numberSmall"
            color={isHighlighted ? 'onPrimary' : 'successText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {count}
          </AppText>
        )}
      </View>
    </Container>
  );
});

type PlayerCellsProps = Pick<CellProps, 'playerId' | 'onPress'> & {
  readonly match: Match;
  readonly height: number;
};

/** One player's cells. It subscribes to that player's figures alone. */
export function PlayerCells({ match, playerId, height, onPress }: PlayerCellsProps): ReactElement {
  const styles = useStyles();
  const playerName = usePlayerLookup().getName(playerId);
  const counts = useLiveMatch(match, ({ tapCountsByPlayerId, statistics }) => ({
    ...tapCountsByPlayerId.get(playerId),
    redCard: statistics.statisticsByPlayerId[playerId]?.redCardCount ?? 0,
  }));
  const { latestType, isSentOff, isFinal } = useLiveMatch(match, (liveMatch) => ({
    latestType: liveMatch.undoableStats.find((stat) => stat.playerId === playerId)?.type,
    isSentOff: liveMatch.sentOffIds.includes(playerId),
    isFinal: liveMatch.status === 'final',
  }));
  return (
    <View style={[styles.row, { height }]}>
      {GRID_COLUMNS.map((column) => (
        <Cell
          key={column}
          playerId={playerId}
          playerName={playerName}
          column={column}
          count={counts[column] ?? 0}
          isLatest={column === latestType}
          isSentOff={isSentOff}
          isFinal={isFinal}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  countedCell: { backgroundColor: colors.successContainer, borderColor: colors.chartSoft },
  latestCell: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabledCell: { backgroundColor: colors.divider, borderColor: colors.divider },
}));
