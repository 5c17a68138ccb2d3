import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button of that `name` and presses it. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  // `fireEventAsync` would await a handler that resolves only when its dialog closes.
  await act(async () => void fireEvent.press(button));
}

/** Needs fake timers. */
export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export function flushPromises() {
  return new Promise(setImmediate);
}
