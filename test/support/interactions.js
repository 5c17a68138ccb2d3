import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button of that `name` and presses it. */
export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));
