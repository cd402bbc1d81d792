import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { runTimers } from './renderApp';

function findPanGesture(element) {
  const { gesture } = element.props;
  return gesture?.handlerName === 'PanGestureHandler' ? gesture : findPanGesture(element.parent);
}

export async function swipeRowLeft(row) {
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 96 } } });
  act(() => {
    fireGestureHandler(findPanGesture(row), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -150 },
      { state: State.END, translationX: -150, velocityX: 0 },
    ]);
  });
  await runTimers();
}
