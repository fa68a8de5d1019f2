import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ARROW_STROKES } from '../../domain/board/drawing/arrowShapes';
import type { ArrowStyle } from '../../schemas/board';

export const AnimatedPath = Animated.createAnimatedComponent(Path);
/** Path data that draws nothing. */
export const EMPTY_PATH = 'M0 0';

type AnimatedArrowProps = {
  /** The result of traceArrow. */
  readonly paths: DerivedValue<{ readonly line: string; readonly head: string }>;
  readonly style: ArrowStyle;
  readonly color: string;
};

/** An arrow that is redrawn on the UI thread. */
export function AnimatedArrow({ paths, style, color }: AnimatedArrowProps): ReactElement {
  const lineProps = useAnimatedProps(() => ({ d: paths.get().line }));
  const headProps = useAnimatedProps(() => ({ d: paths.get().head }));
  return (
    <>
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={color}
        {...ARROW_STROKES[style]}
      />
      <AnimatedPath animatedProps={headProps} fill={color} />
    </>
  );
}
