import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findDropIndex } from '../../domain/lists/reordering';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { DRAG_ACTIVATION_OFFSETS, DragHandle } from './DragHandle';
import { ReorderableRow, type RowDrag } from './ReorderableRow';
import { useDragAutoScroll } from './useDragAutoScroll';

type MoveHandler = (fromIndex: number, toIndex: number) => void;

type ReorderableListProps<Item> = {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  /** Names the item in its handle's accessibility label. */
  readonly getName: (item: Item) => string;
  /** The row positions `handle`, or omits it to be read-only. */
  readonly renderItem: (row: { item: Item; index: number; handle: ReactElement }) => ReactNode;
  readonly onMove: MoveHandler;
};

const UNMEASURED_ROW_HEIGHT = 56;

function ReorderableRows<Item>({
  items,
  getKey,
  getName,
  renderItem,
  onMove,
  onDrop,
}: ReorderableListProps<Item> & { readonly onDrop: MoveHandler }): ReactElement {
  const playHaptic = useHapticFeedback();
  const pointerDrag = useSharedValue<RowDrag | null>(null);
  const [heightsByKey, setHeightsByKey] = useState<Record<string, number>>({});
  const heights = items.map((item) => heightsByKey[getKey(item)] ?? UNMEASURED_ROW_HEIGHT);
  const { listRef, scrolledDistance, startAutoScroll, stopAutoScroll } = useDragAutoScroll(
    pointerDrag,
    heights,
  );
  const drag = useDerivedValue(() => {
    const currentDrag = pointerDrag.get();
    const distance = scrolledDistance.get();
    return (
      currentDrag && { fromIndex: currentDrag.fromIndex, offset: currentDrag.offset + distance }
    );
  });

  const startDrag = (fromIndex: number): void => {
    playHaptic('selection');
    startAutoScroll(fromIndex);
  };
  const createGesture = (key: string, fromIndex: number): PanGesture =>
    Gesture.Pan()
      .withTestId(`reorder-${key}`)
      .activeOffsetY(DRAG_ACTIVATION_OFFSETS)
      .onStart(() => {
        scrolledDistance.set(0);
        scheduleOnRN(startDrag, fromIndex);
      })
      .onUpdate(({ translationY }) => pointerDrag.set({ fromIndex, offset: translationY }))
      .onEnd(({ translationY }, isSuccess) => {
        const toIndex = findDropIndex(heights, fromIndex, translationY + scrolledDistance.get());
        scheduleOnRN(stopAutoScroll);
        if (isSuccess && toIndex !== fromIndex) scheduleOnRN(onDrop, fromIndex, toIndex);
        else pointerDrag.set(null);
      });

  return (
    <View ref={listRef} collapsable={false}>
      {items.map((item, index) => {
        const key = getKey(item);
        const handle = (
          <DragHandle
            name={getName(item)}
            index={index}
            itemCount={items.length}
            gesture={createGesture(key, index)}
            onMove={(toIndex) => onMove(index, toIndex)}
          />
        );
        return (
          <ReorderableRow
            key={key}
            index={index}
            heights={heights}
            drag={drag}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeightsByKey((previous) => ({ ...previous, [key]: layout.height }))
            }
          >
            {renderItem({ item, index, handle })}
          </ReorderableRow>
        );
      })}
    </View>
  );
}

/** A card of rows that are reordered by a handle. It is not virtualised; a drag scrolls its screen. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const [dropCount, setDropCount] = useState(0);
  // A drop remounts the rows, so that the new order and the reset transforms share one commit.
  return (
    <ReorderableRows
      key={dropCount}
      {...props}
      onDrop={(fromIndex, toIndex) => {
        setDropCount(dropCount + 1);
        props.onMove(fromIndex, toIndex);
      }}
    />
  );
}
