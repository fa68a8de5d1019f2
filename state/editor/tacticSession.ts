import { canWriteRecord } from '../../domain/permissions/permissions';
import type { Tactic } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { copyTactic, deleteTactic } from '../library/tacticActions';
import { selectTactic } from '../library/tacticSelectors';
import { updateRecord } from '../records/writeRecords';
import { createEditorSession, type EditorSession } from './editorSession';

export type TacticSession = EditorSession & {
  /** The id of the opened tactic if the user may not write it. */
  readonly readOnlyTacticId: string | null;
  /** Restores the tactic as it was opened. A copy made by this session goes to the trash. */
  discardChanges(): void;
};

/** Saves each edit to `tactic`, or to a copy made on the first edit if the user may not write it. */
export function openTacticSession(
  store: AppStore,
  tactic: Tactic,
  onCopy: (copy: Tactic) => void,
): TacticSession {
  const isWritable = canWriteRecord(selectActor(store.getState()), 'tactics', tactic);
  let writableId = isWritable ? tactic.id : null;
  const session = createEditorSession(tactic, (changes) => {
    if (writableId !== null) {
      updateRecord(store, 'tactics', writableId, changes);
      return;
    }
    const copy = copyTactic(store, selectTactic(store.getState(), tactic.id) ?? tactic, changes);
    writableId = copy.id;
    onCopy(copy);
  });
  return {
    ...session,
    readOnlyTacticId: isWritable ? null : tactic.id,
    discardChanges() {
      if (isWritable) updateRecord(store, 'tactics', tactic.id, session.getState().initialFields);
      else if (writableId !== null) deleteTactic(store, writableId);
    },
  };
}
