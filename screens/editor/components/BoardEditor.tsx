import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlayback } from '../../../components/board/usePlayback';
import type { SheetAction } from '../../../components/ui/ActionSheet';
import { PITCH_COLORS } from '../../../constants/theme';
import { buildTimeline } from '../../../domain/board/timeline';
import { createStylesHook } from '../../../hooks/useTheme';
import { useDisabledBackSwipe } from '../hooks/useDisabledBackSwipe';
import { useEditorState } from '../hooks/useEditor';
import { useViewport } from '../hooks/useViewport';
import type { EditorSheet, OpenSheet } from '../sheets/EditorSheet';
import { EditorSheetOutlet } from '../sheets/EditorSheetOutlet';
import { BoardStage } from './BoardStage';
import { EditorHeader } from './EditorHeader';
import { FrameBar, type PlaybackSpeed } from './FrameBar';
import { PlaybackBar } from './PlaybackBar';
import { Toolbar } from './Toolbar';

const PANEL_WIDTHS = { phone: 272, tablet: 360 };
const MIN_TABLET_HEIGHT = 600;

type BoardEditorProps = {
  /** Replaces the tactic's type in the header. */
  readonly status?: string;
  readonly saveLabel?: string;
  readonly notice?: ReactNode;
  /** Follow the board's own actions in the menu. */
  readonly menuActions?: readonly SheetAction[];
  readonly onSave: () => void;
  readonly onPresent?: () => void;
};

/** Edits the session of the nearest EditorSessionContext. In landscape the controls form a side panel. */
export function BoardEditor({
  notice,
  menuActions = [],
  onPresent,
  ...headerProps
}: BoardEditorProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { board, fields, frameIndex } = useEditorState((state) => state);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const [isLooping, setIsLooping] = useState(false);
  const { viewport, onLayout } = useViewport(fields);
  const timeline = useMemo(() => buildTimeline(board), [board]);
  const playback = usePlayback(timeline, { restFrameIndex: frameIndex, speed, isLooping });
  const { stop } = playback;
  const openSheet = useCallback<OpenSheet>(
    (nextSheet) => {
      stop();
      setSheet(nextSheet);
    },
    [stop],
  );
  useDisabledBackSwipe();

  const isLandscape = width > height;
  const isTablet = height >= MIN_TABLET_HEIGHT;
  const isStopped = playback.status === 'stopped';
  const header = (
    <View>
      <EditorHeader
        isStacked={isLandscape}
        playback={playback}
        openSheet={openSheet}
        {...headerProps}
      />
      {notice}
    </View>
  );
  const panelInsets = isLandscape
    ? {
        width: PANEL_WIDTHS[isTablet ? 'tablet' : 'phone'] + insets.right,
        paddingRight: insets.right,
      }
    : null;
  return (
    <View style={[styles.screen, isLandscape && styles.row, { paddingTop: insets.top }]}>
      {!isLandscape && header}
      <View style={[styles.grass, { paddingLeft: insets.left }]}>
        <View testID="board-stage" style={styles.stage} onLayout={onLayout}>
          {viewport && (
            <BoardStage
              viewport={viewport}
              timeline={timeline}
              playback={playback}
              openSheet={openSheet}
            />
          )}
        </View>
      </View>
      <View style={[styles.panel, panelInsets, { paddingBottom: insets.bottom }]}>
        {isLandscape && header}
        <View style={isLandscape && styles.filler}>
          <View aria-hidden={!isStopped} style={isLandscape && styles.filler}>
            <Toolbar isGrid={isLandscape} openSheet={openSheet} />
          </View>
          {!isStopped && (
            <PlaybackBar
              timeline={timeline}
              playback={playback}
              isLooping={isLooping}
              onToggleLoop={() => setIsLooping(!isLooping)}
            />
          )}
        </View>
        <FrameBar
          playback={playback}
          speed={speed}
          onChangeSpeed={setSpeed}
          openSheet={openSheet}
          onPresent={isLandscape && !isTablet ? undefined : onPresent}
        />
      </View>
      {sheet && (
        <EditorSheetOutlet
          sheet={sheet}
          menuActions={menuActions}
          openSheet={openSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: 'row' },
  grass: { flex: 1, backgroundColor: PITCH_COLORS.grass },
  stage: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: colors.surface },
  filler: { flex: 1 },
}));
