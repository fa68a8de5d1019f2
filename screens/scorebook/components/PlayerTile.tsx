import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { usePlayerLookup } from '../hooks/usePlayerLookup';

type PlayerTileProps = {
  readonly playerId: string;
  readonly note?: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
};

/** A player to pick or toggle with one thumb. */
export function PlayerTile({ playerId, note, isSelected, onPress }: PlayerTileProps): ReactElement {
  const styles = useStyles();
  const { getName, getNumber, getLabel } = usePlayerLookup();
  return (
    <Touchable
      accessibilityLabel={getLabel(playerId)}
      aria-valuetext={note}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <AppText variant="numberSmall" maxFontSizeMultiplier={1.3} style={styles.number}>
        {getNumber(playerId)}
      </AppText>
      <View style={styles.filled}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {getName(playerId)}
        </AppText>
        {!!note && (
          <AppText variant="secondary" numberOfLines={1} style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={20} color="successText" />}
    </Touchable>
  );
}

type PlayerTileGridProps = {
  readonly playerIds: readonly string[];
  readonly selectedIds?: readonly string[];
  readonly getNote?: (playerId: string) => string | undefined;
  readonly onPress: (playerId: string) => void;
};

export function PlayerTileGrid({
  playerIds,
  selectedIds,
  getNote,
  onPress,
}: PlayerTileGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {chunk(playerIds, 2).map((rowIds) => (
        <View key={rowIds[0]} style={styles.row}>
          {rowIds.map((playerId) => (
            <View key={playerId} style={styles.filled}>
              <PlayerTile
                playerId={playerId}
                note={getNote?.(playerId)}
                isSelected={selectedIds?.includes(playerId)}
                onPress={() => onPress(playerId)}
              />
            </View>
          ))}
          {rowIds.length === 1 && <View style={styles.filled} />}
        </View>
      ))}
    </View>
  );
}

export const TILE_GAP = 6;

const useStyles = createStylesHook((colors) => ({
  tile: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.successContainer, borderColor: colors.chartStrong },
  number: { minWidth: 22 },
  name: { lineHeight: 19 },
  note: { fontSize: 12, lineHeight: 15 },
  filled: { flex: 1 },
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
}));
