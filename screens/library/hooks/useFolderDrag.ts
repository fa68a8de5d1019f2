import { useCallback, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DRAG_ACTIVATION_OFFSETS } from '../../../components/ui/DragHandle';
import type { FolderNode } from '../../../domain/library/folderTree';
import { findDropIndex } from '../../../domain/lists/reordering';
import { useAppStore } from '../../../hooks/useAppStore';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import { reorderFolder } from '../../../state/library/folderActions';

export const FOLDER_ROW_HEIGHT = 50;

export type ActiveFolderDrag = {
  readonly siblings: readonly FolderNode[];
  readonly fromIndex: number;
  /** The window y of the dragged row when the drag began. */
  readonly rowTop: number;
};

export type CreateFolderGesture = (node: FolderNode, siblings: readonly FolderNode[]) => PanGesture;

export type FolderDragOffsets = {
  readonly translation: SharedValue<number>;
  /** How far the overlay has scrolled while the dragged row was near an edge of the window. */
  readonly scrollOffset: SharedValue<number>;
};

type FolderDrag = FolderDragOffsets & {
  readonly activeDrag: ActiveFolderDrag | null;
  readonly createGesture: CreateFolderGesture;
};

/**
 * Expanded siblings can be many screens apart in the virtualised tree, so a drag moves the folder
 * in an overlay that lists the siblings alone.
 */
export function useFolderDrag(): FolderDrag {
  const store = useAppStore();
  const runAction = useRunAction();
  const playHaptic = useHapticFeedback();
  const [activeDrag, setActiveDrag] = useState<ActiveFolderDrag | null>(null);
  const translation = useSharedValue(0);
  const scrollOffset = useSharedValue(0);

  const createGesture = useCallback<CreateFolderGesture>(
    (node, siblings) => {
      const fromIndex = siblings.indexOf(node);
      const heights = siblings.map(() => FOLDER_ROW_HEIGHT);
      const startDrag = (rowTop: number): void => {
        playHaptic('selection');
        setActiveDrag({ siblings, fromIndex, rowTop });
      };
      const endDrag = (toIndex: number): void => {
        setActiveDrag(null);
        if (toIndex !== fromIndex)
          void runAction(() => reorderFolder(store, node.folder.id, toIndex));
      };
      return Gesture.Pan()
        .withTestId(`reorder-${node.folder.id}`)
        .activeOffsetY(DRAG_ACTIVATION_OFFSETS)
        .onStart(({ absoluteY, y }) => {
          translation.set(0);
          scrollOffset.set(0);
          scheduleOnRN(startDrag, absoluteY - y);
        })
        .onUpdate(({ translationY }) => translation.set(translationY))
        .onEnd(({ translationY }, isSuccess) => {
          const toIndex = findDropIndex(heights, fromIndex, translationY + scrollOffset.get());
          scheduleOnRN(endDrag, isSuccess ? toIndex : fromIndex);
        });
    },
    [store, runAction, playHaptic, translation, scrollOffset],
  );
  return { activeDrag, createGesture, translation, scrollOffset };
}
