import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Image, VirtualizedList } from 'react-native';

import { ImageViewer } from '../../src/adapters/ImageViewer';
import { PhotoViewer } from '../../src/components/ui';
import { buildPhoto, renderScreen } from '../support';

// The list's batched rendering would otherwise update it outside act().
jest.useFakeTimers();

jest.mock('../../src/adapters/useCachedImages', () => ({ useCachedImages: (images) => images }));

const PHOTOS = ['a', 'b', 'c'].map((id) => buildPhoto({ id }));
const getList = () => screen.UNSAFE_getByType(VirtualizedList);

function swipeTo(index) {
  const contentOffset = { x: Dimensions.get('screen').width * index };
  fireEvent(getList(), 'momentumScrollEnd', { nativeEvent: { contentOffset } });
}

beforeEach(async () => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();
  await renderScreen(<PhotoViewer photos={PHOTOS} onClose={jest.fn()} />, {
    adapters: { ImageViewer },
  });
});

test('Next shows the following photo', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(getList().props.initialScrollIndex).toBe(1);
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
});

test('a swipe updates the position without remounting the list', () => {
  const { instance } = getList();
  swipeTo(2);

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  expect(getList().instance === instance).toBe(true);
});

test('Previous after a swipe returns to the opening photo', async () => {
  swipeTo(1);
  const { instance } = getList();

  await userEvent.press(screen.getByRole('button', { name: 'Previous' }));

  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  expect(getList().instance === instance).toBe(false);
});
