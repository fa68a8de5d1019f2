import type { Player } from '../../schemas/collections';
import { compareText } from '../text/compareText';

type NamedPlayer = Pick<Player, 'firstName' | 'lastName'>;
type NumberedPlayer = NamedPlayer & Pick<Player, 'number'>;

export function getFullName({ firstName, lastName }: NamedPlayer): string {
  return `${firstName} ${lastName}`.trim();
}

export function getShortName({ firstName, lastName }: NamedPlayer): string {
  return lastName || firstName;
}

/** Orders by shirt number, then by name. Players without a number come last. */
export function comparePlayers(left: NumberedPlayer, right: NumberedPlayer): number {
  return (
    (left.number ?? 100) - (right.number ?? 100) ||
    compareText(getShortName(left), getShortName(right))
  );
}
