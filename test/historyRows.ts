import { fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { advanceTime, emitEvent } from './renderApp';

const SWIPE_ANIMATION_MS = 1000;

function getListIndex(element) {
  return element === null
    ? 0
    : ((element.props.item && element.props.index) ?? getListIndex(element.parent));
}

/** Returns the rows from top to bottom. FlashList recycles cells, so the tree's order can differ. */
export function getHistoryRows() {
  return screen
    .queryAllByHintText('Opens the result')
    .sort((left, right) => getListIndex(left) - getListIndex(right));
}

export function getHistoryTitles() {
  return getHistoryRows().map((row) => within(row).getAllByText(/./)[0].props.children);
}

export async function swipeRowLeft(title) {
  const swipeable = screen
    .UNSAFE_getAllByType(ReanimatedSwipeable)
    .find((row) => within(row).queryByText(title));
  const [panDetector] = swipeable.findAllByType(GestureDetector);
  fireEvent(within(swipeable).getByText(title), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  await emitEvent(() =>
    fireGestureHandler(panDetector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -200 },
      { state: State.END, translationX: -200 },
    ]),
  );
  await advanceTime(SWIPE_ANIMATION_MS);
}
