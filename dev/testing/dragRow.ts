import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags the reorder handle of the row with `key` by translationY points. */
export async function dragRow(
  key: string,
  translationY: number,
  endState: State = State.END,
): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`reorder-${key}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: endState, translationY },
    ]),
  );
}
