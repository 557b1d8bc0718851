import {renderHook} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import usePen from 'common/Strokes/usePen';

test.each([
  ['the finger lifts', 1, State.END],
  ['the system takes the touch', 0, State.CANCELLED],
])('when %s, the pen leaves %i strokes', async (_, strokes, state) => {
  const onStroke = jest.fn();
  const {result} = renderHook(() => usePen({onStroke}));

  fireGestureHandler(result.current.gesture, [
    {state: State.BEGAN, x: 2, y: 300},
    {state: State.ACTIVE, x: 12, y: 300},
    {x: 24, y: 302},
    {state, x: 24, y: 302},
  ]);
  await new Promise(resolve => setTimeout(resolve, 50));

  expect(onStroke).toHaveBeenCalledTimes(strokes);
});
