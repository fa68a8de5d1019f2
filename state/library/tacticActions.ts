import type { TFunction } from 'i18next';

import { PITCH_COLORS } from '../../constants/theme';
import { createEmptyBoard, serializeBoard } from '../../domain/board/boardCodec';
import type { FieldsOf, Tactic } from '../../schemas/collections';
import { MAX_TACTIC_NAME_LENGTH } from '../../schemas/library';
import type { AppStore } from '../AppState';
import { createRecord, deleteRecord, updateRecord, writeRecords } from '../records/writeRecords';
import { selectOwnTactics, selectUserId } from './librarySelectors';

type TacticFields = FieldsOf<'tactics'>;

export function createTactic(
  store: AppStore,
  fields: Partial<TacticFields> = {},
  id?: string,
): Tactic {
  const defaultFields: TacticFields = {
    folderId: null,
    name: store.i18n.t('library.untitledTactic'),
    type: 'exercise',
    pitch: 'full',
    markings: '11v11',
    tags: [],
    notes: '',
    homeColor: PITCH_COLORS.home,
    awayColor: PITCH_COLORS.away,
    board: serializeBoard(createEmptyBoard()),
    conflictOf: null,
  };
  return createRecord(store, 'tactics', { ...defaultFields, ...fields }, id);
}

/** Creates the user's own copy of `source`. The copy of another owner's tactic is unfiled. */
export function copyTactic(
  store: AppStore,
  source: Tactic,
  changes: Partial<TacticFields> = {},
): Tactic {
  const isOwn = source.ownerId === selectUserId(store.getState());
  return createRecord(store, 'tactics', {
    ...source,
    folderId: isOwn ? source.folderId : null,
    conflictOf: null,
    ...changes,
  });
}

function formatCopyName(t: TFunction, sourceName: string, copyNumber: number): string {
  const key = copyNumber === 1 ? 'library.tactic.copyName' : 'library.tactic.numberedCopyName';
  const maxLength = MAX_TACTIC_NAME_LENGTH - t(key, { name: '', copyNumber }).length;
  // Truncation may split a surrogate pair, whose first half is not valid text.
  const name = sourceName.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
  return t(key, { name, copyNumber });
}

/** Copies `source` under a name that none of the user's tactics has. */
export function duplicateTactic(store: AppStore, source: Tactic): Tactic {
  const usedNames = new Set(selectOwnTactics(store.getState()).map(({ name }) => name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = formatCopyName(store.i18n.t, source.name, copyNumber);
    if (!usedNames.has(name)) return copyTactic(store, source, { name });
  }
}

export function renameTactic(store: AppStore, tacticId: string, name: string): void {
  updateRecord(store, 'tactics', tacticId, { name });
}

export function moveTactic(store: AppStore, tacticId: string, folderId: string | null): void {
  updateRecord(store, 'tactics', tacticId, { folderId });
}

/** Turns a conflict copy into an ordinary tactic. */
export function keepConflictCopy(store: AppStore, tacticId: string): void {
  updateRecord(store, 'tactics', tacticId, { conflictOf: null });
}

export function deleteTactic(store: AppStore, tacticId: string): void {
  deleteRecord(store, 'tactics', tacticId);
}

/** Takes the tactic out of the trash, with the deleted folders that held it. */
export function restoreTactic(store: AppStore, tacticId: string): void {
  const { folders, tactics } = store.getState().deletedRecords;
  writeRecords(store, (transaction) => {
    transaction.restore('tactics', tacticId);
    const restoredIds = new Set<string>();
    let folder = folders.get(tactics.get(tacticId)?.folderId ?? '');
    while (folder && !restoredIds.has(folder.id)) {
      transaction.restore('folders', folder.id);
      restoredIds.add(folder.id);
      folder = folders.get(folder.parentId ?? '');
    }
  });
}
