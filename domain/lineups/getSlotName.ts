import type { TFunction } from 'i18next';

import type { LineupSlot } from './lineup';

/** Shares of the distance from the last outfield line to the first. */
const MAX_DEFENCE_DEPTH = 0.25;
const MIN_ATTACK_DEPTH = 0.8;
/** The largest distance in x from the pitch's centre line that counts as central. */
const MAX_CENTRAL_OFFSET = 0.15;

function getLine(y: number, slots: readonly LineupSlot[]): 'defence' | 'midfield' | 'attack' {
  const outfieldYs = slots.slice(1).map(({ position }) => position.y);
  const defenceY = Math.max(...outfieldYs);
  const depth = (defenceY - y) / (defenceY - Math.min(...outfieldYs));
  if (depth < MAX_DEFENCE_DEPTH) return 'defence';
  return depth > MIN_ATTACK_DEPTH ? 'attack' : 'midfield';
}

function getSide(x: number): 'left' | 'centre' | 'right' {
  if (Math.abs(x - 0.5) <= MAX_CENTRAL_OFFSET) return 'centre';
  return x < 0.5 ? 'left' : 'right';
}

/** Returns "Goalkeeper", or a name such as "Left midfield" from the slot's coordinates. */
export function getSlotName(slots: readonly LineupSlot[], slotIndex: number, t: TFunction): string {
  const position = slots[slotIndex]?.position;
  if (slotIndex === 0 || !position) return t('match.lineup.goalkeeper');
  return t(`match.lineup.positions.${getLine(position.y, slots)}.${getSide(position.x)}`);
}
