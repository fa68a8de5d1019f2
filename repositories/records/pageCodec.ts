import type { CollectionName, Tactic } from '../../schemas/collections';
import type { RecordEntry } from './recordEntry';

/**
 * A page is a JSON array of entries. A tactic's page holds one entry, and its `board` text follows
 * the array after a line break, so that loading the library never scans a board.
 */
export function encodePage(collection: CollectionName, entries: readonly RecordEntry[]): string {
  const [entry] = entries;
  if (collection !== 'tactics' || !entry) return JSON.stringify(entries);
  const tactic = entry.record as Tactic;
  return `${JSON.stringify([{ ...entry, record: { ...tactic, board: '' } }])}\n${tactic.board}`;
}

/** Fields are validated before they are written, so a read checks only the structure. */
function isEntry(value: Partial<RecordEntry> | null): value is RecordEntry {
  return (
    typeof value?.record?.id === 'string' &&
    typeof value.record.seenVersions === 'object' &&
    typeof value.isPending === 'boolean'
  );
}

/** Returns null when `text` is not a page. */
export function decodePage(text: string): RecordEntry[] | null {
  const separatorIndex = text.indexOf('\n');
  try {
    const entries = JSON.parse(separatorIndex < 0 ? text : text.slice(0, separatorIndex));
    if (!entries.every(isEntry)) return null;
    if (separatorIndex >= 0) entries[0].record.board = text.slice(separatorIndex + 1);
    return entries;
  } catch {
    return null;
  }
}
