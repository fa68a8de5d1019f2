import type { TFunction } from 'i18next';

import type { Tactic } from '../../schemas/collections';

const ID_PREFIX = 'starter-';

/** Built-in drills in the shape of tactics that no user owns. They are never stored or synced. */
export type StarterDrillCatalog = ReadonlyMap<string, Tactic>;

export function isStarterDrillId(tacticId: string): boolean {
  return tacticId.startsWith(ID_PREFIX);
}

export function buildStarterDrillCatalog(_t: TFunction): StarterDrillCatalog {
  return new Map();
}
