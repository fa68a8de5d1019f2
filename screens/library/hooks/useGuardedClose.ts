import { useConfirmDiscard } from '../../../hooks/useUnsavedChangesGuard';
import { useLibraryCommands } from './useLibraryCommands';

/** Returns the function that closes the open sheet, after a question when getTypedText has any. */
export function useGuardedClose(getTypedText: () => string): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  const { closeSheet } = useLibraryCommands();
  return async () => {
    if (getTypedText().trim() === '' || (await confirmDiscard())) closeSheet();
  };
}
