import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Card, RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { MAX_FRAME_DURATION_MS, MIN_FRAME_DURATION_MS } from '../../../constants/limits';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { getFrame } from '../../../domain/board/boardQueries';
import {
  deleteFrame,
  duplicateFrame,
  moveFrame,
  setFrameDuration,
} from '../../../domain/board/frameEdits';
import { useRunAction } from '../../../hooks/useRunAction';
import { useThemeColors } from '../../../hooks/useTheme';
import type { Board } from '../../../schemas/board';
import { applyBoardEdit } from '../../../state/editor/editorSession';
import { useEditorSession, useEditorState } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

const DURATION_STEP_MS = 100;

type DurationSliderProps = {
  readonly durationMs: number;
  readonly onChange: (durationMs: number) => void;
};

function DurationSlider({ durationMs, onChange }: DurationSliderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [shownDurationMs, setShownDurationMs] = useState(durationMs);
  return (
    <Card>
      <View style={styles.durationRow}>
        <AppText variant="row">{t('editor.frames.duration')}</AppText>
        <AppText variant="numberSmall">
          {t('editor.frames.seconds', { seconds: shownDurationMs / 1000 })}
        </AppText>
      </View>
      <Slider
        testID="duration-slider"
        accessibilityLabel={t('editor.frames.duration')}
        minimumValue={MIN_FRAME_DURATION_MS}
        maximumValue={MAX_FRAME_DURATION_MS}
        step={DURATION_STEP_MS}
        value={durationMs}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={setShownDurationMs}
        onSlidingComplete={onChange}
      />
    </Card>
  );
}

/** Stays open while the frame is timed or moved, so that it can move several steps. */
export function FrameSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const { board, frameIndex } = useEditorState((state) => state);
  const applyEdit = async (
    edit: (current: Board, index: number) => Board,
    nextFrameIndex: number,
  ): Promise<void> => {
    if (!(await runAction(() => applyBoardEdit(session, edit, { frameIndex: nextFrameIndex }))))
      onClose();
  };
  const moveTo = (toIndex: number): Promise<void> =>
    applyEdit(() => moveFrame(board, frameIndex, toIndex), toIndex);
  return (
    <BottomSheet
      title={t('editor.frames.title', { frameNumber: frameIndex + 1 })}
      onClose={onClose}
    >
      <DurationSlider
        durationMs={getFrame(board, frameIndex).durationMs}
        onChange={(durationMs) =>
          applyEdit((current, index) => setFrameDuration(current, index, durationMs), frameIndex)
        }
      />
      <RowGroup>
        <ListRow
          title={t('editor.frames.duplicate')}
          icon="copy-outline"
          trailing={null}
          onPress={() => {
            onClose();
            void applyEdit(duplicateFrame, frameIndex + 1);
          }}
        />
        <ListRow
          title={t('editor.frames.moveEarlier')}
          icon="arrow-back"
          trailing={null}
          disabled={frameIndex === 0}
          onPress={() => moveTo(frameIndex - 1)}
        />
        <ListRow
          title={t('editor.frames.moveLater')}
          icon="arrow-forward"
          trailing={null}
          disabled={frameIndex === board.frames.length - 1}
          onPress={() => moveTo(frameIndex + 1)}
        />
        <ListRow
          title={t('editor.frames.delete')}
          icon="trash-outline"
          isDestructive
          disabled={board.frames.length === 1}
          onPress={() => {
            onClose();
            void applyEdit(deleteFrame, frameIndex);
          }}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  durationRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
