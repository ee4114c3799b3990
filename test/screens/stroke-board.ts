import { act, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BOARD_MARGIN, BOARD_UNITS } from '@/features/stroke-order/board/board-geometry';
import { fireLayout } from './actions';

/** Gives the board a size at which one point is one em-box unit. */
export async function fireBoardLayout() {
  fireLayout(await screen.findByTestId('board-frame'), BOARD_UNITS, BOARD_UNITS);
}

/** Calls the canvas's touch callbacks, which `fireGestureHandler` does not support. */
export async function drawStrokes(...strokes) {
  const stateManager = { activate: () => undefined, end: () => undefined };
  for (const points of strokes) {
    const { handlers } = getByGestureTestId('ink');
    const events = points.map(([x, y]) => ({
      changedTouches: [{ id: 0, x: x + BOARD_MARGIN, y: y + BOARD_MARGIN }],
    }));
    await act(async () => {
      handlers.onTouchesDown(events[0], stateManager);
      for (const event of events.slice(1)) handlers.onTouchesMove(event, stateManager);
      handlers.onTouchesUp({ ...events.at(-1), numberOfTouches: 0 }, stateManager);
      await jest.advanceTimersByTimeAsync(20);
    });
  }
}
