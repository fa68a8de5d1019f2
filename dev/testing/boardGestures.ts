import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fitViewport, toViewPoint, type Viewport } from '../../domain/board/pitchLayout';
import type { Point } from '../../schemas/board';

/** The stage of a full 11v11 pitch. One point equals one canvas unit. */
export const STAGE_VIEWPORT: Viewport = fitViewport(
  { pitch: 'full', markings: '11v11' },
  { width: 380, height: 559 },
);

/** The test renderer performs no layout, and the board appears only once its stage has a size. */
export async function layOutStage(): Promise<void> {
  for (const stage of await screen.findAllByTestId('board-stage')) {
    await act(async () =>
      fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE_VIEWPORT.size } }),
    );
  }
}

export type ActiveGesture = {
  update(event: object): Promise<void>;
  finish(state?: State): Promise<void>;
};

/** Unlike fireGestureHandler, this leaves the gesture active, so that a test can look mid-way. */
export async function startGesture(testId: string, startEvent: object): Promise<ActiveGesture> {
  const { handlerTag } = getByGestureTestId(testId);
  let lastEvent = { handlerTag, numberOfPointers: 1, ...startEvent };
  const changeState = (oldState: State, state: State): Promise<void> =>
    act(async () =>
      DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...lastEvent, oldState, state }),
    );
  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    update(event) {
      lastEvent = { ...lastEvent, ...event };
      return act(async () =>
        DeviceEventEmitter.emit('onGestureHandlerEvent', { ...lastEvent, state: State.ACTIVE }),
      );
    },
    finish: (state = State.END) => changeState(State.ACTIVE, state),
  };
}

export function toStagePoint(point: Point): Point {
  return toViewPoint(STAGE_VIEWPORT, point);
}

export async function tapPitch(point: Point): Promise<void> {
  await (await startGesture('board-tap', toStagePoint(point))).finish();
}

/** Drags through board points. */
export async function dragOnPitch(start: Point, ...points: Point[]): Promise<void> {
  const gesture = await startGesture('board-pan', toStagePoint(start));
  for (const point of points) await gesture.update(toStagePoint(point));
  await gesture.finish();
}
