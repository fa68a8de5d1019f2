import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BoardThumbnail } from '../../../components/board/BoardThumbnail';
import type { Playback } from '../../../components/board/usePlayback';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { addFrame } from '../../../domain/board/frameEdits';
import { createStylesHook } from '../../../hooks/useTheme';
import { showFrame } from '../../../state/editor/editorSession';
import { useBoardEdit, useEditorSession, useEditorState } from '../hooks/useEditor';
import type { OpenSheet } from '../sheets/EditorSheet';

const THUMBNAIL_SIZE = { width: 44, height: 54 };
/** A thumbnail with its selection ring. */
const CELL_WIDTH = 52;

type FrameStripProps = { readonly playback: Playback; readonly openSheet: OpenSheet };

/** A tap shows a frame, and a tap on the frame on show opens its options. */
export function FrameStrip({ playback, openSheet }: FrameStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const session = useEditorSession();
  const editBoard = useBoardEdit();
  const frames = useEditorState((state) => state.board.frames);
  // An edit can change every thumbnail, which must not delay the pitch.
  const fields = useDeferredValue(useEditorState((state) => state.fields));
  const currentIndex = Math.min(playback.frameIndex, frames.length - 1);
  const scrollView = useRef<ScrollView>(null);
  const scrollToCurrent = (): void =>
    scrollView.current?.scrollTo({ x: Math.max(0, currentIndex - 1) * CELL_WIDTH });
  useEffect(scrollToCurrent, [currentIndex]);

  const chooseFrame = (frameIndex: number, opensOptions: boolean): void => {
    playback.stop();
    showFrame(session, frameIndex);
    if (opensOptions) openSheet({ name: 'frame' });
  };
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
      onContentSizeChange={scrollToCurrent}
    >
      {frames.map((_frame, frameIndex) => {
        const isCurrent = frameIndex === currentIndex;
        return (
          <Touchable
            key={frameIndex}
            accessibilityLabel={t('editor.frames.title', { frameNumber: frameIndex + 1 })}
            accessibilityHint={isCurrent ? t('editor.frames.optionsHint') : undefined}
            aria-selected={isCurrent}
            style={[styles.cell, isCurrent && styles.currentCell]}
            onPress={() => chooseFrame(frameIndex, isCurrent && playback.status === 'stopped')}
            onLongPress={() => chooseFrame(frameIndex, true)}
          >
            <BoardThumbnail
              tactic={fields}
              frameIndex={frameIndex}
              isCropped={fields.pitch !== 'full'}
              {...THUMBNAIL_SIZE}
              style={styles.thumbnail}
            />
            <View style={[styles.badge, isCurrent && styles.currentBadge]}>
              <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
                {frameIndex + 1}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      <Touchable
        accessibilityLabel={t('editor.frames.add')}
        style={styles.addButton}
        onPress={() => {
          playback.stop();
          editBoard(addFrame, frames.length);
        }}
      >
        <Icon name="add" />
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flex: 1 },
  strip: { alignItems: 'center', paddingRight: 4 },
  cell: {
    width: CELL_WIDTH,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 13,
  },
  currentCell: { borderColor: colors.primary },
  thumbnail: { borderRadius: 9 },
  badge: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderTopRightRadius: 7,
    borderBottomLeftRadius: 9,
    backgroundColor: colors.scoreboard,
  },
  currentBadge: { backgroundColor: colors.primary },
  addButton: {
    ...THUMBNAIL_SIZE,
    marginLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 9,
  },
}));
