import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeDialog } from '../../src/adapters/DateTimeDialog';
import { renderScreen } from '../support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2030-01-12T10:00:00+09:00');
const CHOSEN_DAY = new Date('2030-01-16T10:00:00+09:00');
const CHOSEN_MOMENT = new Date('2030-01-16T00:30:00+09:00');

/** Returns the latest props of the picker of `mode`, as either platform receives them. */
function getPicker(mode) {
  const picker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
  return picker.mock.calls.map(([props]) => props).findLast((props) => props.mode === mode);
}

async function openDialog() {
  jest.clearAllMocks();
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(<DateTimeDialog value={INITIAL_DATE} {...handlers} />);
  act(() => getPicker('date').onValueChange({}, CHOSEN_DAY));
  return handlers;
}

test('the time picker continues from the chosen day, in Korean time', async () => {
  await openDialog();

  expect(getPicker('date').timeZoneName).toBe('Asia/Seoul');
  expect(getPicker('time')).toMatchObject({ value: CHOSEN_DAY, timeZoneName: 'Asia/Seoul' });
});

test('only the final moment is confirmed', async () => {
  const { onConfirm } = await openDialog();

  act(() => getPicker('time').onValueChange({}, CHOSEN_MOMENT));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Use this time'));

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_MOMENT]]);
});

test('leaving after the day was chosen confirms nothing', async () => {
  const { onConfirm, onCancel } = await openDialog();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Close'));
  else getPicker('time').onDismiss();

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
