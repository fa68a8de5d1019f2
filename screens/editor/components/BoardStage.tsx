import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { BoardScene } from '../../../components/board/BoardScene';
import type { Playback } from '../../../components/board/usePlayback';
import { IconButton } from '../../../components/ui/IconButton';
import { SPACING, THEME_COLORS } from '../../../constants/theme';
import { getFrame } from '../../../domain/board/boardQueries';
import {
  buildDragPreview,
  listHandles,
  type TouchContext,
} from '../../../domain/board/gestures/drags';
import { findMenuTop } from '../../../domain/board/gestures/findMenuTop';
import { filterSelectedTargets, listHitTargets } from '../../../domain/board/gestures/hitTargets';
import type { Viewport } from '../../../domain/board/pitchLayout';
import type { Timeline } from '../../../domain/board/timeline';
import type { Point } from '../../../schemas/board';
import { useBoardGestures } from '../hooks/useBoardGestures';
import { useEditorState } from '../hooks/useEditor';
import { useObjectAccessibility } from '../hooks/useObjectAccessibility';
import { usePinchZoom } from '../hooks/usePinchZoom';
import type { OpenSheet } from '../sheets/EditorSheet';
import { GhostLayer } from './GhostLayer';
import { SELECTION_MENU_HEIGHT, SelectionMenu } from './SelectionMenu';
import { SelectionLayer } from './SelectionLayer';
import { StageHint } from './StageHint';

/** Keeps numbers sharp at the highest zoom, for four times the bitmap memory of the sprites. */
const ZOOMED_RESOLUTION = 2;

type BoardStageProps = {
  readonly viewport: Viewport;
  readonly timeline: Timeline;
  readonly playback: Playback;
  readonly openSheet: OpenSheet;
};

/** The pitch that is being edited, with its gestures and floating controls. */
export function BoardStage({
  viewport,
  timeline,
  playback,
  openSheet,
}: BoardStageProps): ReactElement {
  const { t } = useTranslation();
  const { board, fields, frameIndex, selection, tool } = useEditorState((state) => state);
  const { layout } = viewport;
  const isEditing = playback.status === 'stopped';

  const targets = useMemo(
    () => listHitTargets(board.objects, getFrame(board, frameIndex), layout),
    [board, frameIndex, layout],
  );
  const context = useMemo((): TouchContext => {
    const selectedTargets = filterSelectedTargets(targets, selection);
    return { tool, layout, targets, selectedTargets, handles: listHandles(selectedTargets) };
  }, [tool, layout, targets, selection]);

  const pinchZoom = usePinchZoom(viewport.size);
  const { zoom, settledZoom, resetZoom } = pinchZoom;
  useEffect(() => resetZoom, [viewport, resetZoom]);
  const onRequestText = useCallback(
    (point: Point) => openSheet({ name: 'newText', point }),
    [openSheet],
  );
  const onInterrupt = isEditing ? null : playback.stop;
  const { gesture, drag } = useBoardGestures({
    viewport,
    context,
    pinchZoom,
    onInterrupt,
    onRequestText,
  });
  const preview = useDerivedValue(() => {
    const current = drag.get();
    return current && buildDragPreview(current, layout);
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const getAccessibilityProps = useObjectAccessibility(layout);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.zoomed, viewport.size, zoomStyle]}>
            <BoardScene
              objects={board.objects}
              timeline={timeline}
              colors={fields}
              viewport={viewport}
              playback={playback}
              preview={preview}
              resolution={settledZoom.scale > 1 ? ZOOMED_RESOLUTION : 1}
              getAccessibilityProps={getAccessibilityProps}
              underlay={
                isEditing && (
                  <GhostLayer
                    board={board}
                    frameIndex={frameIndex}
                    viewport={viewport}
                    homeColor={fields.homeColor}
                    awayColor={fields.awayColor}
                  />
                )
              }
            >
              {isEditing && <SelectionLayer viewport={viewport} context={context} drag={drag} />}
            </BoardScene>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {settledZoom.scale > 1 && (
          <IconButton
            icon="contract"
            label={t('editor.resetZoom')}
            color="onScoreboard"
            style={styles.resetZoom}
            onPress={resetZoom}
          />
        )}
        {isEditing &&
          (context.selectedTargets.length > 0 ? (
            <SelectionMenu
              top={findMenuTop(
                context.selectedTargets,
                viewport,
                settledZoom,
                SELECTION_MENU_HEIGHT,
              )}
              layout={layout}
              drag={drag}
              openSheet={openSheet}
            />
          ) : (
            <StageHint openSheet={openSheet} />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zoomed: { transformOrigin: 'top left' },
  controls: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'box-none' },
  resetZoom: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    backgroundColor: THEME_COLORS.light.scoreboard,
  },
});
