import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import {
  Button,
  FullScreenModal,
  Sheet,
  SheetUnderlay,
  showActionMenu,
  Text,
  useBottomInset,
} from '../../../src/components/ui';
import { pressButton, renderScreen } from '../../support';

function ModalFromMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [{ label: 'Open map', onPress: () => setIsOpen(true) }];
  return (
    <>
      <Button label="More" onPress={() => showActionMenu({ title: 'Menu', actions })} />
      {isOpen && <FullScreenModal title="Map" onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SheetOverScreen() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <SheetUnderlay>
        <Text>Behind</Text>
      </SheetUnderlay>
      <Sheet isVisible={isVisible} title="Report" onClose={() => setIsVisible(false)} />
    </>
  );
}

function BottomInset() {
  return <Text>{`Inset ${useBottomInset()}`}</Text>;
}

test('a menu stays closed under the modal that it opened', async () => {
  await renderScreen(ModalFromMenu);
  await pressButton('More');

  await pressButton('Open map');

  expect(await screen.findByText('Map')).toBeOnTheScreen();
  expect(screen.queryByText('Menu')).toBeNull();
});

test('a dialog is a window overlay on iOS, which refuses a second modal', async () => {
  await renderScreen(ModalFromMenu);

  await pressButton('More');

  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

test('a modal that covers the tab bar clears the home indicator', async () => {
  await renderScreen(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <BottomTabBarHeightContext value={80}>
        <FullScreenModal title="Map">
          <BottomInset />
        </FullScreenModal>
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByText('Inset 34')).toBeOnTheScreen();
});

test('a screen reader skips the screen exactly while a sheet covers it', async () => {
  await renderScreen(SheetOverScreen);
  expect(screen.queryByText('Behind')).toBeNull();

  await pressButton('Close');

  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

test('unmounting an open sheet does not call onClose', async () => {
  const onClose = jest.fn();
  await renderScreen(<Sheet isVisible title="Report" onClose={onClose} />);

  await screen.unmountAsync();

  expect(onClose).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(SheetOverScreen);

    act(() => addListener.mock.calls.forEach(([, handleBack]) => handleBack()));

    expect(screen.queryByText('Report')).toBeNull();
  });
}
