import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
} from 'react-native-reanimated';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { ReorderableRow, type RowDrag } from '../../../components/ui/ReorderableRow';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { advanceAutoScroll } from '../../../domain/lists/reordering';
import { createStylesHook } from '../../../hooks/useTheme';
import {
  FOLDER_ROW_HEIGHT,
  type ActiveFolderDrag,
  type FolderDragOffsets,
} from '../hooks/useFolderDrag';

const EDGE_MARGIN = 60;

export function FolderDragOverlay({
  siblings,
  fromIndex,
  rowTop,
  translation,
  scrollOffset,
}: ActiveFolderDrag & FolderDragOffsets): ReactElement {
  const styles = useStyles();
  const viewport = { top: EDGE_MARGIN, bottom: useWindowDimensions().height - EDGE_MARGIN };
  const heights = siblings.map(() => FOLDER_ROW_HEIGHT);
  const listTop = rowTop - fromIndex * FOLDER_ROW_HEIGHT;
  const listHeight = siblings.length * FOLDER_ROW_HEIGHT;

  const drag = useDerivedValue<RowDrag | null>(() => ({
    fromIndex,
    offset: translation.get() + scrollOffset.get(),
  }));
  const listStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: listTop - scrollOffset.get() }],
  }));
  const layout = {
    row: { top: rowTop, bottom: rowTop + FOLDER_ROW_HEIGHT },
    list: { top: listTop, bottom: listTop + listHeight },
    viewport,
  };
  useFrameCallback(({ timeSincePreviousFrame }) =>
    scrollOffset.set(
      advanceAutoScroll(layout, translation.get(), scrollOffset.get(), timeSincePreviousFrame ?? 0),
    ),
  );

  return (
    <Portal>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Animated.View style={[styles.list, listStyle]}>
          {siblings.map(({ folder }, index) => {
            const isDragged = index === fromIndex;
            return (
              <ReorderableRow key={folder.id} index={index} heights={heights} drag={drag}>
                <View style={[styles.row, isDragged && styles.draggedRow]}>
                  <Icon
                    name={isDragged ? 'folder' : 'folder-outline'}
                    color={isDragged ? 'accentText' : 'textPrimary'}
                  />
                  <AppText variant="row" numberOfLines={1} style={styles.name}>
                    {folder.name}
                  </AppText>
                  <Icon name="reorder-two-outline" color="textSecondary" />
                </View>
              </ReorderableRow>
            );
          })}
        </Animated.View>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.backdrop,
  },
  list: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.gutter },
  row: {
    // The card segment's top border completes the height.
    height: FOLDER_ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  draggedRow: { backgroundColor: colors.primaryContainer },
  name: { flex: 1 },
}));
