import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Icon } from './Icon';

/** Below a scroll view's threshold, so that a drag on the handle wins over scrolling. */
export const DRAG_ACTIVATION_OFFSETS: [number, number] = [-2, 2];

type DragHandleProps = {
  /** The name of the item that the handle moves. */
  readonly name: string;
  readonly index: number;
  readonly itemCount: number;
  readonly gesture: PanGesture;
  /** Called by the screen-reader actions that replace the drag. */
  readonly onMove: (toIndex: number) => void;
};

export function DragHandle({
  name,
  index,
  itemCount,
  gesture,
  onMove,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    { name: 'moveUp', label: t('library.reorder.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('library.reorder.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount);
  const describeIndex = (itemIndex: number): string =>
    t('library.reorder.position', { position: itemIndex + 1, total: itemCount });

  function runAccessibilityAction(actionName: string): void {
    const action = actions.find((candidate) => candidate.name === actionName);
    if (!action) return;
    onMove(action.toIndex);
    AccessibilityInfo.announceForAccessibility(describeIndex(action.toIndex));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityLabel={t('library.reorder.handle', { name })}
        aria-valuetext={describeIndex(index)}
        accessibilityActions={actions.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={(event) => runAccessibilityAction(event.nativeEvent.actionName)}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
