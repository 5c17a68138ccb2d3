import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../context/adapters';
import { formatDateTime } from '../../utils/dates';
import { limits } from '../../utils/limits';
import { SelectField } from '../ui';
import { getSeoulHour } from './schedule';

function getDialogDates(startsAt, now = Date.now()) {
  return {
    value: startsAt ? new Date(startsAt) : getSeoulHour(now, { dayCount: 1, hours: 10 }),
    minimumDate: getSeoulHour(now, { dayCount: 0, hours: 0 }),
    maximumDate: getSeoulHour(now, { dayCount: limits.meetup.maxDaysAhead - 1, hours: 23 }),
  };
}

/** The form's `startsAt`, an ISO time in the future. */
export function StartField({ control }) {
  const { t } = useTranslation('meetups');
  const { DateTimeDialog } = useAdapters();
  const [dialogDates, setDialogDates] = useState(null);
  const { field, fieldState } = useController({
    control,
    name: 'startsAt',
    rules: {
      required: t('editor.startRequired'),
      validate: (startsAt) => new Date(startsAt) > Date.now() || t('errors.start_in_past'),
    },
  });

  function openDialog() {
    Keyboard.dismiss();
    setDialogDates(getDialogDates(field.value));
  }

  function selectDate(date) {
    setDialogDates(null);
    field.onChange(date.toISOString());
  }

  return (
    <>
      <SelectField
        label={t('editor.startsAt')}
        placeholder={t('editor.startPlaceholder')}
        icon="calendar-outline"
        value={field.value && formatDateTime(field.value)}
        error={fieldState.error?.message}
        onPress={openDialog}
      />
      {dialogDates && (
        <DateTimeDialog
          {...dialogDates}
          onConfirm={selectDate}
          onCancel={() => setDialogDates(null)}
        />
      )}
    </>
  );
}
