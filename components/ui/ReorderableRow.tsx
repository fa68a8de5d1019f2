import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { RADIUS } from '../../constants/theme';
import { findDropIndex, getShiftDirection } from '../../domain/lists/reordering';
import { CardSegment } from './Card';

export type RowDrag = { readonly fromIndex: number; readonly offset: number };

type ReorderableRowProps = {
  readonly index: number;
  /** The height of every row of the list. */
  readonly heights: readonly number[];
  readonly drag: SharedValue<RowDrag | null>;
  readonly onLayout?: ViewProps['onLayout'];
  readonly children: ReactNode;
};

const SHIFT_DURATION_MS = 140;

/** A card row that follows `drag` when it is the dragged one, and otherwise shifts out of its way. */
export function ReorderableRow({
  index,
  heights,
  drag,
  onLayout,
  children,
}: ReorderableRowProps): ReactElement {
  const shift = useDerivedValue(() => {
    const currentDrag = drag.get();
    if (!currentDrag) return 0;
    const { fromIndex, offset } = currentDrag;
    const toIndex = findDropIndex(heights, fromIndex, offset);
    return getShiftDirection(index, fromIndex, toIndex) * (heights[fromIndex] ?? 0);
  });
  const animatedShift = useDerivedValue(() =>
    withTiming(shift.get(), { duration: SHIFT_DURATION_MS }),
  );
  const style = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const isDragged = currentDrag?.fromIndex === index;
    return {
      zIndex: isDragged ? 1 : 0,
      borderRadius: isDragged ? RADIUS.thumbnail : 0,
      transform: [
        { translateY: isDragged ? currentDrag.offset : animatedShift.get() },
        { scale: isDragged ? 1.03 : 1 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.row, style]} onLayout={onLayout}>
      <CardSegment isFirst={index === 0} isLast={index === heights.length - 1}>
        {children}
      </CardSegment>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { overflow: 'hidden' } });
