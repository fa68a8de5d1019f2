import { createContext, use } from 'react';

export type LibrarySheet =
  | { readonly kind: 'newTactic' | 'newFolder'; readonly folderId: string | null }
  | { readonly kind: 'folderMenu' | 'moveFolder'; readonly folderId: string }
  | { readonly kind: 'tacticMenu' | 'renameTactic' | 'moveTactic'; readonly tacticId: string };

/** The library screen's view state, as its rows and sheets change it. */
export type LibraryCommands = {
  readonly openSheet: (sheet: LibrarySheet) => void;
  readonly closeSheet: () => void;
  /** Opens the new tactic sheet, or the subscription screen at the plan's limit. */
  readonly startNewTactic: (folderId: string | null) => void;
  readonly setRenamedFolderId: (folderId: string | null) => void;
  readonly toggleExpanded: (id: string) => void;
  /** Expands folderId and its ancestors, and scrolls to the row of recordId. */
  readonly revealRecord: (recordId: string, folderId: string | null) => void;
};

export const LibraryCommandsContext = createContext<LibraryCommands | null>(null);

export function useLibraryCommands(): LibraryCommands {
  const commands = use(LibraryCommandsContext);
  if (!commands) throw new Error('LibraryCommandsContext has no provider');
  return commands;
}
