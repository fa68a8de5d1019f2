import type { Tactic } from '../../schemas/collections';
import type { TacticType } from '../../schemas/library';
import { normalizeText } from '../text/normalizeText';

export type SearchEntry = {
  readonly tactic: Tactic;
  readonly normalizedName: string;
  /** The name, tags, type label and notes. */
  readonly normalizedText: string;
};

export type TacticFilter = {
  readonly query: string;
  readonly types: readonly TacticType[];
};

/** Phone keyboards and pasted text supply typographic apostrophes and dashes. */
function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(/[‘’]/g, "'").replace(/[‐-―]/g, '-'));
}

export function createSearchEntry(tactic: Tactic, name: string, typeLabel: string): SearchEntry {
  return {
    tactic,
    normalizedName: normalizeSearchText(name),
    normalizedText: normalizeSearchText([name, ...tactic.tags, typeLabel, tactic.notes].join('\n')),
  };
}

function includesAll(text: string, terms: readonly string[]): boolean {
  for (let index = 0; index < terms.length; index += 1) {
    if (!text.includes(terms[index] as string)) return false;
  }
  return true;
}

/** Returns the tactics that contain every term of the query, with name matches first. */
export function filterSearchEntries(
  entries: readonly SearchEntry[],
  { query, types }: TacticFilter,
): Tactic[] {
  const terms = normalizeSearchText(query).match(/[^\s,#]+/g) ?? [];
  const nameMatches: Tactic[] = [];
  const otherMatches: Tactic[] = [];
  entries.forEach(({ tactic, normalizedName, normalizedText }) => {
    if (!includesAll(normalizedText, terms) || !types.includes(tactic.type)) return;
    (includesAll(normalizedName, terms) ? nameMatches : otherMatches).push(tactic);
  });
  return nameMatches.concat(otherMatches);
}
