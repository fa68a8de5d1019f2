import type { TFunction } from 'i18next';

import type { Player } from '../../schemas/collections';
import { comparePlayers, getFullName, getShortName } from '../teams/playerNames';
import type { PlayerTotals, PlayerTotalsEntry } from './playerTotals';

export type PlayerRow = {
  readonly playerId: string;
  readonly number: number | null;
  readonly name: string;
  /** The last name, or the full name when another row has the same last name. */
  readonly shortName: string;
  readonly totals: PlayerTotals;
};

/** Names `entries` in shirt order. A deleted player keeps a row, so that columns still add up. */
export function buildPlayerRows(
  entries: readonly PlayerTotalsEntry[],
  players: ReadonlyMap<string, Player>,
  t: TFunction,
): PlayerRow[] {
  const deletedPlayer = { firstName: '', lastName: t('statistics.deletedPlayer'), number: null };
  const namedEntries = entries
    .map((entry) => ({ ...entry, player: players.get(entry.playerId) ?? deletedPlayer }))
    .sort((left, right) => comparePlayers(left.player, right.player));
  const shortNames = namedEntries.map(({ player }) => getShortName(player));
  return namedEntries.map(({ playerId, totals, player }) => {
    const name = getFullName(player);
    const shortName = getShortName(player);
    const isAmbiguous = shortNames.indexOf(shortName) !== shortNames.lastIndexOf(shortName);
    return {
      playerId,
      number: player.number,
      name,
      shortName: isAmbiguous ? name : shortName,
      totals,
    };
  });
}
