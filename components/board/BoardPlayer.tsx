import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING, THEME_COLORS } from '../../constants/theme';
import { parseBoardOrEmpty } from '../../domain/board/boardCodec';
import { fitViewport, type Size } from '../../domain/board/pitchLayout';
import type { TacticDrawing } from '../../domain/board/TacticDrawing';
import { buildTimeline } from '../../domain/board/timeline';
import { IconButton } from '../ui/IconButton';
import { BoardScene } from './BoardScene';
import { usePlayback } from './usePlayback';

type BoardPlayerProps = Size & {
  readonly tactic: TacticDrawing;
  readonly style?: StyleProp<ViewStyle>;
};

/** Loops a tactic, read-only. With reduced motion it waits for its play button. */
export function BoardPlayer({ tactic, width, height, style }: BoardPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { pitch, markings } = tactic;
  const board = useMemo(() => parseBoardOrEmpty(tactic.board), [tactic.board]);
  const timeline = useMemo(() => buildTimeline(board), [board]);
  const viewport = useMemo(
    () => fitViewport({ pitch, markings }, { width, height }),
    [pitch, markings, width, height],
  );
  const playback = usePlayback(timeline, { isLooping: true });
  const { play, toggle, stop, status } = playback;
  const isAnimated = timeline.frames.length > 1;
  const isAutoplay = !useReducedMotion() && isAnimated;
  useEffect(() => {
    if (isAutoplay) play();
    return stop;
  }, [isAutoplay, play, stop]);

  const isPlaying = status === 'playing';
  return (
    <View style={[styles.player, { width, height }, style]}>
      <View aria-hidden>
        <BoardScene
          objects={board.objects}
          timeline={timeline}
          colors={tactic}
          viewport={viewport}
          playback={playback}
        />
      </View>
      {isAnimated && (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'board.playback.pause' : 'board.playback.play')}
          color="onScoreboard"
          style={styles.button}
          onPress={toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { borderRadius: RADIUS.card, overflow: 'hidden' },
  button: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    backgroundColor: THEME_COLORS.light.backdrop,
  },
});
