import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags sideways through a real gesture handler: the pager's, unless another is named. */
export async function dragBy(dx: number, handler = 'rnrc-gesture-handler') {
  const at = (x: number) => ({ x, absoluteX: x, translationX: x, velocityX: 0 });
  await act(async () => {
    fireGestureHandler(getByGestureTestId(handler), [
      { state: State.BEGAN, ...at(0) },
      { state: State.ACTIVE, ...at(0) },
      { state: State.ACTIVE, ...at(dx) },
      { state: State.END, ...at(dx) },
    ]);
  });
}
