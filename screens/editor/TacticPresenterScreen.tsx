import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardScene } from '../../components/board/BoardScene';
import { usePlayback } from '../../components/board/usePlayback';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { PITCH_COLORS, SPACING } from '../../constants/theme';
import { parseBoard } from '../../domain/board/boardCodec';
import { buildTimeline } from '../../domain/board/timeline';
import { buildFileName } from '../../exports/buildFileName';
import { useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { useTactic } from '../../hooks/useTactic';
import { createStylesHook } from '../../hooks/useTheme';
import type { Board } from '../../schemas/board';
import type { Tactic } from '../../schemas/collections';
import { SketchLayer } from './components/SketchLayer';
import { UnreadableBoardScreen } from './components/UnreadableBoardScreen';
import { useDisabledBackSwipe } from './hooks/useDisabledBackSwipe';
import { useViewport } from './hooks/useViewport';

function Presenter({
  tactic,
  board,
}: {
  readonly tactic: Tactic;
  readonly board: Board;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { viewCapture, shareSheet } = useAppStore().services;
  const { runAction, isRunning: isSharing } = useAsyncAction();
  const { viewport, onLayout } = useViewport(tactic);
  const stageView = useRef<View>(null);
  const sketch = useSharedValue('');
  const timeline = useMemo(() => buildTimeline(board), [board]);
  const [restFrameIndex, setRestFrameIndex] = useState(0);
  const playback = usePlayback(timeline, { restFrameIndex });
  const isMotionReduced = useReducedMotion();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useDisabledBackSwipe();
  useEffect(() => sketch.set(''), [sketch, viewport?.layout.isRotated]);

  const frameCount = timeline.frames.length;
  const frameNumber = playback.frameIndex + 1;
  const isPlaying = playback.status === 'playing';
  // During a step's animation, restFrameIndex is already the frame that it leads to.
  const stepIndex = Math.max(playback.frameIndex, Math.min(restFrameIndex, frameCount - 1));
  const stepTo = (frameIndex: number): void => {
    sketch.set('');
    setRestFrameIndex(frameIndex);
    if (frameIndex > stepIndex && !isMotionReduced) playback.playTransition(stepIndex);
    else playback.stop();
  };
  const togglePlayback = (): void => {
    sketch.set('');
    if (playback.status === 'stopped') setRestFrameIndex(0);
    playback.toggle();
  };
  const shareImage = (): Promise<boolean> =>
    runAction(async () => {
      if (!stageView.current) return;
      playback.pause();
      const content = await viewCapture.capturePng(stageView.current);
      const name = buildFileName([tactic.name, t('editor.frames.title', { frameNumber })], 'png');
      await shareSheet.shareFile({ name, mimeType: 'image/png', content });
    });

  const isLandscape = width > height;
  const barStyle = [styles.bar, isLandscape && styles.verticalBar];
  const buttonProps = { color: 'onScoreboard', style: styles.button } as const;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, isLandscape && styles.row, padding]}>
      <StatusBar hidden />
      <View style={barStyle}>
        <IconButton
          icon="close"
          label={t('common.actions.close')}
          {...buttonProps}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {!isLandscape && (
            <>
              <AppText
                variant="row"
                color="onScoreboard"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {tactic.name}
              </AppText>
              <AppText
                variant="secondary"
                color="onScoreboardSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t('editor.presenter.hint')}
              </AppText>
            </>
          )}
        </View>
        <IconButton
          icon="share-outline"
          label={t('editor.presenter.shareImage')}
          disabled={isSharing}
          {...buttonProps}
          onPress={shareImage}
        />
      </View>
      <View
        ref={stageView}
        collapsable={false}
        testID="board-stage"
        style={styles.stage}
        onLayout={onLayout}
      >
        {viewport && (
          <View style={styles.scene}>
            <BoardScene
              objects={board.objects}
              timeline={timeline}
              colors={tactic}
              viewport={viewport}
              playback={playback}
            >
              <SketchLayer viewport={viewport} sketch={sketch} />
            </BoardScene>
          </View>
        )}
      </View>
      <View style={barStyle}>
        <AppText
          variant="numberSmall"
          color="onScoreboard"
          isCentered
          maxFontSizeMultiplier={1.1}
          accessibilityLabel={t('editor.frames.position', { frameNumber, frameCount })}
          style={styles.counter}
        >
          {frameNumber}/{frameCount}
        </AppText>
        <View style={[styles.transport, !isLandscape && styles.row]}>
          <IconButton
            icon="play-skip-back"
            label={t('editor.presenter.previous')}
            disabled={stepIndex === 0}
            {...buttonProps}
            onPress={() => stepTo(stepIndex - 1)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'board.playback.pause' : 'board.playback.play')}
            variant="primary"
            disabled={frameCount === 1}
            style={styles.playButton}
            onPress={togglePlayback}
          />
          <IconButton
            icon="play-skip-forward"
            label={t('editor.presenter.next')}
            disabled={stepIndex === frameCount - 1}
            {...buttonProps}
            onPress={() => stepTo(stepIndex + 1)}
          />
        </View>
        <IconButton
          icon="backspace-outline"
          label={t('editor.presenter.clearSketch')}
          {...buttonProps}
          onPress={() => sketch.set('')}
        />
      </View>
    </View>
  );
}

/** Full screen and read-only: the only touch that the pitch takes is the pen. */
export function TacticPresenterScreen({ route }: ScreenProps<'TacticPresenter'>): ReactElement {
  const tactic = useTactic(route.params.tacticId);
  if (!tactic) return <MissingRecordScreen />;
  const board = parseBoard(tactic.board);
  return board ? (
    <Presenter tactic={tactic} board={board} />
  ) : (
    <UnreadableBoardScreen name={tactic.name} />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.scoreboard },
  row: { flexDirection: 'row' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  verticalBar: { flexDirection: 'column', paddingVertical: SPACING.md },
  title: { flex: 1 },
  stage: { flex: 1, backgroundColor: PITCH_COLORS.grass, overflow: 'hidden' },
  scene: { position: 'absolute' },
  counter: { minWidth: 48 },
  transport: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  button: { width: 48, height: 48, backgroundColor: colors.scoreboardControl },
  playButton: { width: 60, height: 60 },
}));
