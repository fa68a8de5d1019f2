import { useConfirmDiscard } from '../../../hooks/useUnsavedChangesGuard';
import { useLibraryCommands } from './useLibraryCommands';

/** Returns the function that closes the open sheet, after a question when getTypedText has any. */
export function useGuardedClose(getTypedText: () => string): () => void {
  const confirmDiscard = useConfirmDiscard();
  const { closeSheet } = useLibraryCommands();
  const closeAfterConfirmation = async (): Promise<void> => {
    if (getTypedText().trim() === '' || (await confirmDiscard())) closeSheet();
  };
  return () => void closeAfterConfirmation();
}
