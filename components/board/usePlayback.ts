import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computePlayhead, type Timeline } from '../../domain/board/timeline';

/** A longer gap between two display frames, as after a return to the app, skips no animation. */
const MAX_TIME_STEP_MS = 100;

type PlaybackOptions = {
  /** The frame shown while playback is stopped. */
  readonly restFrameIndex?: number;
  readonly speed?: number;
  readonly isLooping?: boolean;
};

export type Playback = {
  readonly status: 'stopped' | 'playing' | 'paused';
  /** Index in the timeline of the frame on show. */
  readonly frameIndex: number;
  /** frameIndex plus the elapsed fraction of its transition. */
  readonly playhead: DerivedValue<number>;
  /** Null while stopped. Set it to scrub, unless it is null. */
  readonly timeMs: SharedValue<number | null>;
  /** Starts from the first frame. */
  play(): void;
  /** Pauses, resumes or starts. */
  toggle(): void;
  /** Plays the transition from fromFrameIndex to the next frame, then stops. */
  playTransition(fromFrameIndex: number): void;
  pause(): void;
  stop(): void;
};

/** Advances time on the UI thread. React renders only when the frame index or the status changes. */
export function usePlayback(
  { startTimes, durationMs, frames }: Timeline,
  { restFrameIndex = 0, speed = 1, isLooping = false }: PlaybackOptions,
): Playback {
  const navigation = useNavigation();
  const [isPlaying, setIsPlaying] = useState(false);
  const [activeFrameIndex, setActiveFrameIndex] = useState<number | null>(null);
  const timeMs = useSharedValue<number | null>(null);
  const stopTimeMs = useSharedValue<number | null>(null);

  const playhead = useDerivedValue(() => {
    const time = timeMs.get();
    return time === null ? restFrameIndex : computePlayhead(startTimes, time);
  });

  const showFrame = useCallback((frameIndex: number | null) => {
    setActiveFrameIndex(frameIndex);
    if (frameIndex === null) setIsPlaying(false);
  }, []);
  useAnimatedReaction(
    () => {
      const time = timeMs.get();
      return time === null ? null : Math.floor(computePlayhead(startTimes, time));
    },
    (frameIndex, previousFrameIndex) => {
      // A change from null comes from start, which has set the state already.
      if (previousFrameIndex !== null && frameIndex !== previousFrameIndex)
        scheduleOnRN(showFrame, frameIndex);
    },
    [startTimes, showFrame],
  );

  const advanceTime = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const time = timeMs.get();
      if (time === null) return;
      const nextTime = time + Math.min(timeSincePreviousFrame ?? 0, MAX_TIME_STEP_MS) * speed;
      const stopTime = stopTimeMs.get() ?? (isLooping ? Infinity : durationMs);
      timeMs.set(nextTime >= stopTime ? null : nextTime % durationMs);
    },
    [timeMs, stopTimeMs, speed, isLooping, durationMs],
  );
  const frameCallback = useFrameCallback(advanceTime, false);
  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  const start = useCallback(
    (startTime: number, stopTime: number | null) => {
      timeMs.set(startTime);
      stopTimeMs.set(stopTime);
      setActiveFrameIndex(Math.floor(computePlayhead(startTimes, startTime)));
      setIsPlaying(true);
    },
    [timeMs, stopTimeMs, startTimes],
  );
  const play = useCallback(() => start(0, null), [start]);
  const pause = useCallback(() => setIsPlaying(false), []);
  const stop = useCallback(() => {
    timeMs.set(null);
    showFrame(null);
  }, [timeMs, showFrame]);
  // A covered screen stays mounted, and would keep animating.
  useEffect(
    () => navigation.addListener('blur', () => frameCallback.setActive(false)),
    [navigation, frameCallback],
  );
  useEffect(
    () => navigation.addListener('focus', () => frameCallback.setActive(isPlaying)),
    [navigation, frameCallback, isPlaying],
  );

  const activeStatus = isPlaying ? 'playing' : 'paused';
  return {
    status: activeFrameIndex === null ? 'stopped' : activeStatus,
    frameIndex: Math.min(activeFrameIndex ?? restFrameIndex, frames.length - 1),
    playhead,
    timeMs,
    play,
    pause,
    toggle: () => (activeFrameIndex === null ? play() : setIsPlaying(!isPlaying)),
    playTransition: (fromFrameIndex) =>
      start(startTimes[fromFrameIndex] ?? 0, startTimes[fromFrameIndex + 1] ?? durationMs),
    stop,
  };
}
