import type { Tactic } from '../../schemas/collections';
import { TACTIC_TYPES, type TacticType } from '../../schemas/library';
import { normalizeText } from '../text/normalizeText';

export type SearchEntry = {
  readonly tactic: Tactic;
  readonly normalizedName: string;
  /** The name, tags, type label and notes. */
  readonly normalizedText: string;
};

export type TacticFilter = { readonly query: string; readonly types: readonly TacticType[] };

/** Phone keyboards and pasted text supply typographic apostrophes and dashes. */
function normalizeNonAsciiText(text: string): string {
  return normalizeText(text).replace(/[‘’]/g, "'").replace(/[‐-―]/g, '-');
}

/** Removing accents costs a call per character, so it is applied to the non-ASCII runs alone. */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[\u0080-\uffff]+/g, normalizeNonAsciiText);
}

export function createSearchEntry(tactic: Tactic, name: string, typeLabel: string): SearchEntry {
  return {
    tactic,
    normalizedName: normalizeSearchText(name),
    normalizedText: normalizeSearchText([name, ...tactic.tags, typeLabel, tactic.notes].join('\n')),
  };
}

/** Returns the tactics that contain every term of the query. Names with its first term lead. */
export function filterSearchEntries(
  entries: readonly SearchEntry[],
  { query, types }: TacticFilter,
): Tactic[] {
  const [firstTerm = '', ...otherTerms] = normalizeSearchText(query).match(/[^\s,#]+/g) ?? [];
  const nameMatches: Tactic[] = [];
  const otherMatches: Tactic[] = [];
  let candidates = entries;
  if (types.length < TACTIC_TYPES.length)
    candidates = candidates.filter(({ tactic }) => types.includes(tactic.type));
  for (const term of otherTerms)
    candidates = candidates.filter(({ normalizedText }) => normalizedText.includes(term));
  for (let index = 0; index < candidates.length; index += 1) {
    const entry = candidates[index] as SearchEntry;
    if (!entry.normalizedText.includes(firstTerm)) continue;
    (entry.normalizedName.includes(firstTerm) ? nameMatches : otherMatches).push(entry.tactic);
  }
  return nameMatches.concat(otherMatches);
}
