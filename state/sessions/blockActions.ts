import { AppError } from '../../domain/errors/AppError';
import { moveItem } from '../../domain/lists/reordering';
import type { Tactic } from '../../schemas/collections';
import type { SessionBlock } from '../../schemas/sessions';
import type { AppStore } from '../AppState';
import { updateRecord } from '../records/writeRecords';

const DEFAULT_DRILL_MINUTES = 15;
const DEFAULT_BREAK_MINUTES = 5;

function editBlocks(
  store: AppStore,
  sessionId: string,
  edit: (blocks: readonly SessionBlock[]) => SessionBlock[],
): void {
  const session = store.getState().records.sessions.get(sessionId);
  if (!session)
    throw new AppError(`sessions/${sessionId} does not exist`, 'common.errors.notFound');
  updateRecord(store, 'sessions', sessionId, { blocks: edit(session.blocks) });
}

/** Returns an unsaved block for `tactic`, or for a break when it is null. */
export function buildBlock(store: AppStore, tactic: Tactic | null): SessionBlock {
  return {
    id: store.services.generateId(),
    tacticId: tactic?.id ?? null,
    title: tactic?.name ?? '',
    minutes: tactic ? DEFAULT_DRILL_MINUTES : DEFAULT_BREAK_MINUTES,
    notes: '',
  };
}

/** Replaces the block with the same id, or else inserts `block` at insertIndex or at the end. */
export function saveBlock(
  store: AppStore,
  sessionId: string,
  block: SessionBlock,
  insertIndex = Infinity,
): void {
  editBlocks(store, sessionId, (blocks) =>
    blocks.some(({ id }) => id === block.id)
      ? blocks.map((other) => (other.id === block.id ? block : other))
      : [...blocks.slice(0, insertIndex), block, ...blocks.slice(insertIndex)],
  );
}

export function removeBlock(store: AppStore, sessionId: string, blockId: string): void {
  editBlocks(store, sessionId, (blocks) => blocks.filter(({ id }) => id !== blockId));
}

export function moveBlock(
  store: AppStore,
  sessionId: string,
  fromIndex: number,
  toIndex: number,
): void {
  editBlocks(store, sessionId, (blocks) => moveItem(blocks, fromIndex, toIndex));
}
