import type { Tactic } from '../../../schemas/collections';

export const EDITED_FIELDS = ['name', 'notes', 'board'] as const;

export function listValues(tactic: Tactic) {
  return EDITED_FIELDS.map((field) => tactic[field]);
}

type Edit = { recordId: string; field: string; value: string; previousValue?: string };

/**
 * Records what users did, without reading any version. Every edit writes a unique value, so the
 * values alone show which edits survive and which edit had seen which.
 */
export class EditHistory {
  readonly savedValues = new Set<string>();
  private readonly edits = new Map<string, Edit>();
  private readonly deletions: Tactic[] = [];
  private readonly restoredIds = new Set<string>();

  addEdit(recordId: string, field: string, previousValue?: string) {
    const value = `value-${this.edits.size}`;
    this.edits.set(value, { recordId, field, value, previousValue });
    return value;
  }

  addDeletion(tactic: Tactic) {
    this.deletions.push(tactic);
  }

  addRestoration(tactic: Tactic) {
    this.restoredIds.add(tactic.id);
  }

  /** An edit is saved once its value has reached a device's storage. */
  markSaved(storedText: string) {
    for (const value of storedText.match(/value-\d+/g) ?? []) this.savedValues.add(value);
  }

  /** Returns the saved values that no saved edit replaced after seeing them. */
  listLatestValues() {
    const replacedValues = new Set([...this.savedValues].flatMap((v) => this.listAncestors(v)));
    return [...this.savedValues].filter((value) => !replacedValues.has(value));
  }

  /** Returns the values that a user saw in a tactic and moved to the trash with it. */
  listDeletedValues() {
    return this.deletions.flatMap(listValues);
  }

  /** True when `copy`, as first written, holds something that conflicts with another action. */
  isCopyJustified(copy: Tactic) {
    const hasConcurrentEdit = EDITED_FIELDS.some((field) =>
      [...this.edits.values()].some(
        (edit) =>
          edit.recordId === copy.conflictOf &&
          edit.field === field &&
          this.areConcurrent(edit.value, copy[field]),
      ),
    );
    const hasConcurrentDeletion = this.deletions.some(
      (deleted) =>
        deleted.id === copy.conflictOf &&
        EDITED_FIELDS.some((field) => !this.isSeenBy(copy[field], deleted[field])),
    );
    // A restoration is an edit without a value, which a deletion or a purge may not have seen.
    const isRestored = copy.deletedAt === null && this.restoredIds.has(copy.conflictOf!);
    return hasConcurrentEdit || hasConcurrentDeletion || isRestored;
  }

  private areConcurrent(value: string, otherValue: string) {
    return !this.isSeenBy(value, otherValue) && !this.isSeenBy(otherValue, value);
  }

  private isSeenBy(value: string, laterValue: string) {
    return value === laterValue || this.listAncestors(laterValue).includes(value);
  }

  private listAncestors(value: string): string[] {
    const previousValue = this.edits.get(value)?.previousValue;
    return previousValue === undefined ? [] : [previousValue, ...this.listAncestors(previousValue)];
  }
}
