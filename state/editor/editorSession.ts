import { omit, pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseBoard, serializeBoard } from '../../domain/board/boardCodec';
import { getFrame } from '../../domain/board/boardQueries';
import { EMPTY_SELECTION, type Selection } from '../../domain/board/gestures/hitTargets';
import type { Tool } from '../../domain/board/tools';
import type { Board, BoardObject } from '../../schemas/board';
import type { Tactic } from '../../schemas/collections';

const MAX_UNDO_COUNT = 200;
const FIELD_NAMES = [
  'name',
  'type',
  'tags',
  'notes',
  'pitch',
  'markings',
  'homeColor',
  'awayColor',
  'board',
] as const;

export type EditableFields = Pick<Tactic, (typeof FIELD_NAMES)[number]>;

/** The values to write back, and the frame to show, to reverse one edit. */
type HistoryEntry = { readonly changes: Partial<EditableFields>; readonly frameIndex: number };

export type EditorState = {
  readonly fields: EditableFields;
  /** Each field as it was opened, or as last received from another device. */
  readonly initialFields: EditableFields;
  /** fields.board, parsed. */
  readonly board: Board;
  readonly frameIndex: number;
  readonly selection: Selection;
  readonly tool: Tool;
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
};

/** The state of one open editor. `persist` receives each edit first, and refuses it by throwing. */
export type EditorSession = StoreApi<EditorState> & {
  readonly persist: (changes: Partial<EditableFields>) => void;
};

function pickEditableFields(tactic: EditableFields): EditableFields {
  return pick(tactic, FIELD_NAMES);
}

/** Limits the frame index and the selection to what the board holds. */
function deriveState(
  fields: EditableFields,
  requestedFrameIndex: number,
  selection: Selection,
): Pick<EditorState, 'fields' | 'board' | 'frameIndex' | 'selection'> {
  const board = parseBoard(fields.board);
  if (!board) throw new Error('fields.board is not a valid board');
  const frameIndex = Math.min(requestedFrameIndex, board.frames.length - 1);
  const { positions, movements } = getFrame(board, frameIndex);
  const objectIds = selection.objectIds.filter(
    (id) => id in (selection.isMovement ? movements : positions),
  );
  return {
    fields,
    board,
    frameIndex,
    selection: objectIds.length > 0 ? { ...selection, objectIds } : EMPTY_SELECTION,
  };
}

export function createEditorSession(
  fields: EditableFields,
  persist: EditorSession['persist'] = () => {},
): EditorSession {
  const store = createStore<EditorState>(() => ({
    ...deriveState(pickEditableFields(fields), 0, EMPTY_SELECTION),
    initialFields: pickEditableFields(fields),
    tool: 'move',
    undoStack: [],
    redoStack: [],
  }));
  return { ...store, persist };
}

type ViewChanges = Partial<Pick<EditorState, 'frameIndex' | 'selection'>>;

/** Persists `changes`, and returns the new state with the entry that reverses them. */
function writeChanges(
  session: EditorSession,
  changes: Partial<EditableFields>,
  view: ViewChanges,
): { readonly state: ReturnType<typeof deriveState>; readonly inverse: HistoryEntry } {
  const { fields, frameIndex, selection } = session.getState();
  const state = deriveState(
    { ...fields, ...changes },
    view.frameIndex ?? frameIndex,
    view.selection ?? selection,
  );
  session.persist(changes);
  const changedNames = FIELD_NAMES.filter((name) => name in changes);
  return { state, inverse: { changes: pick(fields, changedNames), frameIndex } };
}

/** Saves `changes` as one undo step. Values equal to the current ones are no edit. */
export function editFields(
  session: EditorSession,
  changes: Partial<EditableFields>,
  view: ViewChanges = {},
): void {
  const { fields, undoStack } = session.getState();
  const differences = pickBy(changes, (value, name) => !isEqual(value, fields[name]));
  if (Object.keys(differences).length === 0) {
    session.setState(view);
    return;
  }
  const { state, inverse } = writeChanges(session, differences, view);
  session.setState({
    ...state,
    undoStack: [...undoStack, inverse].slice(-MAX_UNDO_COUNT),
    redoStack: [],
  });
}

export function applyBoardEdit(
  session: EditorSession,
  edit: (board: Board, frameIndex: number) => Board,
  view: ViewChanges = {},
): void {
  const { board, frameIndex } = session.getState();
  const result = edit(board, frameIndex);
  editFields(session, isEqual(result, board) ? {} : { board: serializeBoard(result) }, view);
}

function replayEntry(
  session: EditorSession,
  from: 'undoStack' | 'redoStack',
  to: 'undoStack' | 'redoStack',
): void {
  const stacks = session.getState();
  const entry = stacks[from].at(-1);
  if (!entry) return;
  const view = { frameIndex: entry.frameIndex, selection: EMPTY_SELECTION };
  const { state, inverse } = writeChanges(session, entry.changes, view);
  session.setState({ ...state, [from]: stacks[from].slice(0, -1), [to]: [...stacks[to], inverse] });
}

export function undoEdit(session: EditorSession): void {
  replayEntry(session, 'undoStack', 'redoStack');
}

export function redoEdit(session: EditorSession): void {
  replayEntry(session, 'redoStack', 'undoStack');
}

/**
 * Shows an edit that arrived from another device. The fields that it changed leave the history,
 * since an undo would erase their new values.
 */
export function receiveFields(session: EditorSession, tactic: EditableFields): void {
  const { fields, initialFields, frameIndex, selection, undoStack, redoStack } = session.getState();
  const changedNames = FIELD_NAMES.filter((name) => !isEqual(tactic[name], fields[name]));
  if (changedNames.length === 0) return;
  const changes = pick(tactic, changedNames);
  const omitChangedFields = (stack: readonly HistoryEntry[]): HistoryEntry[] =>
    stack
      .map((entry) => ({ ...entry, changes: omit(entry.changes, changedNames) }))
      .filter((entry) => Object.keys(entry.changes).length > 0);
  // On a replaced board, the selected ids can belong to other objects.
  const keptSelection = changedNames.includes('board') ? EMPTY_SELECTION : selection;
  session.setState({
    ...deriveState({ ...fields, ...changes }, frameIndex, keptSelection),
    initialFields: { ...initialFields, ...changes },
    undoStack: omitChangedFields(undoStack),
    redoStack: omitChangedFields(redoStack),
  });
}

export function selectHasEdits({ undoStack }: EditorState): boolean {
  return undoStack.length > 0;
}

export function showFrame(session: EditorSession, frameIndex: number): void {
  const { fields, selection } = session.getState();
  session.setState(deriveState(fields, frameIndex, selection));
}

export function selectSelectedObjects({ board, selection }: EditorState): BoardObject[] {
  return board.objects.filter(({ id }) => selection.objectIds.includes(id));
}
