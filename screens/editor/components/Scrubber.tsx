import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Playback } from '../../../components/board/usePlayback';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../constants/theme';
import { clampValue } from '../../../domain/board/points';
import type { Timeline } from '../../../domain/board/timeline';
import { createStylesHook } from '../../../hooks/useTheme';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;

type ScrubberProps = { readonly timeline: Timeline; readonly playback: Playback };

/** Follows and sets the playback time on the UI thread, which a slider's value prop cannot. */
export function Scrubber({
  timeline: { startTimes, durationMs },
  playback,
}: ScrubberProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { timeMs, frameIndex, pause } = playback;
  const [trackWidth, setTrackWidth] = useState(1);
  const gesture = useMemo(() => {
    const seek = ({ x }: { readonly x: number }): void => {
      'worklet';
      if (timeMs.get() === null) return;
      timeMs.set(clampValue((x - THUMB_SIZE / 2) / trackWidth, 0, 0.999) * durationMs);
    };
    return Gesture.Pan()
      .withTestId('scrubber')
      .minDistance(0)
      .onBegin((event) => {
        scheduleOnRN(pause);
        seek(event);
      })
      .onUpdate(seek);
  }, [timeMs, trackWidth, durationMs, pause]);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((timeMs.get() ?? 0) / durationMs) * trackWidth }],
  }));
  const progressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((timeMs.get() ?? 0) / durationMs - 1) * trackWidth }],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('editor.playback.position')}
        aria-valuetext={t('editor.frames.title', { frameNumber: frameIndex + 1 })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const time = startTimes[frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
          pause();
          if (time !== undefined) timeMs.set(time);
        }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.scrubber}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.progress, progressStyle]} />
          {startTimes.slice(1).map((time) => (
            <View
              key={time}
              style={[styles.tick, { left: (time / durationMs) * trackWidth - 1 }]}
            />
          ))}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrubber: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  progress: { flex: 1, backgroundColor: colors.primary },
  tick: { position: 'absolute', width: 2, height: TRACK_HEIGHT, backgroundColor: colors.surface },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
