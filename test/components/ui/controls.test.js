import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  Button,
  ErrorBoundary,
  Header,
  Text,
  TextField,
  useUnsavedChangesGuard,
} from '../../../src/components/ui';
import { setPreferences } from '../../../src/stores/preferences';
import { pressButton, renderScreen } from '../../support';

test('Extra large scales text by 1.2', async () => {
  await renderScreen(<Text>안녕</Text>);
  act(() => setPreferences({ fontScale: 'extra_large' }));
  expect(screen.getByText('안녕')).toHaveStyle({ fontSize: 24 });
});

test('a button that requires a connection is disabled offline and says why', async () => {
  await renderScreen(<Button label="Post" requiresConnection />);
  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a loading button ignores a second press', async () => {
  const onPress = jest.fn();
  await renderScreen(<Button label="Post" isLoading onPress={onPress} />);
  await pressButton('Post');
  expect(onPress).not.toHaveBeenCalled();
});

test('a text field counts graphemes', async () => {
  await renderScreen(<TextField label="Nickname" value="가족👨‍👩‍👧" maxCount={12} />);

  expect(screen.getByText('3 / 12')).toBeOnTheScreen();
});

test('a text field sets no native limit', async () => {
  await renderScreen(<TextField label="Nickname" value="가족👨‍👩‍👧" maxCount={12} />);

  expect(screen.getByLabelText('Nickname').props.maxLength).toBeUndefined();
});

test('the error boundary renders its children again after Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => JSON.parse('{'));
  await renderScreen(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  logError.mockRestore();
});

describe('the unsaved changes guard', () => {
  function Editor({ navigation }) {
    const allowLeave = useUnsavedChangesGuard(true);
    function saveAndLeave() {
      allowLeave();
      navigation.goBack();
    }
    return <Header action={<Button label="Save" onPress={saveAndLeave} />} />;
  }

  test.each([
    [['Back', 'Keep editing'], 'Editor'],
    [['Back', 'Leave'], 'Subject'],
    [['Save'], 'Subject'],
  ])('pressing %j ends on %s', async (labels, expectedRoute) => {
    const routes = [{ name: 'Editor', component: Editor }];
    const { navigation } = await renderScreen(<Text>List</Text>, { routes });
    act(() => navigation.navigate('Editor'));

    for (const label of labels) await pressButton(label);

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe(expectedRoute));
  });
});
