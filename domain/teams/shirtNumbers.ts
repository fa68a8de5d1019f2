import type { Player } from '../../schemas/collections';

/** Returns the shirt numbers that more than one of `players` wears. */
export function findDuplicateNumbers(
  players: readonly Pick<Player, 'number'>[],
): ReadonlySet<number | null> {
  const numbers = players.map(({ number }) => number).filter((number) => number !== null);
  return new Set(numbers.filter((number, index) => numbers.indexOf(number) !== index));
}
