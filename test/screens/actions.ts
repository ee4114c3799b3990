import { act, fireEvent, screen } from 'expo-router/testing-library';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits for the control, presses it, and flushes the promises that the press starts. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function fireLayout(element, width = 390, height = 500) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
