import type { ReactElement } from 'react';

import { getFullName } from '../../domain/teams/playerNames';
import type { Player } from '../../schemas/collections';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ShirtNumber } from '../ui/ShirtNumber';

type PlayerRowProps = Omit<ListRowProps, 'title' | 'icon' | 'leading'> & {
  readonly player: Pick<Player, 'firstName' | 'lastName' | 'number' | 'position'>;
  readonly kitColor: string;
};

/** A ListRow with the shirt number and name. The subtitle defaults to the position. */
export function PlayerRow({
  player,
  kitColor,
  subtitle = player.position,
  ...rowProps
}: PlayerRowProps): ReactElement {
  return (
    <ListRow
      title={getFullName(player)}
      subtitle={subtitle}
      leading={<ShirtNumber number={player.number} kitColor={kitColor} />}
      {...rowProps}
    />
  );
}
