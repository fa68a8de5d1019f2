import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { getSlotName } from '../../../domain/lineups/getSlotName';
import { listStarters, type Lineup } from '../../../domain/lineups/lineup';
import { isGoalkeeperPosition } from '../../../domain/teams/isGoalkeeperPosition';
import type { Player } from '../../../schemas/collections';
import { PlayerGroup } from './PlayerGroup';

type SlotSheetProps = {
  readonly lineup: Lineup;
  readonly slotIndex: number;
  readonly kitColor: string;
  readonly onSelect: (player: Player | null) => void;
  readonly onClose: () => void;
};

/** Picks the player for one position. */
export function SlotSheet({
  lineup,
  slotIndex,
  kitColor,
  onSelect,
  onClose,
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentPlayer = lineup.slots[slotIndex]?.player;
  const selectPlayer = (player: Player | null): void => {
    onClose();
    onSelect(player);
  };
  const bench =
    slotIndex === 0
      ? sortBy(lineup.bench, [({ position }) => Number(!isGoalkeeperPosition(position))])
      : lineup.bench;
  const groupProps = { kitColor, onPress: selectPlayer };
  return (
    <BottomSheet
      title={getSlotName(lineup.slots, slotIndex, t)}
      onClose={onClose}
      footer={
        currentPlayer && (
          <Button
            variant="outlined"
            label={t('match.lineup.clear')}
            onPress={() => selectPlayer(null)}
          />
        )
      }
    >
      <PlayerGroup title={t('match.lineup.bench')} players={bench} {...groupProps} />
      <PlayerGroup
        title={t('match.lineup.starters')}
        players={listStarters(lineup).filter((player) => player !== currentPlayer)}
        {...groupProps}
      />
      <PlayerGroup
        title={t('match.lineup.unselected')}
        players={lineup.unselected}
        {...groupProps}
      />
    </BottomSheet>
  );
}
