import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

import { useRunAction } from '../../../hooks/useRunAction';
import type { Board } from '../../../schemas/board';
import {
  applyBoardEdit,
  type EditorSession,
  type EditorState,
} from '../../../state/editor/editorSession';

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = use(EditorSessionContext);
  if (!session) throw new Error('EditorSessionContext has no provider');
  return session;
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorSession(), selector);
}

type BoardEdit = (edit: (board: Board, frameIndex: number) => Board, frameIndex?: number) => void;

/** Returns a function that saves an edit, then shows frameIndex. A refused edit is explained. */
export function useBoardEdit(): BoardEdit {
  const session = useEditorSession();
  const runAction = useRunAction();
  return useCallback(
    (edit, frameIndex) =>
      void runAction(() =>
        applyBoardEdit(session, edit, frameIndex === undefined ? {} : { frameIndex }),
      ),
    [session, runAction],
  );
}
