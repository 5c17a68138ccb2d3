import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android has no combined picker, so its date dialog leads to its time dialog. */
export function DateTimeDialog({ value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: 'Asia/Seoul', onDismiss: onCancel, onError: onCancel };
    const openTimeDialog = (_event, date) =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        display: 'spinner',
        is24Hour: false,
        minuteInterval: 5,
        value: date,
        onValueChange: (_timeEvent, dateWithTime) => onConfirm(dateWithTime),
      });
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: openTimeDialog,
    });
  });

  useEffect(() => {
    openDialogs();
  }, []);

  return null;
}
