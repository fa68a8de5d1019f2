import type { ReactElement } from 'react';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { PlayerTileGrid } from './PlayerTile';

type PlayerPickerSheetProps = {
  readonly title: string;
  readonly playerIds: readonly string[];
  /** An answer that names no player. */
  readonly alternative?: { readonly label: string; readonly onPress: () => void };
  readonly onPick: (playerId: string) => void;
  readonly onClose: () => void;
};

/** Picks one player, then closes. */
export function PlayerPickerSheet({
  title,
  playerIds,
  alternative,
  onPick,
  onClose,
}: PlayerPickerSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <PlayerTileGrid
        playerIds={playerIds}
        onPress={(playerId) => {
          onClose();
          onPick(playerId);
        }}
      />
      {alternative && (
        <Button
          variant="outlined"
          label={alternative.label}
          onPress={() => {
            onClose();
            alternative.onPress();
          }}
        />
      )}
    </BottomSheet>
  );
}
