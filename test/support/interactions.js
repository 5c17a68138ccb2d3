import { act, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button of that `name` and presses it. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Needs fake timers. */
export function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}
