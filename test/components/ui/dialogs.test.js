import { act, screen, waitFor } from '@testing-library/react-native';

import { confirm, showActionMenu, Text } from '../../../src/components/ui';
import { clearSession } from '../../../src/stores/session';
import { pressButton, renderScreen } from '../../support';

beforeEach(() => renderScreen(<Text>Screen</Text>));

test.each([
  ['Delete', true],
  ['Cancel', false],
])('confirm answers %s with %s', async (label, expected) => {
  let answer;
  act(() => {
    answer = confirm({ title: 'Delete it?', confirmLabel: 'Delete' });
  });

  await pressButton(label);

  await expect(answer).resolves.toBe(expected);
});

test('a menu action can open a confirmation', async () => {
  const block = { label: 'Block', onPress: () => confirm({ title: 'Block this member?' }) };
  act(() => {
    showActionMenu({ actions: [false, block] });
  });

  await pressButton('Block');

  expect(await screen.findByText('Block this member?')).toBeOnTheScreen();
});

test('a second dialog waits for the first', async () => {
  act(() => {
    confirm({ title: 'First' });
    confirm({ title: 'Second' });
  });
  expect(screen.queryByText('Second')).toBeNull();

  await pressButton('OK');

  await waitFor(() => expect(screen.getByText('Second')).toBeOnTheScreen());
});

test('the end of the session closes every dialog', async () => {
  act(() => {
    confirm({ title: 'Block 솔바람?' });
    confirm({ title: 'Delete it?' });
  });

  await act(clearSession);

  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});
