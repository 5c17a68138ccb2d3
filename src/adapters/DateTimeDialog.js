import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeFrame } from '../components/meetups/DateTimeFrame';
import { colors } from '../theme';

/** Picks a moment in Korean time, starting from the Date `value`; mount it to open it. */
export function DateTimeDialog({ value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { i18n } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = {
    value: selectedDate,
    timeZoneName: 'Asia/Seoul',
    locale: i18n.language,
    themeVariant: 'light',
    accentColor: colors.primary,
    style: styles.picker,
    onValueChange: (_event, date) => setSelectedDate(date),
  };
  return (
    <DateTimeFrame value={selectedDate} onConfirm={onConfirm} onCancel={onCancel}>
      <DateTimePicker
        {...pickerProps}
        mode="date"
        display="inline"
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
      <DateTimePicker {...pickerProps} mode="time" display="spinner" minuteInterval={5} />
    </DateTimeFrame>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
