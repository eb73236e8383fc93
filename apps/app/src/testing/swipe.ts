import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Swipes the row that holds `element`: `await swipe(screen.getByText('Book the venue'), 'left')`. */
export async function swipe(element, direction: 'left' | 'right', distance = 120) {
  const translationX = direction === 'left' ? -distance : distance;

  await act(async () => {
    fireGestureHandler(panAround(element), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
}

function panAround(element) {
  if (!element) throw new Error('The element is not in a row that can be swiped.');

  const { gesture } = element.props;

  return gesture?.handlerName === 'PanGestureHandler' ? gesture : panAround(element.parent);
}
