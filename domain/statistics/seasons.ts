import { uniqBy } from 'es-toolkit/array';

import { normalizeText } from '../text/normalizeText';

/** Returns the value by which typed season or competition names are equal: "League " is "league". */
export function getGroupKey(name: string): string {
  return normalizeText(name).replace(/\s+/g, '');
}

/** Returns the first spelling of each distinct name. */
export function listDistinctNames(names: readonly string[]): string[] {
  return uniqBy([...new Set(names)], getGroupKey);
}
