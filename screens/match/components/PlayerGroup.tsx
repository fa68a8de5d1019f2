import type { ReactElement, ReactNode } from 'react';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import type { Player } from '../../../schemas/collections';

type PlayerGroupProps = {
  readonly title: string;
  readonly players: readonly Player[];
  readonly kitColor: string;
  readonly onPress?: (player: Player) => void;
  readonly renderAction?: (player: Player) => ReactNode;
};

/** A titled list of players, or nothing when there are none. */
export function PlayerGroup({
  title,
  players,
  kitColor,
  onPress,
  renderAction,
}: PlayerGroupProps): ReactElement | null {
  if (players.length === 0) return null;
  return (
    <Section title={title} trailing={<AppText color="textSecondary">{players.length}</AppText>}>
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            player={player}
            kitColor={kitColor}
            trailing={null}
            action={renderAction?.(player)}
            onPress={onPress && (() => onPress(player))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
