/** True when a player's free-text position names the goalkeeper. */
export function isGoalkeeperPosition(position: string): boolean {
  return /^(gk|g)\b|goal|keeper/i.test(position);
}
